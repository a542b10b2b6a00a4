import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '../../domain/goals/formatCountdown';
import type { Goal } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCountdownText } from '../../hooks/useCountdownText';
import { useFormat } from '../../hooks/useFormat';
import { selectGoalSummary } from '../../store/selectors/goalSelectors';
import { Card } from '../common/Card';
import { FactList, type Fact } from '../common/FactList';

interface GoalMetricsProps {
  goal: Goal;
}

export function GoalMetrics({ goal }: GoalMetricsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatNumber, formatPercent } = useFormat();
  const summary = useAppSelector((state) => selectGoalSummary(state, goal));
  const countdown = useCountdownText(goal, summary);
  const { status, daysLeft, requiredPerDay } = summary;
  const noValue = t('common.noValue');

  const daysLeftFact: Omit<Fact, 'label'> =
    status === 'active'
      ? { value: daysLeft === null ? noValue : formatNumber(daysLeft) }
      : { value: countdown, tone: STATUS_TONES[status] };

  return (
    <Card title={t('goalDetail.figures')}>
      <FactList
        facts={[
          { label: t('goals.remaining'), value: formatMoney(summary.remaining, goal.currency) },
          { label: t('goalDetail.progress'), value: formatPercent(summary.progressPercent) },
          { label: t('goalDetail.daysLeft'), ...daysLeftFact },
          {
            label: t('goalDetail.goalDate'),
            value: goal.goalDate ? formatDay(goal.goalDate) : noValue,
          },
          {
            label: t('goalDetail.averagePerDay'),
            value: formatMoney(summary.averagePerDay, goal.currency),
          },
          {
            label: t('goalDetail.requiredPerDay'),
            value: requiredPerDay === null ? noValue : formatMoney(requiredPerDay, goal.currency),
          },
        ]}
      />
    </Card>
  );
}
