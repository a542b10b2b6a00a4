import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

import { MIN_DAY } from '../../constants/limits';
import type { Day } from '../../domain/types';
import { writeCommitted } from '../events';
import { NewerFormatError } from '../../domain/storedDataErrors';

export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newerFormat';

interface RuntimeState {
  loadStatus: LoadStatus;
  today: Day;
}

const initialState: RuntimeState = { loadStatus: 'loading', today: MIN_DAY };

/** State that lasts until the app exits. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    todayChanged(runtime, { payload }: PayloadAction<Day>) {
      runtime.today = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(REHYDRATE, (runtime, { payload, err }: RehydrateAction) => {
        if (payload) runtime.loadStatus = 'ready';
        else runtime.loadStatus = err instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
      })
      .addCase(writeCommitted, (runtime) => {
        runtime.loadStatus = 'ready';
      });
  },
});

export const { todayChanged } = runtimeSlice.actions;
