import type { TFunction } from 'i18next';

import { getCurrency } from '../../constants/currencies';
import { formatNumber } from './formatMoney';
import type { Total } from './total';

const MAGNITUDES = [
  { key: 'trillion', size: 1e12 },
  { key: 'billion', size: 1e9 },
  { key: 'million', size: 1e6 },
  { key: 'thousand', size: 1e3 },
] as const;

/** Abbreviates an amount for a calendar cell or an axis. Hermes has no compact notation on iOS. */
export function formatCompactAmount(
  minor: Total,
  currency: string,
  t: TFunction,
  locale: string,
): string {
  const sign = minor < 0 ? '\u2212' : '';
  const exactMajor = Math.abs(Number(minor)) / 10 ** getCurrency(currency).decimals;
  // Rounding first makes 999,950 read as 1M instead of 1,000K.
  const magnitude = MAGNITUDES.find(({ size }) => Number(exactMajor.toPrecision(3)) >= size);
  const scaled = exactMajor / (magnitude?.size ?? 1);
  const value = formatNumber(
    scaled < 10 ? Number(scaled.toPrecision(2)) : Math.round(scaled),
    locale,
  );
  return sign + (magnitude ? t(`common.compact.${magnitude.key}`, { value }) : value);
}
