import { Buffer } from 'node:buffer';

import { buildData, buildGoal, buildRecord } from '../../../test/builders';
import { previewImport } from '../../../test/fileHelpers';
import { assignColumn } from '../files/csv/columnMapping';
import { getSignedAmount } from '../records/record';

const CLEAN_FILE = 'Date,Amount,Memo\n2026-03-04,1234.50,Pay\n2026-03-25,-7.25,Café\n';
const EXPECTED_ROWS = [
  ['2026-03-04', 123_450, 'Pay'],
  ['2026-03-25', -725, 'Café'],
];

function describeRows({ rows }) {
  return rows.map((row) => [row.date, getSignedAmount(row), row.memo]);
}

function replaceDates(firstDate, secondDate) {
  return CLEAN_FILE.replace('2026-03-04', `"${firstDate}"`).replace(
    '2026-03-25',
    `"${secondDate}"`,
  );
}

test.each([
  ['a clean file', CLEAN_FILE],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['UTF-8 with a BOM', `\ufeff${CLEAN_FILE}`],
  ['UTF-16LE', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le').swap16()],
  [
    'a title and empty rows',
    `My savings, 2026\nExported,2026-04-01,12\n\n${CLEAN_FILE.replaceAll('\n', '\n,,\n')}`,
  ],
  [
    'stray spaces and case',
    ' DATE , amount ,MEMO\n 2026-03-04 , "1,234.50" , Pay \n2026-03-25, -7.25,Café',
  ],
  [
    'semicolons and decimal commas',
    'Datum;Betrag;Notiz\n04.03.2026;1.234,50;Pay\n25.03.2026;-7,25;Café',
  ],
  ['symbols and brackets', 'Date,Amount,Memo\n2026-03-04,"$1,234.50",Pay\n2026-03-25,($7.25),Café'],
  ['CR and DR suffixes', 'Date,Amount,Memo\n2026-03-04,1234.50 CR,Pay\n2026-03-25,7.25 DR,Café'],
  [
    'an amount with a type',
    'Date,Type,Amount,Memo\n2026-03-04,Deposit,1234.5,Pay\n2026-03-25,WITHDRAWAL,7.25,Café',
  ],
  [
    'in and out columns',
    'Date,Memo,Outflow,Inflow,Balance\n2026-03-04,Pay,$0.00,$1234.50,9\n2026-03-25,Café,$7.25,$0.00,9',
  ],
  [
    'a negative out column',
    'Date,Memo,Debit Amount,Credit Amount\n2026-03-04,Pay,-,1234.50\n2026-03-25,Café,-7.25,',
  ],
  [
    'a type that is not the direction',
    'amount,title,date,income,type\n1234.5,Pay,2026-03-04,true,null\n-7.25,Café,2026-03-25,false,credit',
  ],
  [
    'a repeated heading',
    'date,amount,currency,converted amount,currency,description\n2026-03-04,1234.5,USD,9,EUR,Pay\n2026-03-25,-7.25,USD,-9,EUR,Café',
  ],
  ['a title that resembles a header', `Savings, year to date\n${CLEAN_FILE}`],
  ['a block of goal details', `Start date,Goal amount\n2026-01-01,5000\n${CLEAN_FILE}`],
  ['float noise', CLEAN_FILE.replace('-7.25', '-7.250000000000001')],
  [
    'a running total',
    'Date,Memo,In,Withdrawn,Saved\n2026-03-04,Pay,1234.5,,1234.5\n2026-03-25,Café,,7.25,1227.25',
  ],
  ['month-first dates', replaceDates('3/4/2026', '3/25/2026')],
  ['named months', replaceDates('March 4th, 2026', 'Wed 25-MAR-26')],
  ['timestamps', replaceDates('2026-03-04T23:59:59-08:00', '2026-03-25 00:10:00 +0900')],
  ['Japanese dates', replaceDates('2026年3月4日', '2026/03/25')],
  ['spreadsheet serial dates', replaceDates('46085', '46106')],
])('reads %s', async (_name, content) => {
  const preview = await previewImport(content);
  expect(describeRows(preview)).toEqual(EXPECTED_ROWS);
  expect(preview).toMatchObject({ skipped: [], questions: [] });
});

test("reads month names in the device's language", async () => {
  const preview = await previewImport(replaceDates('4. März 2026', '25. März 2026'), {
    locale: 'de-DE',
  });
  expect(describeRows(preview)).toEqual(EXPECTED_ROWS);
});

test('appends a continuation row to the memo before it', async () => {
  const preview = await previewImport('Date,Details,Amount\n2026-03-25,CARD,-5\n,Corner shop');
  expect(describeRows(preview)).toEqual([['2026-03-25', -500, 'CARD Corner shop']]);
});

describe('an ambiguous file', () => {
  test.each([
    ['en-US', {}, '2026-10-02'],
    ['en-GB', {}, '2026-02-10'],
    ['en-US', { dateOrder: 'dmy' }, '2026-02-10'],
  ])('asks for the date order in %s and follows %j', async (locale, answers, date) => {
    const preview = await previewImport('Date,Amount\n10/02/2026,-5', { locale, answers });
    expect(preview).toMatchObject({
      questions: [{ topic: 'dateOrder', example: '10/02/2026' }],
      rows: [{ date }],
    });
  });

  test.each([
    [{}, 250_000],
    [{ decimalMark: '.' }, 250],
  ])('asks for the decimal mark and follows %j', async (answers, amountMinor) => {
    const preview = await previewImport('Date,Amount\n2026-03-25,-2.500', { answers });
    expect(preview).toMatchObject({
      questions: [{ topic: 'decimalMark' }],
      rows: [{ amountMinor }],
    });
  });

  test('lets a later row settle the decimal mark', async () => {
    const preview = await previewImport('Date;Amount\n2026-03-25;2.500\n2026-03-26;-1,50');
    expect(preview).toMatchObject({
      questions: [],
      rows: [{ amountMinor: 250_000 }, { amountMinor: 150 }],
    });
  });

  test('asks for the direction of unsigned amounts', async () => {
    const preview = await previewImport('Date,Amount\n2026-03-25,5', {
      answers: { direction: 'expense' },
    });
    expect(preview).toMatchObject({
      questions: [{ topic: 'direction' }],
      rows: [{ type: 'expense' }],
    });
  });

  test('asks for the columns when there is no header', async () => {
    const preview = await previewImport('25 Mar 2026,X,-7.25,Corner shop');
    expect(preview).toMatchObject({
      questions: [{ topic: 'columns' }],
      rows: [{ amountMinor: 725, memo: 'Corner shop' }],
    });
  });

  test('follows a changed column', async () => {
    const content = 'Date,Amount,Local\n2026-03-25,-5,-9';
    const mapping = assignColumn((await previewImport(content)).answers.mapping, 'amount', 2);
    expect((await previewImport(content, { answers: { mapping } })).rows[0].amountMinor).toBe(900);
  });
});

test.each([
  ['soon,saving,5,USD,', 'dayInvalid'],
  [',saving,5,USD,Total', 'dayMissing'],
  ['1969-12-31,saving,5,USD,', 'dayTooEarly'],
  ['2040-01-01,saving,5,USD,', 'dayTooFarAhead'],
  ['2026-03-25,saving,,USD,', 'amountMissing'],
  ['2026-03-25,saving,n/a,USD,', 'amountNotANumber'],
  ['2026-03-25,saving,0,USD,', 'amountNotAboveZero'],
  ['2026-03-25,saving,5.001,USD,', 'amountTooManyDecimals'],
  ['2026-03-25,saving,5,EUR,', 'amountOtherCurrency'],
  ['2026-03-25,saving,€5,,', 'amountOtherCurrency'],
  ['2026-03-25,TRANSFER,5,USD,', 'typeUnknown'],
  ['2026-03-25,saving,-5,USD,', 'signConflict'],
  ['2026-03-25,saving,1,234.50,USD,x', 'tooManyCells'],
])('lists the row "%s" with its line and the cause %s', async (row, code) => {
  const preview = await previewImport(
    `Date,Type,Amount,Currency,Memo\n2026-03-04,expense,1.00,USD,"two\nlines"\n\n${row}`,
  );
  expect(preview.skipped).toMatchObject([{ line: 5, code }]);
  expect(preview.rows).toHaveLength(1);
});

test('counts lines correctly beyond the first parsed batch', async () => {
  const preview = await previewImport(
    `Date,Amount,Memo\n${'2026-03-04,-1,"a\nb"\n'.repeat(4500)}bad,1,`,
  );
  expect(preview.rows).toHaveLength(4500);
  expect(preview.skipped).toMatchObject([{ line: 9002 }]);
});

test('a stored record cancels only one of two identical rows', async () => {
  const data = buildData({ records: [buildRecord(-500, { date: '2026-03-25' })] });
  const preview = await previewImport('Date,Amount\n2026-03-25,-5\n2026-03-25,-5', { data });
  expect(preview).toMatchObject({ duplicateCount: 1, rows: [{ amountMinor: 500 }] });
});

test('matches goals by name and proposes the unknown ones', async () => {
  const preview = await previewImport(
    'Goal,Date,Amount,Currency\n BIKE ,2026-03-25,-5,USD\nKyoto,2026-03-25,500,JPY',
  );
  expect(preview.rows[0].goal.id).toBe('bike');
  expect(preview.newGoals).toMatchObject([{ name: 'Kyoto', currency: 'JPY', targetMinor: null }]);
});

test('reads grouped yen without asking', async () => {
  const data = buildData({ goals: [buildGoal({ currency: 'JPY' })] });
  const preview = await previewImport('日付,金額\n2026/03/25,"-30,000"', { data, locale: 'ja-JP' });
  expect(preview).toMatchObject({ questions: [], rows: [{ amountMinor: 30_000 }] });
});

test.each([
  ['Datum;Betrag\n25.03.2026;50,-\n26.03.2026;-1.000,-', [5000, -100_000]],
  ['Date,Deposit,Goal Amount,Amount remaining\n2026-03-25,100,5000,4900', [10_000]],
  ['Date,Deposit,Amount Saved\n2026-03-25,100,700', [10_000]],
  ['Date,Saved,Spent\n2026-03-25,50,20', [5000, -2000]],
  ['Date,Amount\n2026-03-25,+500\n2026-03-26,20', [50_000, -2000]],
])('reads the amounts of %j', async (content, expected) => {
  expect((await previewImport(content)).rows.map(getSignedAmount)).toEqual(expected);
});

test.each([
  ['Date,Deposit,Taken\n2026-03-25,50,20', 'columns'],
  ['Date,Amount\n2026-03-25,+500\n2026-03-26,20', 'direction'],
])('%j raises the question of %s', async (content, topic) => {
  expect((await previewImport(content)).questions).toEqual([{ topic }]);
});
