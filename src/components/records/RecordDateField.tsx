import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../domain/days';
import type { Day } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import { DateField } from '../common/DateField';
import { useFieldBinding } from '../common/FormField';
import { Column } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';

/** Edits `date` in the enclosing form. */
export function RecordDateField(): ReactElement {
  const binding = useFieldBinding<{ date: Day }, 'date'>('date');
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  return (
    <Column gap="sm">
      <DateField {...binding} label={t('records.date')} />
      <PillGroup
        {...binding}
        label={t('records.date')}
        options={[
          { value: today, label: t('common.today') },
          { value: addDays(today, -1), label: t('common.yesterday') },
        ]}
      />
    </Column>
  );
}
