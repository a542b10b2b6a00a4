import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/common/AmountField';
import { AppText } from '../../components/common/AppText';
import { FactList } from '../../components/common/FactList';
import { FormField } from '../../components/common/FormField';
import { FormScreen } from '../../components/common/FormScreen';
import { requireAmount } from '../../domain/money/parseAmount';
import { createCorrectionFormSchema } from '../../domain/records/adjustmentForms';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { selectBalanceToday } from '../../store/selectors/goalSelectors';
import { correctBalance } from '../../store/thunks/adjustmentThunks';
import type { GoalRouteProps } from '../withGoal';

export function CorrectBalanceScreen({ goal }: GoalRouteProps<'CorrectBalance'>): ReactElement {
  const { t } = useTranslation();
  const { decimalMark, formatMoney } = useFormat();
  const balance = useAppSelector((state) => selectBalanceToday(state, goal));
  const amountFormat = { currency: goal.currency, decimalMark };
  const editor = useEditor(createCorrectionFormSchema(amountFormat, balance), { balance: '' });

  return (
    <FormScreen
      title={t('corrections.title')}
      editor={editor}
      onSave={(values) =>
        editor.commitAndClose(correctBalance(goal.id, requireAmount(values.balance, amountFormat)))
      }
    >
      <FactList
        facts={[{ label: t('corrections.current'), value: formatMoney(balance, goal.currency) }]}
      />
      <FormField control={editor.form.control} name="balance">
        {(field) => (
          <AmountField
            {...field}
            label={t('corrections.actual')}
            currency={goal.currency}
            variant="display"
            autoFocus
          />
        )}
      </FormField>
      <AppText variant="caption" tone="muted">
        {t('corrections.hint')}
      </AppText>
    </FormScreen>
  );
}
