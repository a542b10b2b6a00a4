import Papa from 'papaparse';

import type { Task } from '../../task';
import { normalizeLineEndings } from '../../text';
import { FileError } from '../FileError';
import { isDateText } from './dateText';
import { removeFormulaGuard } from './formulaGuard';
import { isKnownHeading } from './vocabulary';

export interface CsvRow {
  /** The 1-based line on which the row starts. */
  line: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
export const SAMPLE_ROW_COUNT = 50;
const BATCH_ROW_COUNT = 2000;

/** Papa Parse guesses from row lengths, which title rows and decimal commas mislead. */
function chooseDelimiter(text: string, locale: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: SAMPLE_ROW_COUNT,
    });
    const cells = data.flat().map((cell) => cell.replace(/"/g, '').trim());
    return cells.filter((cell) => isKnownHeading(cell) || isDateText(cell, locale)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Papa Parse treats a quote as literal text when a space precedes it. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

function countLines(cells: readonly string[]): number {
  return cells.join('').split('\n').length;
}

/** Returns the non-empty rows of `fileText`, with trimmed cells. */
export function* parseCsvRows(fileText: string, locale: string): Task<CsvRow[]> {
  const normalizedText = normalizeLineEndings(fileText)
    .replace(/\ufeff/g, '')
    .trimEnd();
  const delimiter = chooseDelimiter(normalizedText, locale);
  const text = removeSpacesBeforeQuotes(normalizedText, delimiter);

  const rows: CsvRow[] = [];
  let line = 1;
  for (let offset = 0; offset < text.length;) {
    yield offset / text.length;
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), {
      delimiter,
      newline: '\n',
      preview: BATCH_ROW_COUNT,
      fastMode: false,
    });
    data.forEach((rawCells, index) => {
      // An unbalanced quote swallows the rows after it.
      if (index === errors[0]?.row) throw new FileError('unbalancedQuote', { line });
      const cells = rawCells.map((cell) => removeFormulaGuard(cell.trim()));
      if (cells.some(Boolean)) rows.push({ line, cells });
      line += countLines(rawCells);
    });
    offset += meta.cursor;
  }
  return rows;
}

/** Returns an empty string for a column that is not mapped. */
export function getCell({ cells }: CsvRow, column: number | null): string {
  return column === null ? '' : (cells[column] ?? '');
}
