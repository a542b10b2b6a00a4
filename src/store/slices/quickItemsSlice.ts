import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { reorderByIds, upsertById } from '../../domain/collections';
import type { QuickItem } from '../../domain/types';
import { categoryDeleted, goalDeleted } from '../events';
import { reassignCategory, removeGoalItems } from './cascades';

export const quickItemsSlice = createSlice({
  name: 'quickItems',
  initialState: [] as QuickItem[],
  reducers: {
    quickItemSaved: (items, { payload }: PayloadAction<QuickItem>) => upsertById(items, payload),
    quickItemDeleted: (items, { payload }: PayloadAction<{ quickItemId: string }>) =>
      items.filter(({ id }) => id !== payload.quickItemId),
    quickItemsReordered: (items, { payload }: PayloadAction<string[]>) =>
      reorderByIds(items, payload),
  },
  extraReducers: (builder) => {
    builder.addCase(goalDeleted, removeGoalItems).addCase(categoryDeleted, reassignCategory);
  },
});

export const { quickItemSaved, quickItemDeleted, quickItemsReordered } = quickItemsSlice.actions;
