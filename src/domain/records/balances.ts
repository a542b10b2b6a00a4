import { weakMapMemoize } from 'reselect';

import { getMonth } from '../days';
import { addTotals, type Total } from '../money/total';
import type { Day, GoalRecord, RecordsByMonth } from '../types';
import { getSignedAmount } from './record';

export type TotalsByGoal = ReadonlyMap<string, Total>;

export function sumByGoal(records: readonly GoalRecord[]): TotalsByGoal {
  const totals = new Map<string, Total>();
  for (const record of records) {
    totals.set(record.goalId, addTotals(totals.get(record.goalId) ?? 0, getSignedAmount(record)));
  }
  return totals;
}

/** Memoized on the month's array, so that a save sums only the month it changed. */
export const sumMonthByGoal = weakMapMemoize(sumByGoal);

/** A goal without records has no entry. */
export function computeBalances(recordsByMonth: RecordsByMonth): TotalsByGoal {
  const balances = new Map<string, Total>();
  for (const records of Object.values(recordsByMonth)) {
    sumMonthByGoal(records).forEach((net, goalId) => {
      balances.set(goalId, addTotals(balances.get(goalId) ?? 0, net));
    });
  }
  return balances;
}

/** Returns the net of the goal's records dated after `day`. */
export function sumRecordsAfter(recordsByMonth: RecordsByMonth, goalId: string, day: Day): Total {
  const firstMonth = getMonth(day);
  let net: Total = 0;
  for (const month of Object.keys(recordsByMonth)) {
    if (month <= firstMonth) continue;
    net = addTotals(net, sumMonthByGoal(recordsByMonth[month] ?? []).get(goalId) ?? 0);
  }
  for (const record of recordsByMonth[firstMonth] ?? []) {
    if (record.goalId === goalId && record.date > day)
      net = addTotals(net, getSignedAmount(record));
  }
  return net;
}

export function sumSignedAmounts(
  records: readonly Pick<GoalRecord, 'type' | 'amountMinor'>[],
): Total {
  return records.reduce<Total>((net, record) => addTotals(net, getSignedAmount(record)), 0);
}
