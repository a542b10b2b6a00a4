import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/common/AmountField';
import { CurrencyField } from '../../components/common/CurrencyField';
import { DateField } from '../../components/common/DateField';
import { EmojiField } from '../../components/common/EmojiField';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { TextField } from '../../components/common/TextField';
import { ThemeColorField } from '../../components/common/ThemeColorField';
import { GOAL_ICONS } from '../../constants/emoji';
import { changeGoalCurrency } from '../../domain/goals/currencyChange';
import {
  createGoalFormSchema,
  createGoalFormValues,
  parseGoalChanges,
  parseNewGoal,
  parseOpeningAmount,
  toGoalFormValues,
  type GoalFormValues,
} from '../../domain/goals/goalForm';
import type { Goal } from '../../domain/types';
import { useAppStore, useInitialSelection } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { selectData, selectGoal, selectToday } from '../../store/selectors/baseSelectors';
import { addGoal, deleteGoal, updateGoal } from '../../store/thunks/goalThunks';
import type { RouteProps } from '../routes';
import { useConfirmCurrencyChange } from './useConfirmCurrencyChange';

export function GoalEditorScreen({ navigation, route }: RouteProps<'GoalEditor'>): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const store = useAppStore();
  const confirmCurrencyChange = useConfirmCurrencyChange();
  const goal = useInitialSelection((state) => selectGoal(state, route.params.goalId));
  const defaultValues = useInitialSelection((state) =>
    goal
      ? toGoalFormValues(goal, decimalMark)
      : { ...createGoalFormValues(selectData(state), selectToday(state)), ...route.params.prefill },
  );
  const editor = useEditor(createGoalFormSchema(decimalMark, goal), defaultValues);
  const { control, setError } = editor.form;
  const currency = useWatch({ control, name: 'currency' });

  function saveNewGoal(values: GoalFormValues): Promise<void> {
    return editor.commitAndClose(
      addGoal(parseNewGoal(values, decimalMark), parseOpeningAmount(values, decimalMark)),
      (goalId) => navigation.replace('GoalDetail', { goalId }),
    );
  }

  async function saveExistingGoal(existingGoal: Goal, values: GoalFormValues): Promise<void> {
    const changes = parseGoalChanges(values, decimalMark, existingGoal);
    if (changes.currency !== existingGoal.currency) {
      const change = changeGoalCurrency(selectData(store.getState()), existingGoal, changes);
      if (change.errorCode) return setError('currency', { message: change.errorCode });
      if (!(await confirmCurrencyChange(change, existingGoal.currency, changes.currency))) return;
    }
    await editor.commitAndClose(updateGoal(existingGoal.id, changes));
  }

  return (
    <FormScreen
      title={t(goal ? 'goalEditor.editTitle' : 'goals.add')}
      editor={editor}
      onSave={(values) => (goal ? saveExistingGoal(goal, values) : saveNewGoal(values))}
      deletion={
        goal && {
          title: t('goalEditor.deleteTitle', { name: goal.name }),
          message: t('goalEditor.deleteMessage'),
          confirmLabel: t('goalEditor.delete'),
          onConfirm: () => editor.commitAndClose(deleteGoal(goal.id), () => navigation.popToTop()),
        }
      }
    >
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('common.name')}
            placeholder={t('goalEditor.namePlaceholder')}
            autoFocus={defaultValues.name === ''}
          />
        )}
      </FormField>
      <FormField control={control} name="target">
        {(field) => (
          <AmountField
            {...field}
            label={t('goalEditor.target')}
            currency={currency}
            autoFocus={route.params.prefill !== undefined}
          />
        )}
      </FormField>
      {!goal && (
        <FormField control={control} name="alreadySaved">
          {(field) => (
            <AmountField {...field} label={t('goalEditor.alreadySaved')} currency={currency} />
          )}
        </FormField>
      )}
      <FormField control={control} name="currency">
        {(field) => <CurrencyField {...field} label={t('goalEditor.currency')} />}
      </FormField>
      <FormField control={control} name="startDate">
        {(field) => <DateField {...field} label={t('goalEditor.startDate')} />}
      </FormField>
      <FormField control={control} name="goalDate">
        {(field) => (
          <DateField
            {...field}
            label={t('goalEditor.goalDate')}
            onClear={() => field.onChange(null)}
          />
        )}
      </FormField>
      <FormField control={control} name="icon">
        {(field) => <EmojiField {...field} emojis={GOAL_ICONS} />}
      </FormField>
      <FormField control={control} name="colorIndex">
        {(field) => <ThemeColorField {...field} label={t('common.color')} />}
      </FormField>
    </FormScreen>
  );
}
