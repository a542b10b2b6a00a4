import { weakMapMemoize } from 'reselect';

import { addDays, countDaysBetween } from '../days';
import { listGoalRecordsInRange } from '../records/goalRecords';
import { getSignedAmount } from '../records/record';
import { listPendingOccurrences } from '../recurrence/occurrences';
import type { Day, RecordsByMonth, RecurringRule } from '../types';
import type { Pace } from './pace';

/** Signed amounts by their number of days after today. */
export type ScheduledAmounts = ReadonlyMap<number, number>;

export interface Projection {
  /** The balance dated up to today. */
  startBalance: number;
  scheduledAmounts: ScheduledAmounts;
  pace: Pace | null;
}

/** Memoized on the rule, because ten years of occurrences do not change when a record is saved. */
const listOccurrenceOffsets = weakMapMemoize(
  (rule: RecurringRule, today: Day, lastDay: Day): number[] =>
    listPendingOccurrences(rule, { from: addDays(today, 1), to: lastDay }).map((day) =>
      countDaysBetween(today, day),
    ),
);

/** Combines the coming occurrences of `rules` with the goal's records dated after `today`. */
export function collectScheduledAmounts(
  goalId: string,
  recordsByMonth: RecordsByMonth,
  rules: readonly RecurringRule[],
  today: Day,
  lastDay: Day,
): ScheduledAmounts {
  const amounts = new Map<number, number>();
  function addAmount(offset: number, amount: number): void {
    amounts.set(offset, (amounts.get(offset) ?? 0) + amount);
  }

  for (const rule of rules) {
    const amount = getSignedAmount(rule);
    for (const offset of listOccurrenceOffsets(rule, today, lastDay)) addAmount(offset, amount);
  }
  for (const record of listGoalRecordsInRange(recordsByMonth, goalId, {
    from: addDays(today, 1),
    to: lastDay,
  })) {
    addAmount(countDaysBetween(today, record.date), getSignedAmount(record));
  }
  return amounts;
}

interface ProjectionOptions {
  dayCount: number;
  /** 1 adds the pace's uncertainty and -1 subtracts it. */
  spreadFactor?: number;
  /** The projection ends on the first day with at least this balance. */
  stopBalance?: number;
}

/** Returns the balance of today and of each of the following `dayCount` days. */
export function projectBalances(
  { startBalance, scheduledAmounts, pace }: Projection,
  { dayCount, spreadFactor = 0, stopBalance = Infinity }: ProjectionOptions,
): number[] {
  const windowNet = pace ? pace.net + spreadFactor * pace.spread : 0;
  const windowDayCount = pace?.dayCount ?? 1;
  const balances: number[] = [];
  let scheduledBalance = startBalance;
  for (let offset = 0; offset <= dayCount; offset += 1) {
    scheduledBalance += scheduledAmounts.get(offset) ?? 0;
    // Multiplying before dividing keeps rounding errors from accumulating.
    const balance = scheduledBalance + Math.floor((windowNet * offset) / windowDayCount);
    balances.push(balance);
    if (balance >= stopBalance) break;
  }
  return balances;
}
