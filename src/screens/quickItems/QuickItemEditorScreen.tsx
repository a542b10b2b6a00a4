import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { TextField } from '../../components/common/TextField';
import { CategoryField } from '../../components/records/CategoryField';
import { EntryAmountField } from '../../components/records/EntryAmountField';
import { TypeField } from '../../components/records/TypeField';
import { requireAmount } from '../../domain/money/parseAmount';
import {
  createQuickItemFormSchema,
  toEntryFormValues,
  type QuickItemFormValues,
} from '../../domain/records/recordForm';
import { useInitialSelection } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { selectGoalQuickItems } from '../../store/selectors/recordSelectors';
import { deleteQuickItem, saveQuickItem } from '../../store/thunks/quickItemThunks';
import type { GoalRouteProps } from '../withGoal';

export function QuickItemEditorScreen({
  goal,
  route,
}: GoalRouteProps<'QuickItemEditor'>): ReactElement {
  const { t } = useTranslation();
  const amountFormat = { currency: goal.currency, decimalMark: useFormat().decimalMark };
  const item = useInitialSelection((state) =>
    selectGoalQuickItems(state, goal.id).find(({ id }) => id === route.params.quickItemId),
  );
  const editor = useEditor<QuickItemFormValues>(createQuickItemFormSchema(amountFormat), {
    ...toEntryFormValues(item, amountFormat),
    label: item?.label ?? '',
  });
  const { control } = editor.form;

  function saveItem({ amount, label, ...fields }: QuickItemFormValues): Promise<void> {
    const amountMinor = requireAmount(amount, amountFormat);
    return editor.commitAndClose(
      saveQuickItem({ ...fields, goalId: goal.id, label: label.trim(), amountMinor }, item?.id),
    );
  }

  return (
    <FormScreen
      title={t(item ? 'quickItems.editTitle' : 'quickItems.add')}
      editor={editor}
      onSave={saveItem}
      deletion={
        item && {
          title: t('quickItems.deleteTitle', { label: item.label }),
          message: t('quickItems.deleteMessage'),
          confirmLabel: t('quickItems.delete'),
          onConfirm: () => editor.commitAndClose(deleteQuickItem(item.id)),
        }
      }
    >
      <TypeField />
      <FormField control={control} name="label">
        {(field) => (
          <TextField
            {...field}
            label={t('quickItems.label')}
            placeholder={t('quickItems.labelPlaceholder')}
            autoFocus={!item}
          />
        )}
      </FormField>
      <EntryAmountField currency={goal.currency} />
      <CategoryField />
    </FormScreen>
  );
}
