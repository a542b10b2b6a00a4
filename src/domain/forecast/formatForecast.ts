import type { TFunction } from 'i18next';

import { formatDay } from '../formatDay';
import type { Forecast } from './forecast';

export type ForecastStatus = 'tooEarly' | 'onTrack' | 'behind' | 'undated';

export function getForecastStatus({ basis, isOnTrack }: Forecast): ForecastStatus {
  if (basis === 'none') return 'tooEarly';
  if (isOnTrack === null) return 'undated';
  return isOnTrack ? 'onTrack' : 'behind';
}

/** Returns a phrase such as "around March 2027", or null when the target is out of reach. */
function formatTiming(
  { date, earlyDate, lateDate, isRangeOnly }: Forecast,
  t: TFunction,
  formatDate: (day: string) => string,
): string | null {
  if (date === null || earlyDate === null) return null;
  const early = formatDate(earlyDate);
  const late = lateDate && formatDate(lateDate);
  if (!isRangeOnly || early === late) return t('forecast.around', { date: formatDate(date) });
  return late ? t('forecast.between', { early, late }) : t('forecast.notBefore', { early });
}

/** The line on the goal card. */
export function formatForecastLine(forecast: Forecast, t: TFunction, locale: string): string {
  const status = getForecastStatus(forecast);
  if (status === 'tooEarly') return t('forecast.tooEarlyLine');
  const timing = formatTiming(forecast, t, (day) => formatDay(day, locale, 'monthYearShort'));
  if (status === 'undated')
    return timing ? t('forecast.expectedLine', { timing }) : t('forecast.outOfReachLine');
  return t(`forecast.${status}Line`);
}

/** The sentences under the forecast chart. */
export function formatForecastSummary(forecast: Forecast, t: TFunction, locale: string): string {
  const { basis, earlyDate, lateDate, isRangeOnly } = forecast;
  if (basis === 'none') return t('forecast.tooEarly');

  const basisText = t(`forecast.bases.${basis}`);
  const timing = formatTiming(forecast, t, (day) => formatDay(day, locale));
  if (timing === null) return t('forecast.outOfReach', { basis: basisText });

  const estimate = t('forecast.estimate', { basis: basisText, timing });
  if (isRangeOnly || !earlyDate || !lateDate || earlyDate === lateDate) return estimate;
  return `${estimate} ${t('forecast.range', { early: formatDay(earlyDate, locale), late: formatDay(lateDate, locale) })}`;
}
