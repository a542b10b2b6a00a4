import { greatest } from 'd3-array';

import { groupBy } from '../../collections';
import { getMonth } from '../../days';
import { getSignedAmount } from '../../records/record';
import type { Task } from '../../task';
import type { AppData } from '../../types';
import { createCsvDraft } from '../csv/csvDraft';
import type { ImportSource } from './importSource';
import type { ImportContext, ImportRow } from './types';

const SAMPLE_ROW_COUNT = 100;

function listGoalIdsHolding(row: ImportRow, { records }: AppData): string[] {
  return (records[getMonth(row.date)] ?? [])
    .filter(
      (record) =>
        record.date === row.date &&
        record.memo === row.memo &&
        getSignedAmount(record) === getSignedAmount(row),
    )
    .map(({ goalId }) => goalId);
}

/** Prefers the goal that already holds the file's first rows, so that a repeat is recognized. */
export function* suggestDefaultGoalId(
  source: ImportSource,
  data: AppData,
  context: Pick<ImportContext, 'locale' | 'today'>,
): Task<string | null> {
  const goalIds: string[] = [];
  if (source.format === 'csv') {
    const sample = { ...source.table, rows: source.table.rows.slice(0, SAMPLE_ROW_COUNT) };
    for (const newGoalCurrency of new Set(data.goals.map(({ currency }) => currency))) {
      const draft = yield* createCsvDraft(sample, {}, [], {
        ...context,
        defaultGoalId: null,
        newGoalName: '',
        newGoalCurrency,
      });
      goalIds.push(...draft.rows.flatMap((row) => [...new Set(listGoalIdsHolding(row, data))]));
    }
  }
  const mostFrequent = greatest(groupBy(goalIds, (id) => id).values(), (group) => group.length);
  return mostFrequent?.[0] ?? data.goals.find(({ archived }) => !archived)?.id ?? null;
}
