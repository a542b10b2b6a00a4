import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The key of the goal selection that Calendar and Reports share. It is not persisted. */
export const goalScopeSlice = createSlice({
  name: 'goalScope',
  initialState: null as string | null,
  reducers: {
    goalScopeSelected: (_scopeKey, { payload }: PayloadAction<string>) => payload,
  },
});

export const { goalScopeSelected } = goalScopeSlice.actions;
