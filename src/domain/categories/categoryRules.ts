import type { Category, RecordType } from '../types';

/** "Other" cannot be deleted and accepts both record types. */
export const OTHER_CATEGORY_ID = 'other';

export function acceptsRecordType(category: Category, type: RecordType): boolean {
  return category.kind === type || category.id === OTHER_CATEGORY_ID;
}

/** Returns the categories that accept `type`, with "Other" last. */
export function listCategoriesForType(
  categories: readonly Category[],
  type: RecordType,
): Category[] {
  return [
    ...categories.filter(({ id, kind }) => kind === type && id !== OTHER_CATEGORY_ID),
    ...categories.filter(({ id }) => id === OTHER_CATEGORY_ID),
  ];
}

/** Returns `categoryId` if it names a category that accepts `type`, otherwise null. */
export function filterCategoryId(
  categories: readonly Category[],
  categoryId: string | null,
  type: RecordType,
): string | null {
  const category = categories.find(({ id }) => id === categoryId);
  return category && acceptsRecordType(category, type) ? category.id : null;
}

export function getDefaultCategoryId(type: RecordType): string | null {
  return type === 'expense' ? OTHER_CATEGORY_ID : null;
}

/** Returns the id to store: the chosen category if it is usable, otherwise the default. */
export function resolveCategoryId(
  categories: readonly Category[],
  { categoryId, type }: { categoryId: string | null; type: RecordType },
): string | null {
  return filterCategoryId(categories, categoryId, type) ?? getDefaultCategoryId(type);
}
