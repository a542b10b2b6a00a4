import { getEarlierDay } from '../days';
import { subtractTotals } from '../money/total';
import { sumSignedAmounts } from '../records/balances';
import { listGoalRecords } from '../records/goalRecords';
import { getSignedAmount } from '../records/record';
import type { Day, Goal, RecordsByMonth } from '../types';

/** Returns the day on which the balance last rose to the target, and `today` at the latest. */
export function findReachedDay(goal: Goal, recordsByMonth: RecordsByMonth, today: Day): Day {
  const records = listGoalRecords(recordsByMonth, goal.id);
  let earlierBalance = sumSignedAmounts(records);
  for (const record of records) {
    earlierBalance = subtractTotals(earlierBalance, getSignedAmount(record));
    if (earlierBalance < goal.targetMinor) return getEarlierDay(record.date, today);
  }
  return today;
}
