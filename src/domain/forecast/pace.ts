import { sum } from 'd3-array';

import { addDays, countDaysBetween, getEarlierDay, getLaterDay, toLocalDay } from '../days';
import { listGoalRecordsInRange, pickGoalMonths } from '../records/goalRecords';
import { getSignedAmount } from '../records/record';
import { listMonths } from '../records/recordQueries';
import type { Day, Goal, GoalRecord, RecordsByMonth, RecurringRule } from '../types';
import { removeReplacedHabits } from './habits';

/** The daily pace is `net / dayCount`, and its uncertainty is `spread / dayCount`. */
export interface Pace {
  net: number;
  spread: number;
  dayCount: number;
}

const MIN_HISTORY_DAYS = 35;
const MAX_WINDOW_DAYS = 182;
// Users enter what they had already during the first days.
const EXCLUDED_INITIAL_DAYS = 7;

function countsTowardPace({ kind, recurringRuleId }: GoalRecord): boolean {
  return kind === 'regular' && recurringRuleId === null;
}

function findHistoryStart(goal: Goal, recordsByMonth: RecordsByMonth): Day {
  const creationDay = toLocalDay(goal.createdAt);
  for (const month of listMonths(pickGoalMonths(recordsByMonth, goal.id))) {
    const first = recordsByMonth[month]?.find(
      (record) => record.goalId === goal.id && countsTowardPace(record),
    );
    if (first) return getEarlierDay(first.date, creationDay);
  }
  return creationDay;
}

/** Null while the goal's history is too short. `rules` are the goal's rules. */
export function computePace(
  goal: Goal,
  recordsByMonth: RecordsByMonth,
  rules: readonly RecurringRule[],
  today: Day,
): Pace | null {
  const historyStart = findHistoryStart(goal, recordsByMonth);
  if (countDaysBetween(historyStart, today) + 1 < MIN_HISTORY_DAYS) return null;

  const earliestDay = addDays(today, 1 - MAX_WINDOW_DAYS);
  const recentRecords = listGoalRecordsInRange(recordsByMonth, goal.id, {
    from: earliestDay,
    to: today,
  });
  const records = removeReplacedHabits(recentRecords.filter(countsTowardPace), rules, today);

  const windowStart = getLaterDay(earliestDay, addDays(historyStart, EXCLUDED_INITIAL_DAYS));
  const amounts = records.filter(({ date }) => date >= windowStart).map(getSignedAmount);
  return {
    net: sum(amounts),
    spread: Math.sqrt(sum(amounts, (amount) => amount ** 2)),
    dayCount: countDaysBetween(windowStart, today) + 1,
  };
}
