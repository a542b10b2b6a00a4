import { getSignedAmount, RECORD_KINDS } from '../../domain/records/record';
import type { GoalRecord } from '../../domain/types';
import { assertStoredData } from '../../domain/storedDataErrors';

type RecordRow = [
  id: string,
  goalIdIndex: number,
  signedAmountMinor: number,
  dateIndex: number,
  categoryIdIndex: number,
  memo: string,
  createdAt: number,
  updatedAtOffset: number,
  kindIndex: number,
  ruleIdIndex: number,
  occurrenceDateIndex: number,
  moveIdIndex: number,
];

/** Rows refer to repeated strings by their index in `strings`. Index 0 is null. */
export interface EncodedRecords {
  strings: (string | null)[];
  rows: RecordRow[];
}

export function encodeRecords(records: readonly GoalRecord[]): EncodedRecords {
  const indexByString = new Map<string | null, number>([[null, 0]]);

  function internString(value: string | null): number {
    let index = indexByString.get(value);
    if (index === undefined) {
      index = indexByString.size;
      indexByString.set(value, index);
    }
    return index;
  }

  const rows = records.map((record): RecordRow => [
    record.id,
    internString(record.goalId),
    getSignedAmount(record),
    internString(record.date),
    internString(record.categoryId),
    record.memo,
    record.createdAt,
    record.updatedAt - record.createdAt,
    RECORD_KINDS.indexOf(record.kind),
    internString(record.recurringRuleId),
    internString(record.occurrenceDate),
    internString(record.moveId),
  ]);
  return { strings: [...indexByString.keys()], rows };
}

export function decodeRecords({ strings, rows }: EncodedRecords): GoalRecord[] {
  // Rows are indexed directly: array destructuring allocates an iterator per row without a JIT.
  return rows.map((row) => {
    const goalId = strings[row[1]];
    const signedAmount = row[2];
    const date = strings[row[3]];
    const memo = row[5];
    const kind = RECORD_KINDS[row[8]];
    assertStoredData(
      goalId && date && kind && Number.isInteger(signedAmount) && typeof memo === 'string',
      'a record row has an invalid field',
    );
    return {
      id: row[0],
      goalId,
      type: signedAmount > 0 ? 'saving' : 'expense',
      kind,
      amountMinor: Math.abs(signedAmount),
      date,
      categoryId: strings[row[4]] ?? null,
      memo,
      recurringRuleId: strings[row[9]] ?? null,
      occurrenceDate: strings[row[10]] ?? null,
      moveId: strings[row[11]] ?? null,
      createdAt: row[6],
      updatedAt: row[6] + row[7],
    };
  });
}
