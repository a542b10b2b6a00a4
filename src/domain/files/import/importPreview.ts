import { groupBy } from '../../collections';
import type { CurrencyTotal } from '../../goals/goalSummary';
import { sumSignedAmounts } from '../../records/balances';
import { getSignedAmount } from '../../records/record';
import { filterRecords } from '../../records/recordQueries';
import { forEachBatch, scaleProgress, type Task } from '../../task';
import type { AppData, GoalRecord } from '../../types';
import { createCsvDraft } from '../csv/csvDraft';
import { createGreenStashDraft } from './greenStash';
import type { ImportSource } from './importSource';
import type { ImportAnswers, ImportContext, ImportDraft, ImportGoal, ImportRow } from './types';

export interface ImportPreview extends Omit<ImportDraft, 'goals'> {
  /** The rows that are not stored yet. */
  rows: ImportRow[];
  duplicateCount: number;
  newGoals: ImportGoal[];
  nets: CurrencyTotal[];
}

function getDuplicateKey(goalId: string | null, entry: GoalRecord | ImportRow): string {
  return `${goalId} ${entry.date} ${getSignedAmount(entry)} ${entry.memo}`;
}

/** Each stored record cancels one matching row, so two identical rows remain two records. */
function* removeDuplicates({ goals, rows }: ImportDraft, data: AppData): Task<ImportRow[]> {
  const goalIds = new Set(goals.map(({ id }) => id));
  const storedRecords = filterRecords(data.records, ({ goalId }) => goalIds.has(goalId));
  if (storedRecords.length === 0) return rows;

  const storedCounts = new Map<string, number>();
  function countRecord(record: GoalRecord): void {
    const key = getDuplicateKey(record.goalId, record);
    storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
  }
  yield* scaleProgress(
    forEachBatch(storedRecords, (batch) => batch.forEach(countRecord)),
    0,
    0.5,
  );

  const newRows: ImportRow[] = [];
  function matchRow(row: ImportRow): void {
    const key = getDuplicateKey(row.goal.id, row);
    const storedCount = storedCounts.get(key) ?? 0;
    if (storedCount > 0) storedCounts.set(key, storedCount - 1);
    else newRows.push(row);
  }
  yield* scaleProgress(
    forEachBatch(rows, (batch) => batch.forEach(matchRow)),
    0.5,
    1,
  );
  return newRows;
}

export function* createImportPreview(
  source: ImportSource,
  answers: ImportAnswers,
  data: AppData,
  context: ImportContext,
): Task<ImportPreview> {
  const draftTask =
    source.format === 'csv'
      ? createCsvDraft(source.table, answers, data.goals, context)
      : createGreenStashDraft(source.backup, data.goals, context);
  const draft = yield* scaleProgress(draftTask, 0, 0.8);
  const rows = yield* scaleProgress(removeDuplicates(draft, data), 0.8, 1);
  return {
    ...draft,
    rows,
    duplicateCount: draft.rows.length - rows.length,
    newGoals: draft.goals.filter(({ id }) => id === null),
    nets: Array.from(
      groupBy(rows, ({ goal }) => goal.currency),
      ([currency, group]) => ({ currency, total: sumSignedAmounts(group) }),
    ),
  };
}
