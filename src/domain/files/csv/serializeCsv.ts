import Papa from 'papaparse';

import { formatDecimal } from '../../money/formatMoney';
import { listRecords } from '../../records/recordQueries';
import { forEachBatch, type Task } from '../../task';
import type { AppData, GoalRecord } from '../../types';
import { labelGoals } from '../goalLabels';
import { addFormulaGuard } from './formulaGuard';

export const CSV_HEADER = '\ufeffGoal,Date,Type,Amount,Currency,Category,Memo,Kind,Goal target\r\n';

// Text that needs neither quotes nor a guard. Skipping Papa Parse for it makes export much faster.
const PLAIN_TEXT_PATTERN = /^(?:\w[^",\r\n\0\ufeff\ufffd]*)?$/;

function toTextCell(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) return text;
  // NUL and U+FFFD would make the file read back as undecodable.
  return Papa.unparse([[addFormulaGuard(text.replace(/[\0\ufffd]/g, '?'))]]);
}

export function* serializeCsv({ goals, categories, records }: AppData): Task<string> {
  const goalsById = new Map(
    labelGoals(goals).map(({ id, name, currency, targetMinor }) => [
      id,
      { name: toTextCell(name), currency, target: formatDecimal(targetMinor, currency) },
    ]),
  );
  const categoryNames = new Map<string | null, string>(
    categories.map(({ id, name }) => [id, toTextCell(name)]),
  );

  function toLine({ goalId, date, type, amountMinor, categoryId, memo, kind }: GoalRecord): string {
    const goal = goalsById.get(goalId);
    if (!goal) throw new RangeError(`No goal with id ${goalId}`);
    const amount = formatDecimal(amountMinor, goal.currency);
    const category = categoryNames.get(categoryId) ?? '';
    const cells = [
      goal.name,
      date,
      type,
      amount,
      goal.currency,
      category,
      toTextCell(memo),
      kind,
      goal.target,
    ];
    return `${cells.join(',')}\r\n`;
  }

  const parts = [CSV_HEADER];
  yield* forEachBatch(listRecords(records), (batch) => parts.push(batch.map(toLine).join('')));
  return parts.join('');
}
