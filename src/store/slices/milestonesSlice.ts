import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MilestoneShown } from '../../domain/types';
import { goalDeleted } from '../events';
import { removeGoalItems } from './cascades';

export const milestonesSlice = createSlice({
  name: 'milestones',
  initialState: [] as MilestoneShown[],
  reducers: {
    milestoneShown: (shown, { payload }: PayloadAction<MilestoneShown>) => [...shown, payload],
  },
  extraReducers: (builder) => {
    builder.addCase(goalDeleted, removeGoalItems);
  },
});

export const { milestoneShown } = milestonesSlice.actions;
