import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { listGoalRecords } from '../../domain/records/goalRecords';
import type { RootState } from '../types';
import { selectGoalIdArgument, selectRecords } from './baseSelectors';

const RECENT_RECORD_COUNT = 5;

export const selectRecentRecords = createSelector(
  [selectRecords, selectGoalIdArgument],
  (records, goalId) => listGoalRecords(records, goalId, RECENT_RECORD_COUNT),
);

// Only the last result is cached, because each one is as large as the goal's history.
export const selectGoalHistory = createSelector(
  [selectRecords, selectGoalIdArgument],
  (records, goalId) => listGoalRecords(records, goalId),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export const selectGoalQuickItems = createSelector(
  [(state: RootState) => state.data.quickItems, selectGoalIdArgument],
  (quickItems, goalId) => quickItems.filter((item) => item.goalId === goalId),
);
