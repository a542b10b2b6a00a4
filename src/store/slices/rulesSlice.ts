import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { upsertById } from '../../domain/collections';
import { addDays, getLaterDay } from '../../domain/days';
import type { RecurringRule } from '../../domain/types';
import { categoryDeleted, goalDeleted, goalUnarchived } from '../events';
import { reassignCategory, removeGoalItems } from './cascades';

export const rulesSlice = createSlice({
  name: 'rules',
  initialState: [] as RecurringRule[],
  reducers: {
    ruleSaved: (rules, { payload }: PayloadAction<RecurringRule>) => upsertById(rules, payload),
    ruleDeleted: (rules, { payload }: PayloadAction<{ ruleId: string }>) =>
      rules.filter(({ id }) => id !== payload.ruleId),
  },
  extraReducers: (builder) => {
    builder
      .addCase(goalDeleted, removeGoalItems)
      .addCase(categoryDeleted, reassignCategory)
      .addCase(goalUnarchived, (rules, { payload }) => {
        // Occurrences during the archived period are never posted.
        const yesterday = addDays(payload.today, -1);
        for (const rule of rules.filter(({ goalId }) => goalId === payload.goalId)) {
          rule.lastGeneratedDate = getLaterDay(rule.lastGeneratedDate ?? yesterday, yesterday);
        }
      });
  },
});

export const { ruleSaved, ruleDeleted } = rulesSlice.actions;
