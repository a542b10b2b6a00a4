import { isCurrencyCode } from '../../../constants/currencies';
import { forEachBatch, scaleProgress, type Task } from '../../task';
import type { Goal } from '../../types';
import type {
  ImportAnswers,
  ImportContext,
  ImportDraft,
  ImportRow,
  SkippedRow,
} from '../import/types';
import { settleColumnFormats } from './columnFormats';
import type { ColumnMapping } from './columnMapping';
import { getCell, type CsvRow } from './csvRows';
import type { CsvTable } from './csvTable';
import { RowReader } from './RowReader';

/** Some banks continue a description on the next line, with every other cell empty. */
function mergeContinuationRows(rows: readonly CsvRow[], { memo, date }: ColumnMapping): CsvRow[] {
  const merged: CsvRow[] = [];
  let previousLine = 0;
  for (const row of rows) {
    const previous = merged.at(-1);
    const isContinuation =
      row.line === previousLine + 1 &&
      getCell(row, date) === '' &&
      row.cells.every((cell, column) => cell === '' || memo.includes(column));
    previousLine = row.line;
    if (!previous || !isContinuation) {
      merged.push(row);
      continue;
    }
    const cells = [...previous.cells];
    for (const column of memo)
      cells[column] = `${getCell(previous, column)} ${getCell(row, column)}`.trim();
    merged[merged.length - 1] = { line: previous.line, cells };
  }
  return merged;
}

export function* createCsvDraft(
  table: CsvTable,
  answers: ImportAnswers,
  storedGoals: readonly Goal[],
  context: ImportContext,
): Task<ImportDraft> {
  const mapping = answers.mapping ?? table.mapping;
  const csvRows = mergeContinuationRows(table.rows, mapping);
  const reader = new RowReader(table.headings, mapping, storedGoals, context);
  const formatInput = {
    mapping,
    locale: context.locale,
    getRowCurrency: (row: CsvRow) => reader.getGoal(row).currency,
  };
  const formats = yield* scaleProgress(settleColumnFormats(csvRows, formatInput, answers), 0, 0.3);

  const rows: ImportRow[] = [];
  const skipped: SkippedRow[] = [];
  function readRow(csvRow: CsvRow): void {
    const result = reader.readRow(csvRow, formats);
    if ('code' in result)
      skipped.push({ ...result, line: csvRow.line, currency: reader.getGoal(csvRow).currency });
    else rows.push(...result);
  }
  yield* scaleProgress(
    forEachBatch(csvRows, (batch) => batch.forEach(readRow)),
    0.3,
    1,
  );

  const unnamedRow = csvRows.find((row) => getCell(row, mapping.goal) === '');
  const { dateOrder, decimalMark, direction, questions } = formats;
  return {
    goals: [...new Set(rows.map(({ goal }) => goal))],
    rows,
    skipped,
    questions: table.isMappingGuessed ? [{ topic: 'columns' }, ...questions] : questions,
    answers: { mapping, dateOrder, decimalMark, direction },
    defaultGoal: unnamedRow ? reader.getGoal(unnamedRow) : null,
    statesCurrency: csvRows.every((row) =>
      isCurrencyCode(reader.getCurrencyText(row).toUpperCase()),
    ),
  };
}
