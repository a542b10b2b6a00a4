import type { UnknownAction } from '@reduxjs/toolkit';

import { toLocalDay } from '../domain/days';
import type { AppData, ChangeContext } from '../domain/types';
import { applyActions } from './dataReducer';
import { writeCommitted } from './events';
import type { StagedWrite } from './persistence/PersistAdapter';
import { writeStaged } from './rootReducer';
import type { AppThunk } from './types';

/**
 * The only save path: computes the next data, writes it, then publishes it. `computeData` runs in
 * the queue, so it sees every earlier change. On rejection the published data is unchanged.
 */
export function commitData(
  computeData: (data: AppData, context: ChangeContext) => AppData | Promise<AppData>,
  mode: StagedWrite['mode'],
): AppThunk {
  return (dispatch, getState, { services, enqueueTask, flushStagedWrite }) =>
    enqueueTask(async () => {
      const now = services.getCurrentTime();
      const currentData = getState().data;
      const data = await computeData(currentData, {
        now,
        today: toLocalDay(now),
        createId: services.createId,
      });
      if (data === currentData && mode === 'update') return;

      dispatch(writeStaged({ data, mode }));
      await flushStagedWrite();
      dispatch(writeCommitted(data));
    });
}

/** Commits the actions that `buildActions` returns as one atomic write. */
export function commitChange(
  buildActions: (data: AppData, context: ChangeContext) => UnknownAction[],
): AppThunk {
  return commitData((data, context) => applyActions(data, buildActions(data, context)), 'update');
}
