import { bisectLeft, bisectRight } from 'd3-array';
import { weakMapMemoize } from 'reselect';

import { concatenateArrays } from '../collections';
import { getMonth } from '../days';
import type { DayRange, GoalRecord, Month, RecordsByMonth } from '../types';

/** Identifies a record. `date` lets a lookup start in the right month. */
export type RecordKey = Pick<GoalRecord, 'id' | 'date'>;

/** Returns the months that have records, oldest first. */
export const listMonths = weakMapMemoize((recordsByMonth: RecordsByMonth): readonly Month[] =>
  Object.keys(recordsByMonth).sort(),
);

/** Returns the months that have records and overlap `range`, oldest first. */
export function listMonthsInRange(recordsByMonth: RecordsByMonth, { from, to }: DayRange): Month[] {
  const months = listMonths(recordsByMonth);
  return months.slice(bisectLeft(months, getMonth(from)), bisectRight(months, getMonth(to)));
}

/** Returns every record, oldest first. */
export function listRecords(recordsByMonth: RecordsByMonth): GoalRecord[] {
  return concatenateArrays(listMonths(recordsByMonth).map((month) => recordsByMonth[month] ?? []));
}

export function countRecords(recordsByMonth: RecordsByMonth): number {
  return Object.values(recordsByMonth).reduce((count, records) => count + records.length, 0);
}

/** Returns up to `limit` records that satisfy `predicate`, newest first. */
export function filterRecords(
  recordsByMonth: RecordsByMonth,
  predicate: (record: GoalRecord) => boolean,
  limit: number = Infinity,
): GoalRecord[] {
  const matches: GoalRecord[] = [];
  for (const month of [...listMonths(recordsByMonth)].reverse()) {
    const records = recordsByMonth[month] ?? [];
    for (let index = records.length - 1; index >= 0; index -= 1) {
      const record = records[index] as GoalRecord;
      if (!predicate(record)) continue;
      matches.push(record);
      if (matches.length === limit) return matches;
    }
  }
  return matches;
}

/** Scans the other months too, because the date may have been edited since `key` was taken. */
export function findRecord(recordsByMonth: RecordsByMonth, key: RecordKey): GoalRecord | undefined {
  const hasId = ({ id }: GoalRecord): boolean => id === key.id;
  return (
    recordsByMonth[getMonth(key.date)]?.find(hasId) ?? filterRecords(recordsByMonth, hasId, 1)[0]
  );
}

/** Returns the records of `goalIds` within `range`, oldest first. */
export function listPeriodRecords(
  recordsByMonth: RecordsByMonth,
  goalIds: ReadonlySet<string>,
  range: DayRange,
): GoalRecord[] {
  const { from, to } = range;
  const monthlyMatches = listMonthsInRange(recordsByMonth, range).map((month) =>
    (recordsByMonth[month] ?? []).filter(
      ({ goalId, date }) => date >= from && date <= to && goalIds.has(goalId),
    ),
  );
  return concatenateArrays(monthlyMatches);
}
