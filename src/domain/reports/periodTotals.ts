import { listDays } from '../days';
import { addTotals, subtractTotals, type Total } from '../money/total';
import type { DayRange, GoalRecord } from '../types';
import type { GoalScope } from './goalScope';

export interface PeriodTotals {
  saved: Total;
  spent: Total;
  net: Total;
  recordCount: number;
}

/** The totals of one day, week or month within a longer period. */
export interface PeriodBucket extends PeriodTotals {
  range: DayRange;
}

/** Totals those of `records` that are in `scope`. Moves count only for a single goal. */
export function computeBucket(
  records: readonly GoalRecord[],
  { goalIds, goal }: GoalScope,
  range: DayRange,
): PeriodBucket {
  let saved: Total = 0;
  let spent: Total = 0;
  let recordCount = 0;
  for (const record of records) {
    if (!goalIds.has(record.goalId)) continue;
    recordCount += 1;
    if (record.moveId !== null && goal === null) continue;
    if (record.type === 'saving') saved = addTotals(saved, record.amountMinor);
    else spent = addTotals(spent, record.amountMinor);
  }
  return { range, saved, spent, net: subtractTotals(saved, spent), recordCount };
}

export function combineTotals(parts: readonly PeriodTotals[]): PeriodTotals {
  const saved = parts.map((part) => part.saved).reduce(addTotals, 0);
  const spent = parts.map((part) => part.spent).reduce(addTotals, 0);
  const recordCount = parts.reduce((count, part) => count + part.recordCount, 0);
  return { saved, spent, net: subtractTotals(saved, spent), recordCount };
}

/** Totals `records` per range in one pass. Both are ascending, and every record is in a range. */
export function computeBuckets(
  records: readonly GoalRecord[],
  scope: GoalScope,
  ranges: readonly DayRange[],
): PeriodBucket[] {
  let end = 0;
  return ranges.map((range) => {
    const start = end;
    while (end < records.length && (records[end] as GoalRecord).date <= range.to) end += 1;
    return computeBucket(records.slice(start, end), scope, range);
  });
}

export function computeDailyTotals(
  records: readonly GoalRecord[],
  scope: GoalScope,
  range: DayRange,
): PeriodBucket[] {
  return computeBuckets(
    records,
    scope,
    listDays(range).map((day) => ({ from: day, to: day })),
  );
}

/** Returns the earliest bucket with the most saved, or undefined when nothing was saved. */
export function findPeakSaving(buckets: readonly PeriodBucket[]): PeriodBucket | undefined {
  return buckets.reduce<PeriodBucket | undefined>(
    (peak, bucket) => (bucket.saved > (peak?.saved ?? 0) ? bucket : peak),
    undefined,
  );
}
