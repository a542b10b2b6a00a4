import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { StoreServices } from '../services/types';
import type { rootReducer } from './rootReducer';

export interface ThunkExtra {
  services: StoreServices;
  /** Runs `task` after all earlier tasks have settled. */
  enqueueTask: (task: () => Promise<void>) => Promise<void>;
  /** Writes the staged state. Rejects when the write fails. */
  flushStagedWrite: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
