import Papa from 'papaparse';

import { formatDecimal } from '../../money/formatMoney';
import { listRecords } from '../../records/recordQueries';
import { forEachBatch, type Task } from '../../task';
import type { AppData, GoalRecord } from '../../types';
import { labelGoals } from '../goalLabels';
import { addFormulaGuard } from './formulaGuard';

const BYTE_ORDER_MARK = '\ufeff';
const HEADINGS = [
  'Goal',
  'Date',
  'Type',
  'Amount',
  'Currency',
  'Category',
  'Memo',
  'Kind',
  'Goal target',
];

/** NUL and U+FFFD would make the file read back as undecodable. */
function toTextCell(text: string): string {
  return addFormulaGuard(text.replace(/[\0\ufffd]/g, '?'));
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

  function toRow({
    goalId,
    date,
    type,
    amountMinor,
    categoryId,
    memo,
    kind,
  }: GoalRecord): string[] {
    const goal = goalsById.get(goalId);
    if (!goal) throw new RangeError(`No goal with id ${goalId}`);
    const amount = formatDecimal(amountMinor, goal.currency);
    return [
      goal.name,
      date,
      type,
      amount,
      goal.currency,
      categoryNames.get(categoryId) ?? '',
      toTextCell(memo),
      kind,
      goal.target,
    ];
  }

  const parts = [Papa.unparse([HEADINGS])];
  yield* forEachBatch(listRecords(records), (batch) => parts.push(Papa.unparse(batch.map(toRow))));
  return `${BYTE_ORDER_MARK}${parts.join('\r\n')}\r\n`;
}
