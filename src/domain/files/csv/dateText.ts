import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { weakMapMemoize } from 'reselect';

import { addDays, isValidDay, listMonthsOfYear, toLocalDay } from '../../days';
import { formatDay } from '../../formatDay';
import { normalizeNumerals } from '../../money/digits';
import { foldText } from '../../search/foldText';
import type { Day } from '../../types';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// With this reference, date-fns reads two-digit years as 1970 to 2069.
const REFERENCE_DATE = new Date(2020, 0, 1);
const SPREADSHEET_EPOCH = '1899-12-30';
const TIME_PATTERN =
  /(?:t|\s+(?:at\s+)?)\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?\s*(?:[ap]\.?m\.?)?\s*[a-z]{0,4}\s*(?:[+-]\d{2}:?(?:\d{2})?)?/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\(.\)/;

// Each shape lists its date-fns pattern, or one pattern per order where the shape is ambiguous.
const SHAPES: [RegExp, string | Partial<Record<DateOrder, string>>][] = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d\d? \d\d? \d{4}$/, { dmy: 'd M yyyy', mdy: 'M d yyyy' }],
  [/^\d\d? \d\d? \d\d$/, { dmy: 'd M yy', mdy: 'M d yy', ymd: 'yy M d' }],
  [/^\d\d? [a-z]+ \d{4}$/, 'd MMMM yyyy'],
  [/^\d\d? [a-z]+ \d\d$/, 'd MMMM yy'],
  [/^[a-z]+ \d\d? \d{4}$/, 'MMMM d yyyy'],
  [/^[a-z]+ \d\d? \d\d$/, 'MMMM d yy'],
  [/^\d{4} [a-z]+ \d\d?$/, 'yyyy MMMM d'],
];

const getEnglishMonthNames = weakMapMemoize((locale: string): Map<string, string> => {
  const names = new Map([['sept', 'sep']]);
  for (const month of listMonthsOfYear(REFERENCE_DATE.getFullYear())) {
    const englishName = foldText(formatDay(`${month}-01`, 'en-US', 'monthShort'));
    for (const format of ['monthShort', 'monthLong'] as const) {
      names.set(foldText(formatDay(`${month}-01`, locale, format)).replace('.', ''), englishName);
    }
  }
  return names;
});

/** Reduces `text` to its day, month and year, separated by spaces. A time of day is dropped. */
export function normalizeDateText(text: string, locale: string): string {
  return foldText(normalizeNumerals(text))
    .replace(TIME_PATTERN, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(?:st|nd|rd|th|er)\b/, '$1')
    .replace(/(?:[\s./,'年月日년월일-]|\b(?:of|de)\b)+/g, ' ')
    .replace(
      / ?([^\d ]+) ?/,
      (_match, word: string) => ` ${getEnglishMonthNames(locale).get(word) ?? word} `,
    )
    .trim();
}

export function parseNormalizedDate(normalizedText: string, order: DateOrder): Day | null {
  const patterns = SHAPES.find(([shape]) => shape.test(normalizedText))?.[1];
  const pattern = typeof patterns === 'string' ? patterns : patterns?.[order];
  if (pattern === undefined) return null;
  const date = parse(normalizedText, pattern, REFERENCE_DATE);
  return isValid(date) ? toLocalDay(date) : null;
}

/** Reads the day number that a spreadsheet saves for a date cell without a date format. */
function parseSerialDate(text: string): Day | null {
  const serial = /^(\d{5})(?:[.,]\d+)?$/.exec(text)?.[1];
  return serial === undefined ? null : addDays(SPREADSHEET_EPOCH, Number(serial));
}

export function parseDateCell(text: string, order: DateOrder, locale: string): Day | null {
  if (isValidDay(text)) return text;
  return parseNormalizedDate(normalizeDateText(text, locale), order) ?? parseSerialDate(text);
}

export function dependsOnOrder(normalizedText: string): boolean {
  return SHAPES.some(
    ([shape, patterns]) => typeof patterns !== 'string' && shape.test(normalizedText),
  );
}

export function isDateText(text: string, locale: string): boolean {
  const normalizedText = normalizeDateText(text, locale);
  return DATE_ORDERS.some((order) => parseNormalizedDate(normalizedText, order) !== null);
}

export function getLocaleDateOrder(locale: string): DateOrder {
  const sample = normalizeNumerals(formatDay('2033-11-22', locale, 'numeric'));
  if (sample.startsWith('2033')) return 'ymd';
  return sample.startsWith('11') ? 'mdy' : 'dmy';
}
