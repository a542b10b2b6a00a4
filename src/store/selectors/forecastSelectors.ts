import { createSelector } from '@reduxjs/toolkit';

import { computeForecast, type Forecast } from '../../domain/forecast/forecast';
import type { Goal } from '../../domain/types';
import type { RootState } from '../types';
import { selectGoalArgument, selectRecords, selectToday } from './baseSelectors';
import { selectBalanceToday, selectGoalRules, selectGoalSummary } from './goalSelectors';

const selectComputedForecast = createSelector(
  [
    selectGoalArgument,
    selectBalanceToday,
    selectRecords,
    (state: RootState, goal: Goal) => selectGoalRules(state, goal.id),
    selectToday,
  ],
  computeForecast,
);

/** Null for a goal that is reached or archived. */
export function selectForecast(state: RootState, goal: Goal): Forecast | null {
  if (goal.archived || selectGoalSummary(state, goal).status === 'reached') return null;
  return selectComputedForecast(state, goal);
}
