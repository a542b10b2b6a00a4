import { getCurrency } from '../../constants/currencies';
import { MAX_AMOUNT_MINOR } from '../../constants/limits';
import { isLabelOfAnyCurrency, isLabelOfCurrency } from './currencyLabels';
import { normalizeNumerals } from './digits';

export type DecimalMark = '.' | ',';

export type AmountError =
  | 'amountMissing'
  | 'amountNotANumber'
  | 'amountNotAboveZero'
  | 'amountTooManyDecimals'
  | 'amountOverLimit'
  | 'amountOtherCurrency';

export interface AmountFormat {
  currency: string;
  /** Decides only the ambiguous case: one separator followed by three digits. */
  decimalMark: DecimalMark;
}

export type AmountResult = { minor: number; error?: undefined } | { error: AmountError };

// Groups: prefix, number, suffix. A dot after a letter belongs to the prefix, as in "Rs.50".
const AMOUNT_PATTERN = /^(\D*?(?:[A-Za-z]\.)?)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
const SIGN_BY_MARKS: Record<string, number> = { '': 1, '+': 1, '-': -1, '()': -1 };

/** Also removes the dash of "50,-", which means no cents and is not a minus sign. */
export function normalizeAmountText(text: string): string {
  return normalizeNumerals(text).replace(/(\d[.,])-+/, '$1');
}

function findDecimalIndex(numberText: string, decimalMark: DecimalMark): number {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (index === -1 || !GROUPED_INTEGER_PATTERN.test(numberText)) return index;
  return numberText.indexOf(decimalMark) === index ? index : -1;
}

/** Returns the decimal mark that `text` implies, or null when it has no dot or comma. */
export function inferDecimalMark(text: string): DecimalMark | 'ambiguous' | null {
  const numberText = AMOUNT_PATTERN.exec(normalizeAmountText(text))?.[2] ?? '';
  if (!/[.,]/.test(numberText)) return null;
  const index = findDecimalIndex(numberText, '.');
  if (index !== findDecimalIndex(numberText, ',')) return 'ambiguous';
  const isComma = index === -1 ? numberText.includes('.') : numberText[index] === ',';
  return isComma ? ',' : '.';
}

function parseMagnitude(numberText: string, format: AmountFormat): AmountResult {
  const decimalIndex = findDecimalIndex(numberText, format.decimalMark);
  const hasFraction = decimalIndex !== -1;
  const integerText = hasFraction ? numberText.slice(0, decimalIndex) : numberText;
  const fractionText = hasFraction ? numberText.slice(decimalIndex + 1) : '';

  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  const repeatsDecimalMark = hasFraction && integerText.includes(numberText.charAt(decimalIndex));
  if (!isIntegerValid || repeatsDecimalMark || /\D/.test(fractionText)) {
    return { error: 'amountNotANumber' };
  }

  const { decimals } = getCurrency(format.currency);
  if (/[1-9]/.test(fractionText.slice(decimals))) return { error: 'amountTooManyDecimals' };

  const minorDigits = fractionText.slice(0, decimals).padEnd(decimals, '0');
  return { minor: Number(integerText.replace(/\D/g, '') + minorDigits) };
}

/** Parses `text` to signed minor units. The range is not checked; see `checkAmount`. */
export function parseSignedAmount(text: string, format: AmountFormat): AmountResult {
  const normalized = normalizeAmountText(text).trim();
  if (normalized === '') return { error: 'amountMissing' };

  const match = AMOUNT_PATTERN.exec(normalized);
  if (!match) return { error: 'amountNotANumber' };
  const [, prefix = '', numberText = '', suffix = ''] = match;

  const affixes = prefix + suffix;
  const sign = SIGN_BY_MARKS[affixes.replace(/[^-+()]/g, '')];
  if (sign === undefined) return { error: 'amountNotANumber' };

  const currencyLabel = affixes.replace(/[-+()\s]/g, '');
  if (currencyLabel !== '' && !isLabelOfCurrency(currencyLabel, format.currency)) {
    return {
      error: isLabelOfAnyCurrency(currencyLabel) ? 'amountOtherCurrency' : 'amountNotANumber',
    };
  }

  const magnitude = parseMagnitude(numberText, format);
  return magnitude.error || magnitude.minor === 0 ? magnitude : { minor: sign * magnitude.minor };
}

/** The range rule for every amount and target. */
export function checkAmount(minor: number): AmountError | null {
  if (minor <= 0) return 'amountNotAboveZero';
  return minor > MAX_AMOUNT_MINOR ? 'amountOverLimit' : null;
}

export function parseAmount(text: string, format: AmountFormat): AmountResult {
  const result = parseSignedAmount(text, format);
  if (result.error) return result;
  const error = checkAmount(result.minor);
  return error ? { error } : result;
}

/** For text that has passed validation. Throws otherwise. */
export function requireAmount(text: string, format: AmountFormat): number {
  const result = parseSignedAmount(text, format);
  if (result.error) throw new RangeError(`Invalid amount "${text}": ${result.error}`);
  return result.minor;
}
