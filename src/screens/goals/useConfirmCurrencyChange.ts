import { useTranslation } from 'react-i18next';

import type { CurrencyChange } from '../../domain/goals/currencyChange';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormat } from '../../hooks/useFormat';

type ConfirmCurrencyChange = (
  change: CurrencyChange,
  fromCurrency: string,
  toCurrency: string,
) => Promise<boolean | undefined>;

export function useConfirmCurrencyChange(): ConfirmCurrencyChange {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { requestConfirmation } = useDialogs();

  return ({ balanceBefore, balanceAfter, roundedCount }, fromCurrency, toCurrency) => {
    const warning = t('goalEditor.currencyMessage', {
      before: formatMoney(balanceBefore, fromCurrency),
      after: formatMoney(balanceAfter, toCurrency),
    });
    return requestConfirmation({
      title: t('goalEditor.currencyTitle', { currency: toCurrency }),
      message:
        roundedCount > 0
          ? `${warning} ${t('goalEditor.currencyRounding', { count: roundedCount })}`
          : warning,
      confirmLabel: t('goalEditor.currencyConfirm'),
    });
  };
}
