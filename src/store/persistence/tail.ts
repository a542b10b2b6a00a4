import { patchMonth } from '../../domain/records/recordChanges';
import type { Month, RecordsByMonth } from '../../domain/types';
import { diffMonth } from './monthDiff';
import { decodeRecords, encodeRecords, type EncodedRecords } from './recordCodec';

interface MonthPatch {
  month: Month;
  removedIds: string[];
  added: EncodedRecords;
}

/** The record changes that the root carries because they are not yet in a chunk. */
export type Tail = MonthPatch[];

const MAX_TAIL_LENGTH = 32 * 1024;
// Approximate serialized length of a row or a removed id, excluding the memo.
const ENTRY_LENGTH = 100;

export function listChangedMonths(base: RecordsByMonth, current: RecordsByMonth): Month[] {
  const changedMonths = Object.keys(current).filter((month) => current[month] !== base[month]);
  const emptiedMonths = Object.keys(base).filter((month) => current[month] === undefined);
  return [...changedMonths, ...emptiedMonths];
}

/** Returns the tail that turns `base` into `current`, or null when it would be too long. */
export function buildTail(base: RecordsByMonth, current: RecordsByMonth): Tail | null {
  const tail: Tail = [];
  let length = 0;
  for (const month of listChangedMonths(base, current)) {
    const { removedIds, added } = diffMonth(base[month] ?? [], current[month] ?? []);
    length += (removedIds.length + added.length) * ENTRY_LENGTH;
    length += added.reduce((memoLength, { memo }) => memoLength + memo.length, 0);
    if (length > MAX_TAIL_LENGTH) return null;
    tail.push({ month, removedIds, added: encodeRecords(added) });
  }
  return tail;
}

export function applyTail(base: RecordsByMonth, tail: Tail): RecordsByMonth {
  const result = { ...base };
  for (const { month, removedIds, added } of tail) {
    const records = patchMonth(base[month] ?? [], removedIds, decodeRecords(added));
    if (records.length > 0) result[month] = records;
    else delete result[month];
  }
  return result;
}
