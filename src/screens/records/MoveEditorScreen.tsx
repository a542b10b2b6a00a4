import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SelectField } from '../../components/common/SelectField';
import { toGoalOption } from '../../components/goals/goalOptions';
import { EntryAmountField } from '../../components/records/EntryAmountField';
import { MemoField } from '../../components/records/MemoField';
import { RecordDateField } from '../../components/records/RecordDateField';
import { listSelectableGoals } from '../../domain/goals/goal';
import { requireAmount } from '../../domain/money/parseAmount';
import { createMoveFormSchema, type MoveFormValues } from '../../domain/records/adjustmentForms';
import { findMove } from '../../domain/records/moveLinks';
import { toEntryFormValues } from '../../domain/records/recordForm';
import { normalizeMemo } from '../../domain/text';
import { useAppSelector, useInitialSelection } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { selectGoals, selectRecords, selectToday } from '../../store/selectors/baseSelectors';
import { selectBalances } from '../../store/selectors/goalSelectors';
import { saveMove } from '../../store/thunks/adjustmentThunks';
import { deleteRecord } from '../../store/thunks/recordThunks';
import type { GoalRouteProps } from '../withGoal';

export function MoveEditorScreen({ goal, route }: GoalRouteProps<'MoveEditor'>): ReactElement {
  const { t } = useTranslation();
  const { decimalMark, formatMoney } = useFormat();
  const { currency } = goal;
  const { recordKey } = route.params;
  const today = useAppSelector(selectToday);
  const balances = useInitialSelection(selectBalances);
  const move = useInitialSelection(
    (state) => recordKey && findMove(selectRecords(state), recordKey),
  );
  const goals = listSelectableGoals(
    useAppSelector(selectGoals),
    move ? [move.source.goalId, move.destination.goalId] : [goal.id],
    currency,
  );
  const otherGoal = goals.find(({ id }) => id !== goal.id);

  const editor = useEditor<MoveFormValues>(createMoveFormSchema(goals, decimalMark, today), {
    goalId: move?.source.goalId ?? goal.id,
    destinationGoalId: move?.destination.goalId ?? otherGoal?.id ?? goal.id,
    amount: toEntryFormValues(move?.source, { currency, decimalMark }).amount,
    date: move?.source.date ?? today,
    memo: move?.source.memo ?? '',
  });
  const { control } = editor.form;

  if (!otherGoal) {
    return (
      <Screen title={t('moves.title')}>
        <ScrollContent>
          <EmptyState
            emoji="🔀"
            title={t('moves.noGoalTitle', { currency })}
            message={t('moves.noGoalMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const goalOptions = goals.map((option) => ({
    ...toGoalOption(option),
    label: t('moves.goalWithBalance', {
      name: option.name,
      balance: formatMoney(balances.get(option.id) ?? 0, currency),
    }),
  }));

  function submitMove({ amount, memo, ...fields }: MoveFormValues): Promise<void> {
    const amountMinor = requireAmount(amount, { currency, decimalMark });
    return editor.commitAndClose(
      saveMove({ ...fields, amountMinor, memo: normalizeMemo(memo) }, recordKey),
    );
  }

  return (
    <FormScreen
      title={t('moves.title')}
      editor={editor}
      onSave={submitMove}
      deletion={
        recordKey && {
          title: t('moves.deleteTitle'),
          message: t('moves.deleteMessage'),
          confirmLabel: t('moves.delete'),
          onConfirm: () => editor.commitAndClose(deleteRecord(recordKey)),
        }
      }
    >
      <EntryAmountField currency={currency} variant="display" autoFocus={!move} />
      <FormField control={control} name="goalId">
        {(field) => <SelectField {...field} label={t('moves.from')} options={goalOptions} />}
      </FormField>
      <FormField control={control} name="destinationGoalId">
        {(field) => <SelectField {...field} label={t('moves.to')} options={goalOptions} />}
      </FormField>
      <RecordDateField />
      <MemoField />
    </FormScreen>
  );
}
