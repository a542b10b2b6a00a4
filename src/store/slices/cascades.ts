import { OTHER_CATEGORY_ID } from '../../domain/categories/categoryRules';
import type { categoryDeleted, goalDeleted } from '../events';

export function removeGoalItems<Item extends { goalId: string }>(
  items: Item[],
  { payload }: ReturnType<typeof goalDeleted>,
): Item[] {
  return items.filter(({ goalId }) => goalId !== payload.goalId);
}

export function reassignCategory(
  items: { categoryId: string | null }[],
  { payload }: ReturnType<typeof categoryDeleted>,
): void {
  for (const item of items) {
    if (item.categoryId === payload.categoryId) item.categoryId = OTHER_CATEGORY_ID;
  }
}
