import { countDaysBetween } from '../days';
import { addTotals, divideTotal, multiplyTotal, subtractTotals, type Total } from '../money/total';
import type { TotalsByGoal } from '../records/balances';
import type { Day, Goal } from '../types';

export type GoalStatus = 'reached' | 'overdue' | 'active';

export interface GoalSummary {
  balance: Total;
  remaining: Total;
  /** An integer from 0 to 100, rounded down. */
  progressPercent: number;
  daysLeft: number | null;
  averagePerDay: Total;
  requiredPerDay: Total | null;
  status: GoalStatus;
}

export interface CurrencyTotal {
  currency: string;
  total: Total;
}

export function countDaysLeft(goalDate: Day | null, today: Day): number | null {
  return goalDate === null ? null : countDaysBetween(today, goalDate);
}

export function getGoalStatus(isReached: boolean, daysLeft: number | null): GoalStatus {
  if (isReached) return 'reached';
  return daysLeft !== null && daysLeft < 0 ? 'overdue' : 'active';
}

function computePercent(balance: Total, targetMinor: number): number {
  return Math.max(Number(divideTotal(multiplyTotal(balance, 100), targetMinor, 'down')), 0);
}

export function summarizeGoal(goal: Goal, balance: Total, today: Day): GoalSummary {
  const isReached = goal.reachedDate !== null || balance >= goal.targetMinor;
  const remaining = isReached ? 0 : subtractTotals(goal.targetMinor, balance);
  const daysLeft = countDaysLeft(goal.goalDate, today);
  const elapsedDays = Math.max(countDaysBetween(goal.startDate, today) + 1, 1);
  return {
    balance,
    remaining,
    progressPercent: isReached ? 100 : computePercent(balance, goal.targetMinor),
    daysLeft,
    averagePerDay: divideTotal(balance, elapsedDays, 'nearest'),
    requiredPerDay:
      daysLeft !== null && daysLeft > 0 ? divideTotal(remaining, daysLeft, 'up') : null,
    status: getGoalStatus(isReached, daysLeft),
  };
}

/** Groups `totalsByGoal` by currency, in the order that the currencies appear in `goals`. */
export function sumByCurrency(goals: readonly Goal[], totalsByGoal: TotalsByGoal): CurrencyTotal[] {
  const totals = new Map<string, Total>();
  for (const { id, currency } of goals) {
    totals.set(currency, addTotals(totals.get(currency) ?? 0, totalsByGoal.get(id) ?? 0));
  }
  return Array.from(totals, ([currency, total]) => ({ currency, total }));
}
