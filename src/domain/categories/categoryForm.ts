import { object, type AnyObjectSchema } from 'yup';

import { CATEGORY_COLORS } from '../../constants/colors';
import { CATEGORY_ICONS } from '../../constants/emoji';
import { groupBy } from '../collections';
import { normalizeName } from '../text';
import type { Category } from '../types';
import { checkName } from '../validation/checks';
import { createTextField } from '../validation/fields';
import { acceptsRecordType, OTHER_CATEGORY_ID } from './categoryRules';

export type CategoryInput = Omit<Category, 'id' | 'sortOrder'>;

/** Returns the defaults for a new category, with the least used colour. */
export function createCategoryInput(categories: readonly Category[]): CategoryInput {
  const categoriesByColor = groupBy(categories, ({ colorHex }) => colorHex);
  const countUses = (color: string): number => categoriesByColor.get(color)?.length ?? 0;
  const colorHex = Object.values(CATEGORY_COLORS).reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
  return { name: '', kind: 'expense', icon: CATEGORY_ICONS[0], colorHex };
}

/** `categoryId` is the category being edited, if any. */
export function createCategoryFormSchema(
  categories: readonly Category[],
  categoryId?: string,
): AnyObjectSchema {
  function isNameTaken(name: string, { kind }: CategoryInput): boolean {
    return categories.some(
      (category) =>
        category.id !== categoryId &&
        (acceptsRecordType(category, kind) || categoryId === OTHER_CATEGORY_ID) &&
        normalizeName(category.name) === normalizeName(name),
    );
  }

  return object({
    name: createTextField(
      (name, values: CategoryInput) =>
        checkName(name) ?? (isNameTaken(name, values) ? 'categoryNameTaken' : null),
    ),
  });
}
