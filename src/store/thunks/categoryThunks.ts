import type { CategoryInput } from '../../domain/categories/categoryForm';
import { OTHER_CATEGORY_ID } from '../../domain/categories/categoryRules';
import { resolveIdentity } from '../../domain/collections';
import { commitChange } from '../commit';
import { categoryDeleted } from '../events';
import { categorySaved } from '../slices/categoriesSlice';
import type { AppThunk } from '../types';

/** Adds a category, or replaces the one with `categoryId`. */
export function saveCategory(input: CategoryInput, categoryId?: string): AppThunk {
  return commitChange(({ categories }, { createId }) => [
    categorySaved({
      ...input,
      name: input.name.trim(),
      ...resolveIdentity(categories, categoryId, createId),
    }),
  ]);
}

export function deleteCategory(categoryId: string): AppThunk {
  return commitChange(() => {
    if (categoryId === OTHER_CATEGORY_ID)
      throw new RangeError(`Category ${categoryId} cannot be deleted`);
    return [categoryDeleted({ categoryId })];
  });
}
