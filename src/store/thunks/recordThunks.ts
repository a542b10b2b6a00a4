import { resolveCategoryId } from '../../domain/categories/categoryRules';
import { requireById } from '../../domain/collections';
import { listLinkedRecords } from '../../domain/records/moveLinks';
import { createRecord, editRecord } from '../../domain/records/record';
import { findRecord, type RecordKey } from '../../domain/records/recordQueries';
import { addSkippedDates } from '../../domain/recurrence/rule';
import type { GoalRecord } from '../../domain/types';
import { commitChange } from '../commit';
import { recordsChanged } from '../slices/recordsSlice';
import { ruleSaved } from '../slices/rulesSlice';
import type { AppThunk } from '../types';

export type RecordInput = Pick<
  GoalRecord,
  'goalId' | 'type' | 'amountMinor' | 'date' | 'categoryId' | 'memo'
>;

export function addRecord(input: RecordInput): AppThunk<Promise<RecordKey>> {
  return async (dispatch, _getState, { services }) => {
    const id = services.createId();
    await dispatch(
      commitChange((data, context) => {
        requireById(data.goals, input.goalId);
        const categoryId = resolveCategoryId(data.categories, input);
        const record = createRecord({ ...input, categoryId }, { ...context, createId: () => id });
        return [recordsChanged({ added: [record] })];
      }),
    );
    return { id, date: input.date };
  };
}

/** Rejects for a move, whose two records are edited together. */
export function updateRecord(key: RecordKey, input: RecordInput): AppThunk {
  return commitChange((data, { now }) => {
    requireById(data.goals, input.goalId);
    const record = findRecord(data.records, key);
    if (!record) throw new RangeError(`No record with id ${key.id}`);
    if (record.kind === 'move') throw new RangeError(`Record ${key.id} is part of a move`);

    const categoryId =
      record.kind === 'correction' ? null : resolveCategoryId(data.categories, input);
    return [
      recordsChanged({
        removed: [record],
        added: [editRecord(record, { ...input, categoryId }, now)],
      }),
    ];
  });
}

/** Deletes both records of a move. Does nothing when the record is already gone. */
export function deleteRecord(key: RecordKey): AppThunk {
  return commitChange(({ records, rules }) => {
    const record = findRecord(records, key);
    if (!record) return [];
    const removal = recordsChanged({ removed: listLinkedRecords(records, record) });
    const rule = rules.find(({ id }) => id === record.recurringRuleId);
    if (!rule || !record.occurrenceDate) return [removal];
    return [removal, ruleSaved(addSkippedDates(rule, [record.occurrenceDate]))];
  });
}
