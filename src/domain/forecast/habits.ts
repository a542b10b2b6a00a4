import { median, pairs } from 'd3-array';

import { addDays, countDaysBetween } from '../days';
import { iterateOccurrences } from '../recurrence/occurrences';
import { listNextDays } from '../recurrence/rule';
import type { Day, GoalRecord, RecurringRule } from '../types';

type Entry = Pick<GoalRecord, 'type' | 'amountMinor'>;

const NARROW_AMOUNT_TOLERANCE = 0.05;
const WIDE_AMOUNT_TOLERANCE = 0.25;
const INTERVAL_TOLERANCE = 0.3;
const SAMPLED_DAY_COUNT = 365;

function getMedianInterval(days: readonly Day[]): number {
  return median(pairs(days, countDaysBetween)) ?? NaN;
}

function isSimilar(entry: Entry, rule: RecurringRule, tolerance: number): boolean {
  return (
    entry.type === rule.type &&
    Math.abs(entry.amountMinor - rule.amountMinor) <= rule.amountMinor * tolerance
  );
}

function sampleRuleDays(rule: RecurringRule): Day[] {
  const range = { from: rule.startDate, to: addDays(rule.startDate, SAMPLED_DAY_COUNT) };
  return [...iterateOccurrences({ ...rule, endDate: null }, range)];
}

/** A habit has the rule's type, a similar amount and interval, and stopped when the rule started. */
function findReplacedHabit(
  rule: RecurringRule,
  rules: readonly RecurringRule[],
  records: readonly GoalRecord[],
  today: Day,
): GoalRecord[] {
  const ruleDays = sampleRuleDays(rule);
  const [firstRuleDay = rule.startDate] = ruleDays;
  const postedCount = ruleDays.filter((day) => day <= today).length;
  // A habit on the 1st and the 15th takes two rules to replace.
  const combinedDays = rules
    .filter((other) => isSimilar(other, rule, WIDE_AMOUNT_TOLERANCE))
    .flatMap(sampleRuleDays)
    .sort();
  const ruleIntervals = [ruleDays, combinedDays].map(getMedianInterval);

  // The narrow match finds a steady habit whose rhythm is hidden by similar one-off amounts.
  for (const tolerance of [WIDE_AMOUNT_TOLERANCE, NARROW_AMOUNT_TOLERANCE]) {
    const similarRecords = records.filter((record) => isSimilar(record, rule, tolerance));
    const habit = similarRecords.filter(({ date }) => date <= firstRuleDay);
    const habitInterval = getMedianInterval(habit.map(({ date }) => date));
    const hasSameRhythm = ruleIntervals.some(
      (interval) => Math.abs(habitInterval - interval) <= interval * INTERVAL_TOLERANCE,
    );
    const hasContinued = similarRecords.length - habit.length > postedCount / 2;
    if (hasSameRhythm && !hasContinued) return habit;
  }
  return [];
}

/** Returns `manualRecords`, sorted oldest first, without the habits that `rules` have taken over. */
export function removeReplacedHabits(
  manualRecords: GoalRecord[],
  rules: readonly RecurringRule[],
  today: Day,
): GoalRecord[] {
  const candidates = rules.filter(
    (rule) => !rule.isTopUp && listNextDays(rule, today, 1).length > 0,
  );
  return candidates.reduce((records, rule) => {
    const habit = new Set(findReplacedHabit(rule, candidates, records, today));
    return records.filter((record) => !habit.has(record));
  }, manualRecords);
}
