import { createSelector } from '@reduxjs/toolkit';

import type {
  AppData,
  Category,
  Day,
  Goal,
  RecordsByMonth,
  RecurringRule,
  Settings,
  WeekStart,
} from '../../domain/types';
import type { LoadStatus } from '../slices/runtimeSlice';
import type { RootState } from '../types';

export const selectData = (state: RootState): AppData => state.data;
export const selectGoals = (state: RootState): Goal[] => state.data.goals;
export const selectRecords = (state: RootState): RecordsByMonth => state.data.records;
export const selectCategories = (state: RootState): Category[] => state.data.categories;
export const selectRules = (state: RootState): RecurringRule[] => state.data.rules;
export const selectSettings = (state: RootState): Settings => state.data.settings;
export const selectWeekStart = (state: RootState): WeekStart => state.data.settings.weekStart;
export const selectToday = (state: RootState): Day => state.runtime.today;
export const selectLoadStatus = (state: RootState): LoadStatus => state.runtime.loadStatus;
export const selectGoalIdArgument = (_state: RootState, goalId: string): string => goalId;
export const selectGoalArgument = (_state: RootState, goal: Goal): Goal => goal;

function indexById<Item extends { id: string }>(items: Item[]): ReadonlyMap<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export const selectGoalsById = createSelector([selectGoals], indexById<Goal>);
export const selectCategoriesById = createSelector([selectCategories], indexById<Category>);

export function selectGoal(state: RootState, goalId: string | null | undefined): Goal | undefined {
  return goalId ? selectGoalsById(state).get(goalId) : undefined;
}

export function selectCategory(
  state: RootState,
  categoryId: string | null | undefined,
): Category | undefined {
  return categoryId ? selectCategoriesById(state).get(categoryId) : undefined;
}
