import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../../domain/files/import/importPreview';
import type { ImportDestination } from '../../domain/files/import/types';
import type { Goal } from '../../domain/types';
import { checkName } from '../../domain/validation/checks';
import { CurrencyField } from '../common/CurrencyField';
import type { FieldBinding } from '../common/FormField';
import { SelectField } from '../common/SelectField';
import { TextField } from '../common/TextField';
import { toGoalOption } from '../goals/goalOptions';

interface ImportDestinationFieldsProps extends FieldBinding<ImportDestination> {
  preview: ImportPreview;
  goals: Goal[];
}

export function ImportDestinationFields({
  preview,
  goals,
  value,
  onChange,
}: ImportDestinationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const needsCurrency =
    preview.questions.some(({ topic }) => topic === 'currency') ||
    (!preview.statesCurrency &&
      (value.defaultGoalId === null || preview.answers.mapping?.goal !== null));

  return (
    <>
      {preview.defaultGoal && (
        <SelectField
          label={t('importing.destination')}
          options={[
            ...goals.map(toGoalOption),
            { value: null, label: t('importing.newGoal'), emoji: '🌱' },
          ]}
          value={value.defaultGoalId}
          onChange={(defaultGoalId) => onChange({ ...value, defaultGoalId })}
        />
      )}
      {preview.defaultGoal && value.defaultGoalId === null && (
        <TextField
          label={t('importing.newGoalName')}
          value={value.newGoalName}
          errorCode={checkName(value.newGoalName) ?? undefined}
          onChange={(newGoalName) => onChange({ ...value, newGoalName })}
        />
      )}
      {needsCurrency && (
        <CurrencyField
          label={t('goalEditor.currency')}
          value={value.newGoalCurrency}
          onChange={(newGoalCurrency) => onChange({ ...value, newGoalCurrency })}
        />
      )}
    </>
  );
}
