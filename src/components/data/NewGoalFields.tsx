import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTargetKey } from '../../domain/files/import/resolveTarget';
import type { ImportGoal } from '../../domain/files/import/types';
import type { ValidationCode } from '../../domain/validation/checks';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../common/AmountField';
import { Card } from '../common/Card';
import { FactList } from '../common/FactList';
import type { FieldBinding } from '../common/FormField';

/** The typed targets, by `getTargetKey`. */
export type TargetTexts = Record<string, string>;

interface NewGoalFieldsProps extends FieldBinding<TargetTexts> {
  goals: ImportGoal[];
  defaultGoal: ImportGoal | null;
  errorCodes: (ValidationCode | undefined)[];
}

export function NewGoalFields({
  goals,
  defaultGoal,
  errorCodes,
  value,
  onChange,
}: NewGoalFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (goals.length === 0) return null;

  return (
    <Card title={t('importing.newGoals')}>
      {goals.map((goal, index) =>
        goal.targetMinor === null ? (
          <AmountField
            key={index}
            label={t('importing.targetOf', { name: goal.name })}
            currency={goal.currency}
            value={value[getTargetKey(goal, defaultGoal)] ?? ''}
            errorCode={errorCodes[index]}
            onChange={(text) => onChange({ ...value, [getTargetKey(goal, defaultGoal)]: text })}
          />
        ) : (
          <FactList
            key={index}
            isRuled={false}
            facts={[
              {
                label: t('importing.targetOf', { name: goal.name }),
                value: formatMoney(goal.targetMinor, goal.currency),
              },
            ]}
          />
        ),
      )}
    </Card>
  );
}
