import { createInitialData } from '../../domain/initialData';
import type { AppData } from '../../domain/types';
import { commitData } from '../commit';
import { scanStorage } from '../persistence/storageScan';
import type { AppThunk } from '../types';
import { applyCatchUp } from './catchUpThunks';

/** Replaces all data atomically, including data that could not be read, and posts what is due. */
export function replaceAllData(data: AppData): AppThunk {
  return commitData((_currentData, context) => applyCatchUp(data, context), 'replace');
}

export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.files.deleteTemporaryFiles();
    await dispatch(commitData(() => createInitialData(services.locale.currencyCode), 'erase'));
  };
}

/** Shares the stored values without interpreting them. */
export function shareRawData(): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const { values } = await scanStorage(services.storage);
    await services.files.shareFile({
      name: `tuckaway-raw-data-${getState().runtime.today}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(values),
    });
  };
}
