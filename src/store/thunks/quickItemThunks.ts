import { resolveCategoryId } from '../../domain/categories/categoryRules';
import { requireById, resolveIdentity } from '../../domain/collections';
import { toLocalDay } from '../../domain/days';
import type { RecordKey } from '../../domain/records/recordQueries';
import type { QuickItem } from '../../domain/types';
import { commitChange } from '../commit';
import { quickItemDeleted, quickItemSaved, quickItemsReordered } from '../slices/quickItemsSlice';
import type { AppThunk } from '../types';
import { addRecord } from './recordThunks';

/** Adds a quick item, or replaces the one with `quickItemId`. */
export function saveQuickItem(
  input: Omit<QuickItem, 'id' | 'sortOrder'>,
  quickItemId?: string,
): AppThunk {
  return commitChange(({ goals, categories, quickItems }, { createId }) => {
    requireById(goals, input.goalId);
    const identity = resolveIdentity(quickItems, quickItemId, createId);
    return [
      quickItemSaved({ ...input, ...identity, categoryId: resolveCategoryId(categories, input) }),
    ];
  });
}

export function deleteQuickItem(quickItemId: string): AppThunk {
  return commitChange(() => [quickItemDeleted({ quickItemId })]);
}

export function reorderQuickItems(orderedIds: string[]): AppThunk {
  return commitChange(() => [quickItemsReordered(orderedIds)]);
}

export function postQuickItem({
  goalId,
  type,
  amountMinor,
  categoryId,
  label,
}: QuickItem): AppThunk<Promise<RecordKey>> {
  return (dispatch, _getState, { services }) => {
    const date = toLocalDay(services.getCurrentTime());
    return dispatch(addRecord({ goalId, type, amountMinor, categoryId, date, memo: label }));
  };
}
