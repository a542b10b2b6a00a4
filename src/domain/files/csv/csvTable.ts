import { greatest } from 'd3-array';

import { FALLBACK_CURRENCY_CODE } from '../../../constants/currencies';
import { parseSignedAmount } from '../../money/parseAmount';
import type { Task } from '../../task';
import { FileError } from '../FileError';
import {
  isMappingComplete,
  listAmountColumns,
  listRivalColumns,
  mapColumns,
  type ColumnMapping,
} from './columnMapping';
import { getCell, parseCsvRows, SAMPLE_ROW_COUNT, type CsvRow } from './csvRows';
import { isDateText } from './dateText';
import { isKnownHeading } from './vocabulary';

export interface CsvTable {
  /** One per column. Empty strings when the file has no header. */
  headings: string[];
  rows: CsvRow[];
  mapping: ColumnMapping;
  /** True when the headings leave the date or the amount column in doubt. */
  isMappingGuessed: boolean;
}

function isAmountText(text: string): boolean {
  const { error } = parseSignedAmount(text, { currency: FALLBACK_CURRENCY_CODE, decimalMark: '.' });
  return error !== 'amountMissing' && error !== 'amountNotANumber';
}

/** Fills the gaps in `mapping` from the values of the first record. */
function guessMapping(
  mapping: ColumnMapping,
  cells: readonly string[],
  locale: string,
): ColumnMapping {
  const date = mapping.date ?? cells.findIndex((cell) => isDateText(cell, locale));
  const amount =
    listAmountColumns(mapping).length > 0
      ? mapping.amount
      : cells.findIndex((cell, column) => column !== date && isAmountText(cell));
  const textLengths = cells.map((cell) =>
    isAmountText(cell) || isDateText(cell, locale) ? 0 : cell.length,
  );
  const longestLength = Math.max(...textLengths);
  const memo =
    mapping.memo.length > 0 || longestLength === 0
      ? mapping.memo
      : [textLengths.indexOf(longestLength)];
  return { ...mapping, date, amount, memo };
}

function isRecordRow({ cells }: CsvRow, locale: string): boolean {
  const dateColumn = cells.findIndex((cell) => isDateText(cell, locale));
  return (
    dateColumn !== -1 && cells.some((cell, column) => column !== dateColumn && isAmountText(cell))
  );
}

function guessTable(allRows: CsvRow[], locale: string): CsvTable {
  const firstIndex = allRows
    .slice(0, SAMPLE_ROW_COUNT)
    .findIndex((row) => isRecordRow(row, locale));
  const firstCells = allRows[firstIndex]?.cells;
  if (!firstCells) throw new FileError('noTable');

  const previousCells = allRows[firstIndex - 1]?.cells ?? [];
  const hasHeader =
    previousCells.filter(Boolean).length >= firstCells.filter(Boolean).length &&
    !previousCells.some(isAmountText);
  // Without a header, the earlier rows may be broken records, so they are kept and reported.
  const rows = hasHeader ? allRows.slice(firstIndex) : allRows;
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const headings = hasHeader ? previousCells : Array<string>(columnCount).fill('');
  return {
    headings,
    rows,
    mapping: guessMapping(mapColumns(headings, rows), firstCells, locale),
    isMappingGuessed: true,
  };
}

/** Finds the header, skipping any title rows above it, and maps the columns. */
export function* parseCsvTable(text: string, locale: string): Task<CsvTable> {
  const allRows = yield* parseCsvRows(text, locale);
  const candidates = allRows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((row) => isMappingComplete(mapColumns(row.cells, [])) && !isRecordRow(row, locale));
  // A title such as "Savings, year to date" resembles a header too.
  const header = greatest(candidates, ({ cells }) => cells.filter(isKnownHeading).length);
  if (!header) return guessTable(allRows, locale);

  const rows = allRows.slice(allRows.indexOf(header) + 1);
  if (rows.length === 0) throw new FileError('noRows');
  const mapping = mapColumns(header.cells, rows);
  const isMappingGuessed = listRivalColumns(header.cells, mapping).some((column) =>
    rows.some((row) => isAmountText(getCell(row, column))),
  );
  return { headings: header.cells, rows, mapping, isMappingGuessed };
}
