import { removeFloatNoise } from '../../money/digits';
import { normalizeAmountText, parseSignedAmount, type AmountFormat } from '../../money/parseAmount';
import type { RecordType } from '../../types';
import type { RowProblem } from '../import/types';
import type { ColumnMapping } from './columnMapping';
import { getCell, type CsvRow } from './csvRows';
import { parseTypeWord } from './vocabulary';

interface RowAmountFormat extends AmountFormat {
  isSigned: boolean;
  direction: RecordType;
}

const UNROUNDED_FLOAT_PATTERN = /^-?\d+\.\d{10,}$/;

/** Rewrites the spellings of exports: "5.00 DR", "5.00 CR", a lone dash and float noise. */
export function getAmountText(row: CsvRow, column: number | null): string {
  const text = normalizeAmountText(getCell(row, column));
  if (UNROUNDED_FLOAT_PATTERN.test(text)) return removeFloatNoise(Number(text));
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
): number[] | RowProblem {
  const hasInflow = getAmountText(row, moneyIn) !== '';
  const hasOutflow = getAmountText(row, moneyOut) !== '';
  if (!hasInflow && !hasOutflow) return { code: 'amountMissing', value: '' };

  const inflow = hasInflow ? parseCell(row, moneyIn, format) : 0;
  if (typeof inflow !== 'number') return inflow;
  const outflow = hasOutflow ? parseCell(row, moneyOut, format) : 0;
  if (typeof outflow !== 'number') return outflow;
  return [inflow, format.isSigned ? outflow : -outflow].filter((amount) => amount !== 0);
}

/** Returns the row's non-zero amounts in minor units, negative for an expense. */
export function parseRowAmount(
  row: CsvRow,
  mapping: ColumnMapping,
  format: RowAmountFormat,
): number[] | RowProblem {
  if (mapping.amount === null) return parseInAndOut(row, mapping, format);

  const amount = parseCell(row, mapping.amount, format);
  if (typeof amount !== 'number') return amount;
  if (amount === 0) return [];

  const hasOwnSign = format.isSigned || getAmountText(row, mapping.amount).includes('+');
  if (mapping.type === null)
    return [hasOwnSign || format.direction === 'saving' ? amount : -amount];

  const typeText = getCell(row, mapping.type);
  const type = parseTypeWord(typeText);
  if (type === null) return hasOwnSign ? [amount] : { code: 'typeUnknown', value: typeText };

  const isNegative = amount < 0;
  if (isNegative !== (format.isSigned && type === 'expense'))
    return { code: 'signConflict', value: typeText };
  return [type === 'expense' ? -Math.abs(amount) : amount];
}
