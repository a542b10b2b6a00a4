import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { OTHER_CATEGORY_ID } from '../../domain/categories/categoryRules';
import { unlinkGoalMoves } from '../../domain/records/moveLinks';
import { applyRecordChanges, type RecordChanges } from '../../domain/records/recordChanges';
import { filterRecords } from '../../domain/records/recordQueries';
import type { RecordsByMonth } from '../../domain/types';
import { categoryDeleted, goalDeleted } from '../events';

export const recordsChanged = createAction<RecordChanges>('records/recordsChanged');

/** A plain reducer, because Immer would deep-freeze the whole history on the first change. */
export function recordsReducer(
  records: RecordsByMonth = {},
  action: UnknownAction,
): RecordsByMonth {
  if (recordsChanged.match(action)) return applyRecordChanges(records, action.payload);

  if (goalDeleted.match(action)) {
    const unlinked = unlinkGoalMoves(records, action.payload.goalId);
    const removed = filterRecords(unlinked, ({ goalId }) => goalId === action.payload.goalId);
    return applyRecordChanges(unlinked, { removed });
  }

  if (categoryDeleted.match(action)) {
    const removed = filterRecords(
      records,
      ({ categoryId }) => categoryId === action.payload.categoryId,
    );
    const added = removed.map((record) => ({ ...record, categoryId: OTHER_CATEGORY_ID }));
    return applyRecordChanges(records, { removed, added });
  }

  return records;
}
