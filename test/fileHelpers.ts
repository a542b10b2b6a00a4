import { parseBackup } from '../src/domain/files/backup/backupFile';
import { readFileText } from '../src/domain/files/fileText';
import { createImportPreview } from '../src/domain/files/import/importPreview';
import { parseImportSource } from '../src/domain/files/import/importSource';
import { runTask } from '../src/store/runTask';
import { buildData, buildPickedFile } from './builders';
import { TODAY } from './createServices';

export async function previewImport(
  content,
  { data = buildData(), locale = 'en-US', answers = {}, ...overrides } = {},
) {
  const source = await runTask(
    parseImportSource(await readFileText(buildPickedFile(content)), locale),
  );
  const context = {
    locale,
    today: TODAY,
    defaultGoalId: data.goals[0]?.id ?? null,
    newGoalName: 'Imported',
    newGoalCurrency: 'USD',
    ...overrides,
  };
  return runTask(createImportPreview(source, answers, data, context));
}

export async function readBackup(content) {
  return runTask(parseBackup(await readFileText(buildPickedFile(content))));
}

/** Dispatches a thunk that shares a file, and returns the file's text. */
export async function captureSharedText(app, thunk) {
  await app.dispatch(thunk);
  return app.device.sharedFiles.at(-1).text;
}
