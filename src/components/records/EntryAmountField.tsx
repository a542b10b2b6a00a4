import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField, type AmountFieldProps } from '../common/AmountField';
import { useFieldBinding } from '../common/FormField';

type EntryAmountFieldProps = Pick<AmountFieldProps, 'currency' | 'variant' | 'autoFocus'>;

/** Edits `amount` in the enclosing form. */
export function EntryAmountField(props: EntryAmountFieldProps): ReactElement {
  const binding = useFieldBinding<{ amount: string }, 'amount'>('amount');
  const { t } = useTranslation();
  return <AmountField {...binding} {...props} label={t('records.amount')} />;
}
