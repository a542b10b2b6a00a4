import { createSelector } from '@reduxjs/toolkit';

import { sumByCurrency, summarizeGoal } from '../../domain/goals/goalSummary';
import { listPendingMilestones } from '../../domain/goals/milestones';
import { subtractTotals, type Total } from '../../domain/money/total';
import { computeBalances, sumRecordsAfter } from '../../domain/records/balances';
import type { Goal, MilestonePercent } from '../../domain/types';
import type { RootState } from '../types';
import {
  selectGoalArgument,
  selectGoalIdArgument,
  selectGoals,
  selectRecords,
  selectRules,
  selectToday,
} from './baseSelectors';

export const selectActiveGoals = createSelector([selectGoals], (goals) =>
  goals.filter(({ archived }) => !archived),
);

export const selectArchivedGoals = createSelector([selectGoals], (goals) =>
  goals.filter(({ archived }) => archived),
);

export const selectBalances = createSelector([selectRecords], computeBalances);

export function selectBalance(state: RootState, goal: Goal): Total {
  return selectBalances(state).get(goal.id) ?? 0;
}

/** The result keeps its identity while the goal, its balance and the day are unchanged. */
export const selectGoalSummary = createSelector(
  [selectGoalArgument, selectBalance, selectToday],
  summarizeGoal,
);

/** The part of the goal's balance that is dated after today. */
export const selectFutureNet = createSelector(
  [selectRecords, (_state: RootState, goal: Goal) => goal.id, selectToday],
  sumRecordsAfter,
);

export function selectBalanceToday(state: RootState, goal: Goal): Total {
  return subtractTotals(selectBalance(state, goal), selectFutureNet(state, goal));
}

export const selectTotalsSaved = createSelector([selectActiveGoals, selectBalances], sumByCurrency);

/** The highest reached milestone that has not been announced. */
export function selectPendingMilestone(state: RootState, goal: Goal): MilestonePercent | undefined {
  const { progressPercent } = selectGoalSummary(state, goal);
  return listPendingMilestones(state.data.milestones, goal.id, progressPercent).at(-1);
}

export const selectGoalRules = createSelector(
  [selectRules, selectGoalIdArgument],
  (rules, goalId) => rules.filter((rule) => rule.goalId === goalId),
);
