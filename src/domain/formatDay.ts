import { weakMapMemoize } from 'reselect';

import { addDays } from './days';
import type { Day } from './types';

const REFERENCE_SUNDAY = '1970-01-04';

const DAY_FORMATS = {
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  weekdayMedium: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  monthYearShort: { year: 'numeric', month: 'short' },
  monthShort: { month: 'short' },
  monthLong: { month: 'long' },
  numeric: { year: 'numeric', month: 'numeric', day: 'numeric' },
  weekdayLong: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayFormat = keyof typeof DAY_FORMATS;

// Months and years in the app are Gregorian, so a locale's default calendar is overridden.
const getDateFormatter = weakMapMemoize(
  (locale: string, format: DayFormat) =>
    new Intl.DateTimeFormat(locale, {
      ...DAY_FORMATS[format],
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
);

export function formatDay(day: Day, locale: string, format: DayFormat = 'medium'): string {
  return getDateFormatter(locale, format).format(new Date(day));
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number, locale: string, format: DayFormat): string {
  return formatDay(addDays(REFERENCE_SUNDAY, weekday), locale, format);
}
