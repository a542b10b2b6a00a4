import { serializeBackup } from '../../domain/files/backup/backupFile';
import { serializeCsv } from '../../domain/files/csv/serializeCsv';
import { createImportEntities, type ImportPlan } from '../../domain/files/import/importEntities';
import { commitData } from '../commit';
import { applyActions } from '../dataReducer';
import { runTask, type ProgressListener } from '../runTask';
import { selectData, selectToday } from '../selectors/baseSelectors';
import { categorySaved } from '../slices/categoriesSlice';
import { goalAdded } from '../slices/goalsSlice';
import { recordsChanged } from '../slices/recordsSlice';
import { settingsUpdated } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

export function exportCsv(onProgress?: ProgressListener): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const text = await runTask(serializeCsv(selectData(getState())), onProgress);
    await services.files.shareFile({
      name: `tuckaway-records-${selectToday(getState())}.csv`,
      mimeType: 'text/csv',
      text,
    });
  };
}

/** Resolves to the time of the backup. It writes nothing, so it works when storage is full. */
export function shareBackup(onProgress?: ProgressListener): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { services }) => {
    const createdAt = services.getCurrentTime();
    const data = applyActions(selectData(getState()), [
      settingsUpdated({ lastBackupAt: createdAt }),
    ]);
    const text = await runTask(serializeBackup({ createdAt, data }), onProgress);
    await services.files.shareFile({
      name: `tuckaway-backup-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      text,
    });
    return createdAt;
  };
}

/** `targets` holds the target of each of `plan.newGoals`, in minor units. */
export function importRecords(
  plan: ImportPlan,
  targets: readonly number[],
  onProgress?: ProgressListener,
): AppThunk {
  return commitData(async (data, context) => {
    const { goals, categories, records } = await runTask(
      createImportEntities(plan, targets, data, context),
      onProgress,
    );
    return applyActions(data, [
      ...goals.map((goal) => goalAdded(goal)),
      ...categories.map((category) => categorySaved(category)),
      recordsChanged({ added: records }),
    ]);
  }, 'update');
}
