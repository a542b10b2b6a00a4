import { MAX_DAY, MIN_DAY } from '../../constants/limits';
import { addDays, getMonth, getMonthRange, getWeekRange, getYear } from '../days';
import { formatDay } from '../formatDay';
import type { Day, DayRange, WeekStart } from '../types';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export function getYearRange(year: number): DayRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** Returns the period of `unit` that contains `day`. */
export function getPeriodRange(unit: PeriodUnit, day: Day, weekStart: WeekStart): DayRange {
  switch (unit) {
    case 'day':
      return { from: day, to: day };
    case 'week':
      return getWeekRange(day, weekStart);
    case 'month':
      return getMonthRange(getMonth(day));
    case 'year':
      return getYearRange(getYear(day));
  }
}

export function containsDay({ from, to }: DayRange, day: Day): boolean {
  return day >= from && day <= to;
}

/** Returns the days just outside `range`. Null beyond the supported days. */
export function getAdjacentDays({ from, to }: DayRange): {
  previousDay: Day | null;
  nextDay: Day | null;
} {
  return {
    previousDay: from > MIN_DAY ? addDays(from, -1) : null,
    nextDay: to < MAX_DAY ? addDays(to, 1) : null,
  };
}

export function formatPeriod(unit: PeriodUnit, { from, to }: DayRange, locale: string): string {
  if (unit === 'week') return `${formatDay(from, locale, 'monthDay')} – ${formatDay(to, locale)}`;
  return formatDay(
    from,
    locale,
    ({ day: 'weekdayMedium', month: 'monthYear', year: 'year' } as const)[unit],
  );
}
