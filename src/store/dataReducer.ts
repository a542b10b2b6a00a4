import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import type { AppData } from '../domain/types';
import { categoriesSlice } from './slices/categoriesSlice';
import { goalsSlice } from './slices/goalsSlice';
import { milestonesSlice } from './slices/milestonesSlice';
import { quickItemsSlice } from './slices/quickItemsSlice';
import { recordsReducer } from './slices/recordsSlice';
import { rulesSlice } from './slices/rulesSlice';
import { settingsSlice } from './slices/settingsSlice';

const dataReducer = combineReducers({
  goals: goalsSlice.reducer,
  records: recordsReducer,
  categories: categoriesSlice.reducer,
  rules: rulesSlice.reducer,
  quickItems: quickItemsSlice.reducer,
  milestones: milestonesSlice.reducer,
  settings: settingsSlice.reducer,
});

/** Data actions are reduced here instead of dispatched, so that the write precedes the update. */
export function applyActions(data: AppData, actions: readonly UnknownAction[]): AppData {
  return actions.reduce<AppData>((current, action) => dataReducer(current, action), data);
}
