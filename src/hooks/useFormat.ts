import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay, type DayFormat } from '../domain/formatDay';
import {
  formatMoney,
  formatNumber,
  formatSignedMoney,
  getDecimalMark,
} from '../domain/money/formatMoney';
import type { DecimalMark } from '../domain/money/parseAmount';
import type { Total } from '../domain/money/total';
import type { Day } from '../domain/types';
import type { ValidationCode } from '../domain/validation/checks';
import { formatValidationError } from '../domain/validation/formatValidationError';
import { useServices } from './useServices';

export interface Formatters {
  locale: string;
  decimalMark: DecimalMark;
  formatMoney: (minor: Total, currency: string) => string;
  formatSignedMoney: (minor: Total, currency: string) => string;
  formatNumber: (value: number) => string;
  formatPercent: (percent: number) => string;
  formatDay: (day: Day, format?: DayFormat) => string;
  formatValidationError: (code: ValidationCode, currency?: string) => string;
}

/** Formatters bound to the device's locale. */
export function useFormat(): Formatters {
  const { t } = useTranslation();
  const locale = useServices().locale.languageTag;
  return useMemo(
    () => ({
      locale,
      decimalMark: getDecimalMark(locale),
      formatMoney: (minor, currency) => formatMoney(minor, currency, locale),
      formatSignedMoney: (minor, currency) => formatSignedMoney(minor, currency, locale),
      formatNumber: (value) => formatNumber(value, locale),
      formatPercent: (value) => t('common.percent', { value }),
      formatDay: (day, format) => formatDay(day, locale, format),
      formatValidationError: (code, currency) => formatValidationError(t, locale, code, currency),
    }),
    [locale, t],
  );
}
