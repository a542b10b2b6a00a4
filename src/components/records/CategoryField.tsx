import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listCategoriesForType } from '../../domain/categories/categoryRules';
import type { EntryFormValues } from '../../domain/records/recordForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCategories } from '../../store/selectors/baseSelectors';
import { FieldFrame } from '../common/FieldFrame';
import { TilePicker } from '../common/TilePicker';

/** Edits `categoryId` in the enclosing form. Pressing the selected tile clears it. */
export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<EntryFormValues>();
  const { field } = useController({ control, name: 'categoryId' });
  const type = useWatch({ control, name: 'type' });
  const categories = listCategoriesForType(useAppSelector(selectCategories), type);
  const label = t(type === 'saving' ? 'records.optionalCategory' : 'records.category');

  return (
    <FieldFrame label={label}>
      <TilePicker
        label={label}
        options={categories.map(({ id, name, icon }) => ({ value: id, label: name, emoji: icon }))}
        selectedValues={[field.value]}
        onPress={(categoryId) => field.onChange(categoryId === field.value ? null : categoryId)}
        columnCount={3}
      />
    </FieldFrame>
  );
}
