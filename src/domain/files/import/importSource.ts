import type { Task } from '../../task';
import { BACKUP_FORMAT_NAME } from '../backup/backupFile';
import { parseCsvTable, type CsvTable } from '../csv/csvTable';
import { FileError } from '../FileError';
import { isJsonObjectText, parseJsonObject } from '../fileText';
import { parseSchema } from '../parseSchema';
import { greenStashSchema, type GreenStashBackup } from './greenStash';

export type ImportSource =
  { format: 'csv'; table: CsvTable } | { format: 'greenStash'; backup: GreenStashBackup };

export function* parseImportSource(text: string, locale: string): Task<ImportSource> {
  if (!isJsonObjectText(text)) return { format: 'csv', table: yield* parseCsvTable(text, locale) };

  const json = parseJsonObject(text);
  if (json.format === BACKUP_FORMAT_NAME) throw new FileError('backupInImport');
  if (!('version' in json && 'data' in json)) throw new FileError('unknownJson');
  return { format: 'greenStash', backup: parseSchema(greenStashSchema, json) };
}
