import { compareRecords } from '../../domain/records/record';
import type { GoalRecord } from '../../domain/types';

export interface MonthDiff {
  removedIds: string[];
  added: GoalRecord[];
}

/** Compares two sorted arrays by record identity. An edited record is removed and added. */
export function diffMonth(base: readonly GoalRecord[], current: readonly GoalRecord[]): MonthDiff {
  const diff: MonthDiff = { removedIds: [], added: [] };
  let baseIndex = 0;
  let currentIndex = 0;
  while (baseIndex < base.length || currentIndex < current.length) {
    const baseRecord = base[baseIndex];
    const currentRecord = current[currentIndex];
    if (baseRecord === currentRecord) {
      baseIndex += 1;
      currentIndex += 1;
    } else if (baseRecord && (!currentRecord || compareRecords(baseRecord, currentRecord) <= 0)) {
      diff.removedIds.push(baseRecord.id);
      baseIndex += 1;
    } else if (currentRecord) {
      diff.added.push(currentRecord);
      currentIndex += 1;
    }
  }
  return diff;
}
