import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { filterCategoryId } from '../../domain/categories/categoryRules';
import { RECORD_TYPES } from '../../domain/records/record';
import type { EntryFormValues } from '../../domain/records/recordForm';
import type { RecordType } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCategories } from '../../store/selectors/baseSelectors';
import { TilePicker } from '../common/TilePicker';

const TYPE_ICONS = { saving: 'add-circle', expense: 'remove-circle' } as const;

/** Edits `type` in the enclosing form, and clears a category of the other kind. */
export function TypeField(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<EntryFormValues>();
  const { field } = useController({ control, name: 'type' });
  const categories = useAppSelector(selectCategories);

  function changeType(type: RecordType): void {
    setValue('categoryId', filterCategoryId(categories, getValues('categoryId'), type), {
      shouldDirty: true,
    });
    field.onChange(type);
  }

  return (
    <TilePicker
      label={t('records.type')}
      options={RECORD_TYPES.map((type) => ({
        value: type,
        label: t(`records.types.${type}`),
        icon: TYPE_ICONS[type],
        tone: type,
      }))}
      selectedValues={[field.value]}
      onPress={changeType}
      columnCount={2}
    />
  );
}
