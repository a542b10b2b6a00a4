import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WEEK_INTERVALS } from '../../constants/limits';
import { FREQUENCIES } from '../../domain/recurrence/rule';
import type { RuleFormValues } from '../../domain/recurrence/ruleForm';
import { AppText } from '../common/AppText';
import { DateField } from '../common/DateField';
import { FormField } from '../common/FormField';
import { Column } from '../common/Layout';
import { PillField } from '../common/PillField';
import { TextField } from '../common/TextField';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<RuleFormValues>();
  const frequency = useWatch({ control, name: 'frequency' });
  const frequencyOptions = FREQUENCIES.map((value) => ({
    value,
    label: t(`rules.frequencies.${value}`),
  }));
  const intervalOptions = WEEK_INTERVALS.map((count) => ({
    value: count,
    label: t('rules.weekCount', { count }),
  }));

  return (
    <>
      <FormField control={control} name="frequency">
        {(field) => (
          <PillField {...field} label={t('rules.frequency')} options={frequencyOptions} />
        )}
      </FormField>
      {frequency === 'monthly' ? (
        <Column gap="xs">
          <FormField control={control} name="dayOfMonth">
            {(field) => <TextField {...field} label={t('rules.dayOfMonth')} inputMode="numeric" />}
          </FormField>
          <AppText variant="small" tone="muted">
            {t('rules.dayOfMonthHint')}
          </AppText>
        </Column>
      ) : (
        <>
          <FormField control={control} name="weekdays">
            {(field) => <WeekdaysField {...field} />}
          </FormField>
          <FormField control={control} name="everyWeeks">
            {(field) => (
              <PillField {...field} label={t('rules.interval')} options={intervalOptions} />
            )}
          </FormField>
        </>
      )}
      <FormField control={control} name="startDate">
        {(field) => <DateField {...field} label={t('goalEditor.startDate')} />}
      </FormField>
      <FormField control={control} name="endDate">
        {(field) => (
          <DateField {...field} label={t('rules.endDate')} onClear={() => field.onChange(null)} />
        )}
      </FormField>
    </>
  );
}
