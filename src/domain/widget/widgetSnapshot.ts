import type { GoalSummary } from '../goals/goalSummary';
import { formatMoney } from '../money/formatMoney';
import type { Day, Goal, Timestamp } from '../types';

export interface WidgetSnapshot {
  goalId: string;
  goalName: string;
  goalDate: Day | null;
  colorIndex: number;
  balanceText: string;
  targetText: string;
  /** From 0 to 1, rounded down to a whole percent. */
  progress: number;
  daysLeft: number | null;
  updatedAt: Timestamp;
}

export function createWidgetSnapshot(
  goal: Goal,
  summary: GoalSummary,
  locale: string,
  now: Timestamp,
): WidgetSnapshot {
  return {
    goalId: goal.id,
    goalName: goal.name,
    goalDate: goal.goalDate,
    colorIndex: goal.colorIndex,
    balanceText: formatMoney(summary.balance, goal.currency, locale),
    targetText: formatMoney(goal.targetMinor, goal.currency, locale),
    progress: summary.progressPercent / 100,
    daysLeft: summary.daysLeft,
    updatedAt: now,
  };
}
