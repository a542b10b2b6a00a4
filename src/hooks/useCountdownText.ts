import { useTranslation } from 'react-i18next';

import { formatCountdown } from '../domain/goals/formatCountdown';
import type { GoalSummary } from '../domain/goals/goalSummary';
import type { Goal } from '../domain/types';
import { useFormat } from './useFormat';

export function useCountdownText(goal: Goal, summary: GoalSummary): string {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return goal.reachedDate
    ? t('goals.reachedOn', { date: formatDay(goal.reachedDate) })
    : formatCountdown(t, summary);
}
