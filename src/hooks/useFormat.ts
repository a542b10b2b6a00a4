import type { TFunction } from 'i18next';
import { I18nContext } from 'react-i18next';
import { weakMapMemoize } from 'reselect';

import { formatDay, type DayFormat } from '../domain/formatDay';
import { formatCompactAmount } from '../domain/money/formatCompact';
import {
  formatMoney,
  formatNumber,
  formatSignedMoney,
  getDecimalMark,
} from '../domain/money/formatMoney';
import type { DecimalMark } from '../domain/money/parseAmount';
import type { Total } from '../domain/money/total';
import { formatPeriod, type PeriodUnit } from '../domain/reports/periods';
import type { PeriodTotals } from '../domain/reports/periodTotals';
import type { Day, DayRange } from '../domain/types';
import type { ValidationCode } from '../domain/validation/checks';
import { formatValidationError } from '../domain/validation/formatValidationError';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

interface Formatters {
  locale: string;
  decimalMark: DecimalMark;
  formatMoney: (minor: Total, currency: string) => string;
  formatSignedMoney: (minor: Total, currency: string) => string;
  formatCompactAmount: (minor: Total, currency: string) => string;
  formatSavedAndSpent: (totals: PeriodTotals, currency: string) => string;
  formatPeriod: (unit: PeriodUnit, range: DayRange) => string;
  formatNumber: (value: number) => string;
  formatPercent: (percent: number) => string;
  formatDay: (day: Day, format?: DayFormat) => string;
  formatValidationError: (code: ValidationCode, currency?: string) => string;
}

const getFormatters = weakMapMemoize((t: TFunction, locale: string): Formatters => ({
  locale,
  decimalMark: getDecimalMark(locale),
  formatMoney: (minor, currency) => formatMoney(minor, currency, locale),
  formatSignedMoney: (minor, currency) => formatSignedMoney(minor, currency, locale),
  formatCompactAmount: (minor, currency) => formatCompactAmount(minor, currency, t, locale),
  formatSavedAndSpent: ({ saved, spent }, currency) =>
    t('periods.savedAndSpent', {
      saved: formatMoney(saved, currency, locale),
      spent: formatMoney(spent, currency, locale),
    }),
  formatPeriod: (unit, range) => formatPeriod(unit, range, locale),
  formatNumber: (value) => formatNumber(value, locale),
  formatPercent: (value) => t('common.percent', { value }),
  formatDay: (day, format) => formatDay(day, locale, format),
  formatValidationError: (code, currency) => formatValidationError(t, locale, code, currency),
}));

/** Formatters bound to the device's locale. All components share one instance. */
export function useFormat(): Formatters {
  return getFormatters(
    useRequiredContext(I18nContext, 'I18nContext').i18n.t,
    useServices().locale.languageTag,
  );
}
