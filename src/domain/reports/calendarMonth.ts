import {
  addDays,
  addMonthsToDay,
  DAYS_PER_WEEK,
  getEarlierDay,
  getLaterDay,
  getMonthRange,
  getWeekday,
  listWeekdays,
  MONTHS_PER_YEAR,
} from '../days';
import { listPendingOccurrences } from '../recurrence/occurrences';
import { listUnarchivedRules } from '../recurrence/rule';
import type { AppData, Day, DayRange, Month, RecurringRule } from '../types';
import type { GoalScope } from './goalScope';
import { combineTotals, computeDailyTotals, type PeriodTotals } from './periodTotals';

export interface CalendarDay {
  day: Day;
  totals: PeriodTotals;
  /** The rules that will post on this day. They never count in `totals`. */
  upcomingRules: RecurringRule[];
}

export interface CalendarMonth {
  totals: PeriodTotals;
  /** Rows of seven cells. Cells outside the month are null. */
  weeks: (CalendarDay | null)[][];
}

function groupUpcomingRules(
  data: AppData,
  scope: GoalScope,
  range: DayRange,
  today: Day,
): Map<Day, RecurringRule[]> {
  const rulesByDay = new Map<Day, RecurringRule[]>();
  if (!data.settings.showFutureRecurring) return rulesByDay;

  const visibleRange = {
    from: getLaterDay(range.from, addDays(today, 1)),
    to: getEarlierDay(range.to, addMonthsToDay(today, MONTHS_PER_YEAR)),
  };
  for (const rule of listUnarchivedRules(data).filter(({ goalId }) => scope.goalIds.has(goalId))) {
    for (const day of listPendingOccurrences(rule, visibleRange)) {
      rulesByDay.set(day, [...(rulesByDay.get(day) ?? []), rule]);
    }
  }
  return rulesByDay;
}

export function buildCalendarMonth(
  data: AppData,
  scope: GoalScope,
  month: Month,
  today: Day,
): CalendarMonth {
  const range = getMonthRange(month);
  const dailyTotals = computeDailyTotals(data.records[month] ?? [], scope, range);
  const rulesByDay = groupUpcomingRules(data, scope, range, today);
  const days = dailyTotals.map((totals) => ({
    day: totals.range.from,
    totals,
    upcomingRules: rulesByDay.get(totals.range.from) ?? [],
  }));

  const weekdays = listWeekdays(data.settings.weekStart);
  const leadingCellCount = weekdays.indexOf(getWeekday(range.from));
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  const weeks = Array.from({ length: weekCount }, (_, row) =>
    weekdays.map(
      (_weekday, column) => days[row * DAYS_PER_WEEK + column - leadingCellCount] ?? null,
    ),
  );
  return { totals: combineTotals(dailyTotals), weeks };
}

export function getCalendarDay({ weeks }: CalendarMonth, day: Day): CalendarDay {
  const calendarDay = weeks.flat().find((cell) => cell?.day === day);
  if (!calendarDay) throw new RangeError(`Day ${day} is not in the calendar month`);
  return calendarDay;
}
