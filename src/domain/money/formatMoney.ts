import { weakMapMemoize } from 'reselect';

import { getCurrency } from '../../constants/currencies';
import { normalizeNumerals } from './digits';
import type { DecimalMark } from './parseAmount';
import { getAbsoluteTotal, type Total } from './total';

// A double represents every decimal of up to 15 significant digits.
const EXACT_DOUBLE_LIMIT = 1e15;

const getNumberFormatter = weakMapMemoize((locale: string) => new Intl.NumberFormat(locale));

// The digits are passed in because Intl's defaults differ from ISO 4217 for some currencies.
const getMoneyFormatter = weakMapMemoize((locale: string, currency: string) => {
  const { decimals } = getCurrency(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
});

export function formatNumber(value: number, locale: string): string {
  return getNumberFormatter(locale).format(value);
}

export function getDecimalMark(locale: string): DecimalMark {
  return formatNumber(1.5, locale).includes(',') ? ',' : '.';
}

/** Returns plain decimal text with the currency's decimals and no grouping, such as "-1234.50". */
export function formatDecimal(
  minor: Total,
  currency: string,
  decimalMark: DecimalMark = '.',
): string {
  const { decimals } = getCurrency(currency);
  const sign = minor < 0 ? '-' : '';
  const digits = String(getAbsoluteTotal(minor)).padStart(decimals + 1, '0');
  if (decimals === 0) return sign + digits;
  return sign + digits.slice(0, -decimals) + decimalMark + digits.slice(-decimals);
}

export function formatMoney(minor: Total, currency: string, locale: string): string {
  const formatter = getMoneyFormatter(locale, currency);
  const decimalText = formatDecimal(minor, currency);
  if (getAbsoluteTotal(minor) < EXACT_DOUBLE_LIMIT) return formatter.format(Number(decimalText));

  // Hermes cannot format a bigint, so format a number of equal length and substitute the digits.
  const template = formatter.format(Number(decimalText.replace(/\d/g, '1')));
  const digits = Array.from(decimalText.replace(/\D/g, ''));
  return Array.from(template, (character) =>
    /\d/.test(normalizeNumerals(character))
      ? formatNumber(Number(digits.shift()), locale)
      : character,
  ).join('');
}

/** Returns "+" or "−". Zero has no sign. */
export function getSignPrefix(value: Total): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '\u2212';
}

export function formatSignedMoney(minor: Total, currency: string, locale: string): string {
  return getSignPrefix(minor) + formatMoney(getAbsoluteTotal(minor), currency, locale);
}
