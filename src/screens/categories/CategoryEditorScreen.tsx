import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmojiField } from '../../components/common/EmojiField';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { PillField } from '../../components/common/PillField';
import { SwatchField } from '../../components/common/SwatchField';
import { TextField } from '../../components/common/TextField';
import { CATEGORY_COLORS } from '../../constants/colors';
import { CATEGORY_ICONS } from '../../constants/emoji';
import {
  createCategoryFormSchema,
  createCategoryInput,
  type CategoryInput,
} from '../../domain/categories/categoryForm';
import { OTHER_CATEGORY_ID } from '../../domain/categories/categoryRules';
import { requireById } from '../../domain/collections';
import { RECORD_TYPES } from '../../domain/records/record';
import { useInitialSelection } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { selectCategories } from '../../store/selectors/baseSelectors';
import { deleteCategory, saveCategory } from '../../store/thunks/categoryThunks';
import type { RouteProps } from '../routes';

const COLOR_NAMES = Object.keys(CATEGORY_COLORS) as (keyof typeof CATEGORY_COLORS)[];

export function CategoryEditorScreen({ route }: RouteProps<'CategoryEditor'>): ReactElement {
  const { t } = useTranslation();
  const { categoryId } = route.params;
  const categories = useInitialSelection(selectCategories);
  const category = categories.find(({ id }) => id === categoryId);
  const deletableCategory = categoryId === OTHER_CATEGORY_ID ? undefined : category;
  const editor = useEditor<CategoryInput>(
    createCategoryFormSchema(categories, categoryId),
    category ?? createCategoryInput(categories),
  );
  const { control } = editor.form;
  const kindOptions = RECORD_TYPES.map((value) => ({
    value,
    label: t(`categories.kinds.${value}`),
  }));
  const swatches = COLOR_NAMES.map((name) => ({
    value: CATEGORY_COLORS[name],
    color: CATEGORY_COLORS[name],
    label: t(`colors.${name}`),
  }));

  return (
    <FormScreen
      title={t(category ? 'categories.editTitle' : 'categories.add')}
      editor={editor}
      onSave={(values) => editor.commitAndClose(saveCategory(values, categoryId))}
      deletion={
        deletableCategory && {
          title: t('categories.deleteTitle', { name: deletableCategory.name }),
          message: t('categories.deleteMessage', {
            other: requireById(categories, OTHER_CATEGORY_ID).name,
          }),
          confirmLabel: t('categories.delete'),
          onConfirm: () => editor.commitAndClose(deleteCategory(deletableCategory.id)),
        }
      }
    >
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t('common.name')} autoFocus={!category} />}
      </FormField>
      {!category && (
        <FormField control={control} name="kind">
          {(field) => <PillField {...field} label={t('categories.kind')} options={kindOptions} />}
        </FormField>
      )}
      <FormField control={control} name="icon">
        {(field) => <EmojiField {...field} emojis={CATEGORY_ICONS} />}
      </FormField>
      <FormField control={control} name="colorHex">
        {(field) => <SwatchField {...field} label={t('common.color')} swatches={swatches} />}
      </FormField>
    </FormScreen>
  );
}
