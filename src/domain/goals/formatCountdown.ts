import type { TFunction } from 'i18next';

import type { GoalSummary } from './goalSummary';

export const STATUS_TONES = { active: 'muted', reached: 'saving', overdue: 'expense' } as const;

export function formatCountdown(
  t: TFunction,
  { status, daysLeft }: Pick<GoalSummary, 'status' | 'daysLeft'>,
): string {
  if (status !== 'active') return t(`goals.${status}`);
  return daysLeft === null ? t('goals.noGoalDate') : t('goals.daysLeft', { count: daysLeft });
}
