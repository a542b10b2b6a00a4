import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportGoal } from '../../domain/files/import/types';
import type { ValidationCode } from '../../domain/validation/checks';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../common/AmountField';
import { Card } from '../common/Card';
import { FactList } from '../common/FactList';
import type { FieldBinding } from '../common/FormField';

/** The typed targets, by the index of the goal. */
export type TargetTexts = Record<number, string>;

interface NewGoalFieldsProps extends FieldBinding<TargetTexts> {
  goals: ImportGoal[];
  errorCodes: (ValidationCode | undefined)[];
}

export function NewGoalFields({
  goals,
  errorCodes,
  value,
  onChange,
}: NewGoalFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (goals.length === 0) return null;

  return (
    <Card title={t('importing.newGoals')}>
      {goals.map(({ name, currency, targetMinor }, index) =>
        targetMinor === null ? (
          <AmountField
            key={index}
            label={t('importing.targetOf', { name })}
            currency={currency}
            value={value[index] ?? ''}
            errorCode={errorCodes[index]}
            onChange={(text) => onChange({ ...value, [index]: text })}
          />
        ) : (
          <FactList
            key={index}
            isRuled={false}
            facts={[
              {
                label: t('importing.targetOf', { name }),
                value: formatMoney(targetMinor, currency),
              },
            ]}
          />
        ),
      )}
    </Card>
  );
}
