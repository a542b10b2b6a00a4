import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { reorderByIds, requireById } from '../../domain/collections';
import type { Goal } from '../../domain/types';
import { goalDeleted, goalUnarchived } from '../events';

export const goalsSlice = createSlice({
  name: 'goals',
  initialState: [] as Goal[],
  reducers: {
    goalAdded(goals, { payload }: PayloadAction<Goal>) {
      goals.push(payload);
    },
    goalUpdated(goals, { payload }: PayloadAction<Pick<Goal, 'id' | 'updatedAt'> & Partial<Goal>>) {
      Object.assign(requireById(goals, payload.id), payload);
    },
    goalsReordered: (goals, { payload }: PayloadAction<string[]>) => reorderByIds(goals, payload),
  },
  extraReducers: (builder) => {
    builder
      .addCase(goalDeleted, (goals, { payload }) => goals.filter(({ id }) => id !== payload.goalId))
      .addCase(goalUnarchived, (goals, { payload }) => {
        Object.assign(requireById(goals, payload.goalId), { archived: false, reachedDate: null });
      });
  },
});

export const { goalAdded, goalUpdated, goalsReordered } = goalsSlice.actions;
