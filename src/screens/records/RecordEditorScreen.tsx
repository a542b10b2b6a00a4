import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Deferred } from '../../components/common/Deferred';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { SelectField } from '../../components/common/SelectField';
import { toGoalOption } from '../../components/goals/goalOptions';
import { CategoryField } from '../../components/records/CategoryField';
import { EntryAmountField } from '../../components/records/EntryAmountField';
import { MemoField } from '../../components/records/MemoField';
import { RecordDateField } from '../../components/records/RecordDateField';
import { TypeField } from '../../components/records/TypeField';
import { requireById } from '../../domain/collections';
import { listSelectableGoals } from '../../domain/goals/goal';
import { requireAmount } from '../../domain/money/parseAmount';
import {
  createRecordFormSchema,
  toEntryFormValues,
  type RecordFormValues,
} from '../../domain/records/recordForm';
import { findRecord } from '../../domain/records/recordQueries';
import { normalizeMemo } from '../../domain/text';
import { useAppSelector, useInitialSelection } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { selectGoals, selectRecords, selectToday } from '../../store/selectors/baseSelectors';
import { addRecord, deleteRecord, updateRecord } from '../../store/thunks/recordThunks';
import type { GoalRouteProps } from '../withGoal';

export function RecordEditorScreen({ goal, route }: GoalRouteProps<'RecordEditor'>): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const today = useAppSelector(selectToday);
  const goals = useAppSelector(selectGoals);
  const { recordKey, type = 'saving', date = today } = route.params;
  const record = useInitialSelection(
    (state) => recordKey && findRecord(selectRecords(state), recordKey),
  );

  const editor = useEditor<RecordFormValues>(createRecordFormSchema(goals, decimalMark, today), {
    ...toEntryFormValues(record ?? { type }, { currency: goal.currency, decimalMark }),
    goalId: goal.id,
    date: record?.date ?? date,
    memo: record?.memo ?? '',
  });
  const { control } = editor.form;
  const { currency } = requireById(goals, useWatch({ control, name: 'goalId' }));
  const goalOptions = listSelectableGoals(goals, [goal.id], record && goal.currency).map(
    toGoalOption,
  );

  function saveRecord({ amount, ...fields }: RecordFormValues): Promise<void> {
    const input = {
      ...fields,
      memo: normalizeMemo(fields.memo),
      amountMinor: requireAmount(amount, { currency, decimalMark }),
    };
    return record
      ? editor.commitAndClose(updateRecord(record, input))
      : editor.commitAndClose(addRecord(input));
  }

  return (
    <FormScreen
      title={t(record ? 'records.editTitle' : 'records.newTitle')}
      editor={editor}
      onSave={saveRecord}
      deletion={
        record && {
          title: t('records.deleteTitle'),
          message: t('records.deleteMessage'),
          confirmLabel: t('records.delete'),
          onConfirm: () => editor.commitAndClose(deleteRecord(record)),
        }
      }
    >
      <TypeField />
      <EntryAmountField currency={currency} variant="display" autoFocus={!record} />
      <RecordDateField />
      <Deferred>
        {goalOptions.length > 1 && (
          <FormField control={control} name="goalId">
            {(field) => <SelectField {...field} label={t('records.goal')} options={goalOptions} />}
          </FormField>
        )}
        {record?.kind !== 'correction' && <CategoryField />}
        <MemoField />
      </Deferred>
    </FormScreen>
  );
}
