import { getMonth } from '../days';
import { getDefaultCategoryId } from '../categories/categoryRules';
import type { GoalRecord, RecordsByMonth } from '../types';
import { applyRecordChanges } from './recordChanges';
import { filterRecords, findRecord, type RecordKey } from './recordQueries';

/** Returns both records of a move, or `record` alone when it is not part of one. */
export function listLinkedRecords(
  recordsByMonth: RecordsByMonth,
  record: GoalRecord,
): GoalRecord[] {
  if (record.moveId === null) return [record];
  return (recordsByMonth[getMonth(record.date)] ?? []).filter(
    ({ moveId }) => moveId === record.moveId,
  );
}

/** Returns the move that the record `key` is part of. */
export function findMove(
  recordsByMonth: RecordsByMonth,
  key: RecordKey,
): { source: GoalRecord; destination: GoalRecord } | undefined {
  const record = findRecord(recordsByMonth, key);
  const linkedRecords = record ? listLinkedRecords(recordsByMonth, record) : [];
  const source = linkedRecords.find(({ type }) => type === 'expense');
  const destination = linkedRecords.find(({ type }) => type === 'saving');
  return source && destination && { source, destination };
}

export function unlinkMoveRecord(record: GoalRecord): GoalRecord {
  return {
    ...record,
    kind: 'regular',
    moveId: null,
    categoryId: getDefaultCategoryId(record.type),
  };
}

/** Converts both records of every move that involves `goalId` to regular records. */
export function unlinkGoalMoves(recordsByMonth: RecordsByMonth, goalId: string): RecordsByMonth {
  const moveRecords = filterRecords(recordsByMonth, ({ moveId }) => moveId !== null);
  const moveIds = new Set(
    moveRecords.filter((record) => record.goalId === goalId).map(({ moveId }) => moveId),
  );
  const removed = moveRecords.filter(({ moveId }) => moveIds.has(moveId));
  return applyRecordChanges(recordsByMonth, { removed, added: removed.map(unlinkMoveRecord) });
}
