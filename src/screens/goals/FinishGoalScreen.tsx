import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { SwitchRow } from '../../components/common/ListRow';
import { CategoryField } from '../../components/records/CategoryField';
import { EntryAmountField } from '../../components/records/EntryAmountField';
import { MemoField } from '../../components/records/MemoField';
import { requireAmount } from '../../domain/money/parseAmount';
import {
  createFinishFormSchema,
  type FinishFormValues,
} from '../../domain/records/adjustmentForms';
import { toEntryFormValues } from '../../domain/records/recordForm';
import { normalizeMemo } from '../../domain/text';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { finishGoal } from '../../store/thunks/goalThunks';
import type { GoalRouteProps } from '../withGoal';

export function FinishGoalScreen({ goal }: GoalRouteProps<'FinishGoal'>): ReactElement {
  const { t } = useTranslation();
  const amountFormat = { currency: goal.currency, decimalMark: useFormat().decimalMark };
  const editor = useEditor<FinishFormValues>(createFinishFormSchema(amountFormat), {
    ...toEntryFormValues({ type: 'expense', amountMinor: goal.targetMinor }, amountFormat),
    recordsPurchase: false,
    memo: goal.name,
  });
  const { control } = editor.form;
  const showsPurchase = useWatch({ control, name: 'recordsPurchase' });

  function submitFinish({
    recordsPurchase,
    amount,
    categoryId,
    memo,
  }: FinishFormValues): Promise<void> {
    const purchase = recordsPurchase
      ? { amountMinor: requireAmount(amount, amountFormat), categoryId, memo: normalizeMemo(memo) }
      : null;
    return editor.commitAndClose(finishGoal(goal.id, purchase));
  }

  return (
    <FormScreen
      title={t('finishing.title')}
      editor={editor}
      saveLabel={t('finishing.title')}
      onSave={submitFinish}
    >
      <AppText tone="muted">{`${t('finishing.offerMessage')} ${t('finishing.rulesStop')}`}</AppText>
      <FormField control={control} name="recordsPurchase">
        {({ value, onChange }) => (
          <SwitchRow
            icon="bag-check-outline"
            title={t('finishing.recordPurchase')}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      {showsPurchase && (
        <>
          <EntryAmountField currency={goal.currency} variant="display" />
          <CategoryField />
          <MemoField />
        </>
      )}
    </FormScreen>
  );
}
