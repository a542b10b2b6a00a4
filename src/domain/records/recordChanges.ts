import { bisector } from 'd3-array';

import { groupBy } from '../collections';
import { getMonth } from '../days';
import type { GoalRecord, RecordsByMonth } from '../types';
import { compareRecords } from './record';

/** An edit lists the stored record in `removed` and its replacement in `added`. */
export interface RecordChanges {
  removed?: readonly GoalRecord[];
  added?: readonly GoalRecord[];
}

const findInsertionIndex = bisector(compareRecords).left;

/** Returns a sorted copy of one month's `records` without `removedIds` and with `added`. */
export function patchMonth(
  records: readonly GoalRecord[],
  removedIds: readonly string[],
  added: readonly GoalRecord[],
): GoalRecord[] {
  const removedIdSet = new Set(removedIds);
  const result =
    removedIds.length > 0 ? records.filter(({ id }) => !removedIdSet.has(id)) : records.slice();
  if (added.length > 1) return result.concat(added).sort(compareRecords);

  // The common case of one record avoids comparing the whole month.
  for (const record of added) result.splice(findInsertionIndex(result, record), 0, record);
  return result;
}

/** Untouched months keep their array identity, which memoization and storage rely on. */
export function applyRecordChanges(
  recordsByMonth: RecordsByMonth,
  { removed = [], added = [] }: RecordChanges,
): RecordsByMonth {
  if (removed.length === 0 && added.length === 0) return recordsByMonth;

  const removedByMonth = groupBy(removed, ({ date }) => getMonth(date));
  const addedByMonth = groupBy(added, ({ date }) => getMonth(date));
  const result = { ...recordsByMonth };
  for (const month of new Set([...removedByMonth.keys(), ...addedByMonth.keys()])) {
    const removedIds = (removedByMonth.get(month) ?? []).map(({ id }) => id);
    const records = patchMonth(result[month] ?? [], removedIds, addedByMonth.get(month) ?? []);
    if (records.length > 0) result[month] = records;
    else delete result[month];
  }
  return result;
}

export function groupRecordsByMonth(records: readonly GoalRecord[]): RecordsByMonth {
  return applyRecordChanges({}, { added: records });
}
