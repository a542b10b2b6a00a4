import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../../domain/initialData';
import type { Settings } from '../../domain/types';
import { goalDeleted } from '../events';
import { goalAdded } from './goalsSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsUpdated(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(goalAdded, (settings, { payload }) => {
        if (!settings.hasCreatedGoal) settings.widgetGoalId = payload.id;
        settings.hasCreatedGoal = true;
      })
      .addCase(goalDeleted, (settings, { payload }) => {
        if (settings.widgetGoalId === payload.goalId) settings.widgetGoalId = null;
      });
  },
});

export const { settingsUpdated } = settingsSlice.actions;
