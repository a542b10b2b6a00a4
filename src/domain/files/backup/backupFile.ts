import { FORMAT_VERSION, migrateData } from '../../migrations';
import { groupRecordsByMonth } from '../../records/recordChanges';
import { listRecords } from '../../records/recordQueries';
import { forEachBatch, type Task } from '../../task';
import type { AppData, GoalRecord, Timestamp } from '../../types';
import { FileError } from '../FileError';
import { isJsonObjectText, parseJsonObject } from '../fileText';
import { parseSchema } from '../parseSchema';
import { backupSchema, recordSchema } from './backupSchema';
import { IntegrityChecker } from './IntegrityChecker';

export const BACKUP_FORMAT_NAME = 'tuckaway-backup';

export interface Backup {
  createdAt: Timestamp;
  data: AppData;
}

/** Escapes U+FFFD, which would otherwise read back as a decoding error. */
function stringifyMembers(value: object): string {
  return JSON.stringify(value)
    .slice(1, -1)
    .replace(/\ufffd/g, '\\ufffd');
}

export function* serializeBackup({
  createdAt,
  data: { records, ...catalog },
}: Backup): Task<string> {
  const header = stringifyMembers({
    format: BACKUP_FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    ...catalog,
  });
  const batches: string[] = [];
  yield* forEachBatch(listRecords(records), (batch) => batches.push(stringifyMembers(batch)));
  return `{${header},"records":[${batches.join(',')}]}`;
}

/** Checks the whole of `text`. Throws a FileError unless all of it is valid. */
export function* parseBackup(text: string): Task<Backup> {
  const json = isJsonObjectText(text) ? parseJsonObject(text) : {};
  if (json.format !== BACKUP_FORMAT_NAME) throw new FileError('notBackup');
  if (typeof json.version === 'number' && json.version > FORMAT_VERSION)
    throw new FileError('newerBackup');

  const { version, createdAt, records: rawRecords, ...catalog } = parseSchema(backupSchema, json);
  const checker = new IntegrityChecker(catalog);
  checker.checkCatalog();

  const records: GoalRecord[] = [];
  yield* forEachBatch(rawRecords, (batch) => {
    for (const rawRecord of batch) {
      const location = `records.${records.length}`;
      const record = parseSchema(recordSchema, rawRecord, location);
      checker.checkRecord(record, location);
      records.push(record);
    }
  });
  checker.checkMoves();

  return {
    createdAt,
    data: migrateData({ ...catalog, records: groupRecordsByMonth(records) }, version),
  };
}
