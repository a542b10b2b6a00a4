import { groupBy } from '../collections';
import type { Goal } from '../types';

/** One goal, or all the goals of one currency. */
export interface GoalScope {
  key: string;
  currency: string;
  goalIds: ReadonlySet<string>;
  /** Null for "All goals". */
  goal: Goal | null;
}

/** Returns "All goals" once per currency, then each goal. Unarchived goals come first. */
export function listGoalScopes(goals: readonly Goal[]): GoalScope[] {
  const orderedGoals = [
    ...goals.filter(({ archived }) => !archived),
    ...goals.filter(({ archived }) => archived),
  ];
  const currencyScopes = Array.from(
    groupBy(orderedGoals, ({ currency }) => currency),
    ([currency, members]) => ({
      key: `currency:${currency}`,
      currency,
      goalIds: new Set(members.map(({ id }) => id)),
      goal: null,
    }),
  );
  const singleGoalScopes = orderedGoals.map((goal) => ({
    key: `goal:${goal.id}`,
    currency: goal.currency,
    goalIds: new Set([goal.id]),
    goal,
  }));
  return [...currencyScopes, ...singleGoalScopes];
}
