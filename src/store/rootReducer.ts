import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { createInitialData } from '../domain/initialData';
import type { AppData } from '../domain/types';
import { writeCommitted } from './events';
import type { StagedWrite } from './persistence/PersistAdapter';
import { goalScopeSlice } from './slices/goalScopeSlice';
import { runtimeSlice } from './slices/runtimeSlice';

export const writeStaged = createAction<StagedWrite>('storage/writeStaged');

function committedDataReducer(
  data: AppData = createInitialData(null),
  action: UnknownAction,
): AppData {
  return writeCommitted.match(action) ? action.payload : data;
}

function stagedWriteReducer(
  staged: StagedWrite | null = null,
  action: UnknownAction,
): StagedWrite | null {
  return writeStaged.match(action) ? action.payload : staged;
}

/** redux-persist writes `staged`. Screens read `data`, which changes once that write succeeds. */
export const rootReducer = combineReducers({
  data: committedDataReducer,
  staged: stagedWriteReducer,
  runtime: runtimeSlice.reducer,
  goalScope: goalScopeSlice.reducer,
});
