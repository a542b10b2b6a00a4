import { normalizeNumerals } from '../../money/digits';
import { parseSignedAmount, type AmountFormat } from '../../money/parseAmount';
import type { RecordType } from '../../types';
import type { RowProblem } from '../import/types';
import type { ColumnMapping } from './columnMapping';
import { getCell, type CsvRow } from './csvRows';
import { parseTypeWord } from './vocabulary';

interface RowAmountFormat extends AmountFormat {
  isSigned: boolean;
  direction: RecordType;
}

/** Rewrites the accounting spellings: "5.00 DR", "5.00 CR" and a lone dash for no amount. */
export function getAmountText(row: CsvRow, column: number | null): string {
  const text = normalizeNumerals(getCell(row, column));
  return text === '-' ? '' : text.replace(/([\d ])DR$/i, '$1-').replace(/([\d ])CR$/i, '$1+');
}

function parseCell(row: CsvRow, column: number | null, format: AmountFormat): number | RowProblem {
  const result = parseSignedAmount(getAmountText(row, column), format);
  return result.error ? { code: result.error, value: getCell(row, column) } : result.minor;
}

function parseInAndOut(
  row: CsvRow,
  { moneyIn, moneyOut }: ColumnMapping,
  format: RowAmountFormat,
): number | RowProblem {
  const hasInflow = getAmountText(row, moneyIn) !== '';
  const hasOutflow = getAmountText(row, moneyOut) !== '';
  if (!hasInflow && !hasOutflow) return { code: 'amountMissing', value: '' };

  const inflow = hasInflow ? parseCell(row, moneyIn, format) : 0;
  if (typeof inflow !== 'number') return inflow;
  const outflow = hasOutflow ? parseCell(row, moneyOut, format) : 0;
  if (typeof outflow !== 'number') return outflow;
  if (inflow !== 0 && outflow !== 0) return { code: 'bothInAndOut', value: '' };
  return inflow + (format.isSigned ? outflow : -outflow);
}

/** Returns the row's amount in minor units, negative for an expense. */
export function parseRowAmount(
  row: CsvRow,
  mapping: ColumnMapping,
  format: RowAmountFormat,
): number | RowProblem {
  if (mapping.amount === null) return parseInAndOut(row, mapping, format);

  const amount = parseCell(row, mapping.amount, format);
  if (typeof amount !== 'number' || amount === 0) return amount;
  if (mapping.type === null)
    return format.isSigned || format.direction === 'saving' ? amount : -amount;

  const typeText = getCell(row, mapping.type);
  const type = parseTypeWord(typeText);
  if (type === null) return format.isSigned ? amount : { code: 'typeUnknown', value: typeText };

  const expectsNegative = format.isSigned && type === 'expense';
  if (amount < 0 !== expectsNegative) return { code: 'signConflict', value: typeText };
  return type === 'expense' ? -Math.abs(amount) : amount;
}
