import { median, pairs } from 'd3-array';

import { MAX_DAY } from '../../constants/limits';
import { countDaysBetween } from '../days';
import { listPendingOccurrences } from '../recurrence/occurrences';
import { listDueDays, listNextDays } from '../recurrence/rule';
import type { Day, GoalRecord, RecurringRule } from '../types';

const AMOUNT_TOLERANCE = 0.25;
const INTERVAL_TOLERANCE = 0.3;
const SAMPLED_OCCURRENCE_COUNT = 15;

function getMedianInterval(days: readonly Day[]): number | undefined {
  return median(pairs(days, countDaysBetween));
}

/**
 * Returns the records in `manualRecords`, sorted oldest first, that form a habit which `rule`
 * has taken over: same type, similar amount and interval, and stopped once the rule started.
 */
export function findReplacedHabit(
  rule: RecurringRule,
  manualRecords: readonly GoalRecord[],
  today: Day,
): GoalRecord[] {
  if (rule.isTopUp || listNextDays(rule, today, 1).length === 0) return [];

  const timing = { ...rule, lastGeneratedDate: null, skippedDates: [] };
  const ruleDays = listPendingOccurrences(
    timing,
    { from: rule.startDate, to: MAX_DAY },
    SAMPLED_OCCURRENCE_COUNT,
  );
  const [firstRuleDay = rule.startDate] = ruleDays;
  const similarRecords = manualRecords.filter(
    ({ type, amountMinor }) =>
      type === rule.type &&
      Math.abs(amountMinor - rule.amountMinor) <= rule.amountMinor * AMOUNT_TOLERANCE,
  );
  const habit = similarRecords.filter(({ date }) => date <= firstRuleDay);

  const habitInterval = getMedianInterval(habit.map(({ date }) => date));
  const ruleInterval = getMedianInterval(ruleDays);
  if (habitInterval === undefined || ruleInterval === undefined) return [];

  const hasSameRhythm = Math.abs(habitInterval - ruleInterval) <= ruleInterval * INTERVAL_TOLERANCE;
  const hasContinued = similarRecords.length - habit.length > listDueDays(timing, today).length / 2;
  return hasSameRhythm && !hasContinued ? habit : [];
}
