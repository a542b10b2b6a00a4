import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WidgetSnapshot } from '../src/domain/widget/widgetSnapshot';

export interface DevState {
  dayOffset: number;
  textScale: number;
  shouldFailWrites: boolean;
  widgetSnapshot: WidgetSnapshot | null;
}

// The navigator rewrites the address, so the parameters are read once.
export const launchParameters = new URLSearchParams(location.search);

const initialState: DevState = {
  dayOffset: Number(sessionStorage.getItem('dayOffset')),
  textScale: Number(launchParameters.get('fontScale') ?? sessionStorage.getItem('textScale')) || 1,
  shouldFailWrites: false,
  widgetSnapshot: null,
};

const devSlice = createSlice({
  name: 'dev',
  initialState,
  reducers: {
    stateUpdated: (state, { payload }: PayloadAction<Partial<DevState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const devStore = configureStore({ reducer: devSlice.reducer });

export function updateDevState(changes: Partial<DevState>): void {
  devStore.dispatch(devSlice.actions.stateUpdated(changes));
  sessionStorage.setItem('dayOffset', String(devStore.getState().dayOffset));
  sessionStorage.setItem('textScale', String(devStore.getState().textScale));
}
