import { MAX_DAY } from '../../constants/limits';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  fromEpochDay,
  getDayInMonth,
  getEarlierDay,
  getLaterDay,
  getMonth,
  getWeekday,
  toEpochDay,
} from '../days';
import type { Day, DayRange, RecurringRule, Schedule } from '../types';

/** The fields of a rule that decide when it posts. */
export type RuleTiming = Schedule &
  Pick<RecurringRule, 'active' | 'lastGeneratedDate' | 'skippedDates'>;

function* iterateMonthly(dayOfMonth: number, { from, to }: DayRange): Generator<Day> {
  for (let month = getMonth(from); month <= getMonth(to); month = addMonths(month, 1)) {
    const day = getDayInMonth(month, dayOfMonth);
    if (day >= from && day <= to) yield day;
  }
}

function* iterateWeekly(schedule: Schedule, range: DayRange): Generator<Day> {
  const start = toEpochDay(schedule.startDate);
  const from = toEpochDay(range.from);
  const to = toEpochDay(range.to);
  const startWeekday = getWeekday(schedule.startDate);
  const offsets = schedule.weekdays
    .map((weekday) => (weekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK)
    .sort((first, second) => first - second);
  const interval = schedule.everyWeeks * DAYS_PER_WEEK;

  for (let block = from - ((from - start) % interval); block <= to; block += interval) {
    for (const offset of offsets) {
      if (block + offset >= from && block + offset <= to) yield fromEpochDay(block + offset);
    }
  }
}

/** Yields the days of `schedule` within `range`, ascending. */
export function iterateOccurrences(schedule: Schedule, range: DayRange): Generator<Day> {
  const clampedRange = {
    from: getLaterDay(range.from, schedule.startDate),
    to: getEarlierDay(range.to, schedule.endDate ?? MAX_DAY),
  };
  return schedule.frequency === 'monthly'
    ? iterateMonthly(schedule.dayOfMonth ?? 1, clampedRange)
    : iterateWeekly(schedule, clampedRange);
}

/** Returns up to `limit` days in `range` that `rule` has yet to post. Empty for a paused rule. */
export function listPendingOccurrences(
  rule: RuleTiming,
  range: DayRange,
  limit: number = Infinity,
): Day[] {
  if (!rule.active) return [];
  const firstPendingDay = rule.lastGeneratedDate
    ? addDays(rule.lastGeneratedDate, 1)
    : rule.startDate;
  const pendingRange = { from: getLaterDay(range.from, firstPendingDay), to: range.to };

  const days: Day[] = [];
  for (const day of iterateOccurrences(rule, pendingRange)) {
    if (!rule.skippedDates.includes(day)) days.push(day);
    if (days.length === limit) break;
  }
  return days;
}
