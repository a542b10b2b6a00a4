import { buildData, buildRecord, buildTwoGoals } from '../../../test/builders';
import { splitTerms } from '../search/foldText';
import { splitAtMatches } from '../search/highlight';
import { NO_FILTERS, searchRecords } from '../search/searchRecords';

const MEMOS = [
  'Café',
  'ΔΏΡΟ',
  'literal .* text',
  'ＡＢＣ',
  'ｶﾞｽ代',
  'Straße',
  'İstanbul',
  'birthday gift',
  'gift card',
  'Mum’s',
  '선물',
];

function findMemos(data, query, filters = {}) {
  return searchRecords(data, query, { ...NO_FILTERS, ...filters }).records.map(({ memo }) => memo);
}

test.each([
  ['cafe', ['Café']],
  ['δωρο', ['ΔΏΡΟ']],
  ['.*', ['literal .* text']],
  ['abc', ['ＡＢＣ']],
  ['ガス', ['ｶﾞｽ代']],
  ['STRASSE', ['Straße']],
  ['istanbul', ['İstanbul']],
  ["mum's", ['Mum’s']],
  ['선물', ['선물']],
  ['  gift  birth ', ['birthday gift']],
  ['gift absent', []],
])('"%s" finds %j', (query, expected) => {
  const data = buildData({ records: MEMOS.map((memo) => buildRecord(100, { memo })) });
  expect(findMemos(data, query)).toEqual(expected);
});

describe('with records in two currencies', () => {
  const data = buildData({
    goals: buildTwoGoals({ currency: 'JPY' }),
    records: [
      buildRecord(1000, { memo: 'first', date: '2026-12-31' }),
      buildRecord(-300, { memo: 'second', date: '2027-01-01', categoryId: 'food' }),
      buildRecord(500, { memo: 'third', date: '2027-01-02', goalId: 'trip' }),
    ],
  });

  test('one word can match the memo and another the category', () => {
    expect(findMemos(data, 'food sec')).toEqual(['second']);
  });

  test.each([
    [{}, ['third', 'second', 'first']],
    [{ goalId: 'trip' }, ['third']],
    [{ type: 'expense' }, ['second']],
    [{ from: '2026-12-31', to: '2027-01-01' }, ['second', 'first']],
  ])('the filters %j give %j', (filters, expected) => {
    expect(findMemos(data, '', filters)).toEqual(expected);
  });

  test('the net is given per currency', () => {
    expect(searchRecords(data, '', NO_FILTERS).nets).toEqual([
      { currency: 'USD', total: 700 },
      { currency: 'JPY', total: 500 },
    ]);
  });
});

test.each([
  ['Le Café 🎁', 'cafe', ['Café']],
  ['Cafe\u0301 noir', 'café', ['Cafe\u0301']],
  ['Große Straße', 'strasse', ['Straße']],
  ['ｶﾞｽ代', 'ガス', ['ｶﾞｽ']],
])('marks the original characters of "%s" for "%s"', (text, query, expected) => {
  const matches = splitAtMatches(text, splitTerms(query)).filter(({ isMatch }) => isMatch);
  expect(matches.map((segment) => segment.text)).toEqual(expected);
});

test('elides long text before the first match', () => {
  expect(splitAtMatches(`${'x'.repeat(200)}gift`, ['gift'])[0].text).toBe(`…${'x'.repeat(12)}`);
});
