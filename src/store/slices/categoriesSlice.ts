import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { upsertById } from '../../domain/collections';
import { DEFAULT_CATEGORIES } from '../../domain/initialData';
import type { Category } from '../../domain/types';
import { categoryDeleted } from '../events';

export const categoriesSlice = createSlice({
  name: 'categories',
  initialState: DEFAULT_CATEGORIES,
  reducers: {
    categorySaved: (categories, { payload }: PayloadAction<Category>) =>
      upsertById(categories, payload),
  },
  extraReducers: (builder) => {
    builder.addCase(categoryDeleted, (categories, { payload }) =>
      categories.filter(({ id }) => id !== payload.categoryId),
    );
  },
});

export const { categorySaved } = categoriesSlice.actions;
