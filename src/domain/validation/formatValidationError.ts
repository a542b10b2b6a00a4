import type { TFunction } from 'i18next';

import { getCurrency } from '../../constants/currencies';
import { MAX_AMOUNT_MINOR } from '../../constants/limits';
import { formatDecimal, formatMoney, getDecimalMark } from '../money/formatMoney';
import type { ValidationCode } from './checks';

const EXAMPLE_AMOUNT_MINOR = 1250;

/** `currency` is required for the codes about amounts. */
export function formatValidationError(
  t: TFunction,
  locale: string,
  code: ValidationCode,
  currency?: string,
): string {
  if (currency === undefined) return t(`validation.${code}`);
  return t(`validation.${code}`, {
    currency,
    decimals: getCurrency(currency).decimals,
    example: formatDecimal(EXAMPLE_AMOUNT_MINOR, currency, getDecimalMark(locale)),
    limit: formatMoney(MAX_AMOUNT_MINOR, currency, locale),
  });
}
