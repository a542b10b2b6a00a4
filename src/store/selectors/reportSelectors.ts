import { createSelector } from '@reduxjs/toolkit';

import { buildCalendarMonth } from '../../domain/reports/calendarMonth';
import { listGoalScopes, type GoalScope } from '../../domain/reports/goalScope';
import { buildMonthReport } from '../../domain/reports/monthReport';
import { buildWeekReport } from '../../domain/reports/weekReport';
import { buildYearReport } from '../../domain/reports/yearReport';
import type { Day, Month } from '../../domain/types';
import type { RootState } from '../types';
import { selectData, selectGoals, selectRecords, selectToday } from './baseSelectors';

export const selectGoalScopes = createSelector([selectGoals], listGoalScopes);

/** Falls back to the first scope when the selected one no longer exists. */
export function selectGoalScope(state: RootState): GoalScope | undefined {
  const scopes = selectGoalScopes(state);
  return scopes.find(({ key }) => key === state.goalScope) ?? scopes[0];
}

const selectScopeArgument = (_state: RootState, scope: GoalScope): GoalScope => scope;
const selectPeriodArgument = <Period>(
  _state: RootState,
  _scope: GoalScope,
  period: Period,
): Period => period;

export const selectCalendarMonth = createSelector(
  [selectData, selectScopeArgument, selectPeriodArgument<Month>, selectToday],
  buildCalendarMonth,
);

export const selectMonthReport = createSelector(
  [selectRecords, selectScopeArgument, selectPeriodArgument<Month>],
  buildMonthReport,
);

export const selectYearReport = createSelector(
  [selectRecords, selectScopeArgument, selectPeriodArgument<number>, selectToday],
  buildYearReport,
);

export const selectWeekReport = createSelector(
  [selectRecords, selectScopeArgument, selectPeriodArgument<Day>],
  buildWeekReport,
);
