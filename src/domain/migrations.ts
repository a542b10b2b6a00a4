import type { AppData } from './types';
import { assertStoredData, NewerFormatError } from './storedDataErrors';

export type Migration = (data: AppData) => AppData;

/** `MIGRATIONS[n]` upgrades format version n + 1 to n + 2, in storage and in backups. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function assertSupportedVersion(version: number): void {
  if (version > FORMAT_VERSION) throw new NewerFormatError(version, FORMAT_VERSION);
  assertStoredData(Number.isInteger(version) && version >= 1, `format version is ${version}`);
}

/** Upgrades `data` from format `version` to the current format. */
export function migrateData(
  data: AppData,
  version: number,
  migrations: readonly Migration[] = MIGRATIONS,
): AppData {
  return migrations.slice(version - 1).reduce((current, migrate, index) => {
    const migrated = migrate(current);
    assertStoredData(migrated, `the migration from version ${version + index} returned no data`);
    return migrated;
  }, data);
}
