import type { DayRange, GoalRecord, RecordsByMonth } from '../types';
import { sumMonthByGoal } from './balances';
import { filterRecords, listPeriodRecords } from './recordQueries';

/** Returns the months in which the goal has a record. The arrays still hold every goal's records. */
export function pickGoalMonths(recordsByMonth: RecordsByMonth, goalId: string): RecordsByMonth {
  return Object.fromEntries(
    Object.entries(recordsByMonth).filter(([, records]) => sumMonthByGoal(records).has(goalId)),
  );
}

/** Returns up to `limit` of the goal's records, newest first. */
export function listGoalRecords(
  recordsByMonth: RecordsByMonth,
  goalId: string,
  limit?: number,
): GoalRecord[] {
  return filterRecords(
    pickGoalMonths(recordsByMonth, goalId),
    (record) => record.goalId === goalId,
    limit,
  );
}

/** Returns the goal's records within `range`, oldest first. */
export function listGoalRecordsInRange(
  recordsByMonth: RecordsByMonth,
  goalId: string,
  range: DayRange,
): GoalRecord[] {
  return listPeriodRecords(recordsByMonth, new Set([goalId]), range);
}
