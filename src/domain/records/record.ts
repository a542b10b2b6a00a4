import type { ChangeContext, GoalRecord, RecordKind, RecordType, Timestamp } from '../types';

export const RECORD_TYPES: readonly RecordType[] = ['saving', 'expense'];
export const RECORD_KINDS: readonly RecordKind[] = ['regular', 'opening', 'move', 'correction'];

export type NewRecord = Pick<GoalRecord, 'goalId' | 'type' | 'amountMinor' | 'date'> &
  Partial<Omit<GoalRecord, 'id' | 'createdAt' | 'updatedAt'>>;

export function createRecord(fields: NewRecord, context: ChangeContext): GoalRecord {
  return {
    id: context.createId(),
    goalId: fields.goalId,
    type: fields.type,
    kind: fields.kind ?? 'regular',
    amountMinor: fields.amountMinor,
    date: fields.date,
    categoryId: fields.categoryId ?? null,
    memo: fields.memo ?? '',
    recurringRuleId: fields.recurringRuleId ?? null,
    occurrenceDate: fields.occurrenceDate ?? null,
    moveId: fields.moveId ?? null,
    createdAt: context.now,
    updatedAt: context.now,
  };
}

/** Applies a user's edit. `updatedAt` always advances, even after the clock was set back. */
export function editRecord(
  record: GoalRecord,
  changes: Partial<NewRecord>,
  now: Timestamp,
): GoalRecord {
  return { ...record, ...changes, updatedAt: Math.max(now, record.updatedAt + 1) };
}

/** Moves and balance corrections have no category and are not spending. */
export function isAdjustment(kind: RecordKind): boolean {
  return kind === 'move' || kind === 'correction';
}

export function getSignedAmount(entry: Pick<GoalRecord, 'type' | 'amountMinor'>): number {
  return entry.type === 'saving' ? entry.amountMinor : -entry.amountMinor;
}

/** A total order, oldest first: by date, then creation time, then id. */
export function compareRecords(first: GoalRecord, second: GoalRecord): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt - second.createdAt;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}
