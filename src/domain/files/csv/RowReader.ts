import { isCurrencyCode } from '../../../constants/currencies';
import { isLabelOfCurrency } from '../../money/currencyLabels';
import { checkAmount, parseAmount } from '../../money/parseAmount';
import { RECORD_KINDS } from '../../records/record';
import type { Day, Goal } from '../../types';
import { checkMemo, checkRecordDay } from '../../validation/checks';
import { GoalDirectory } from '../import/GoalDirectory';
import type { ImportContext, ImportGoal, ImportRow, RowProblem } from '../import/types';
import type { ColumnFormats } from './columnFormats';
import { listAmountColumns, type ColumnMapping } from './columnMapping';
import { getCell, type CsvRow } from './csvRows';
import { parseDateCell, type DateOrder } from './dateText';
import { parseRowAmount } from './rowAmount';
import { findHeadingCurrency } from './vocabulary';

/** Reads the rows of one table under one column mapping. */
export class RowReader {
  private readonly directory: GoalDirectory;
  private readonly defaultGoalName: string;
  private readonly headingCurrency: string;
  private readonly daysByText = new Map<string, Day | RowProblem>();

  constructor(
    private readonly headings: readonly string[],
    private readonly mapping: ColumnMapping,
    storedGoals: readonly Goal[],
    private readonly context: ImportContext,
  ) {
    this.directory = new GoalDirectory(storedGoals);
    this.defaultGoalName =
      (context.defaultGoalId && this.directory.findLabel(context.defaultGoalId)) ??
      context.newGoalName;
    this.headingCurrency =
      findHeadingCurrency(
        listAmountColumns(mapping)
          .map((column) => headings[column])
          .join(' '),
      ) ?? '';
  }

  getGoal(row: CsvRow): ImportGoal {
    const code = this.getCurrencyText(row).toUpperCase();
    const name = getCell(row, this.mapping.goal) || this.defaultGoalName;
    return this.directory.resolveGoal(
      name,
      isCurrencyCode(code) ? code : this.context.newGoalCurrency,
    );
  }

  getCurrencyText(row: CsvRow): string {
    return this.headingCurrency || getCell(row, this.mapping.currency);
  }

  readRow(
    row: CsvRow,
    { dateOrder, decimalMark, isSigned, direction }: ColumnFormats,
  ): ImportRow[] | RowProblem {
    const { mapping } = this;
    if (row.cells.slice(this.headings.length).some(Boolean))
      return { code: 'tooManyCells', value: '' };

    const date = this.readDay(getCell(row, mapping.date), dateOrder);
    if (typeof date !== 'string') return date;

    const goal = this.getGoal(row);
    const { currency } = goal;
    const currencyText = this.getCurrencyText(row);
    if (
      currencyText !== '' &&
      currencyText !== currency &&
      !isLabelOfCurrency(currencyText, currency)
    ) {
      return { code: 'amountOtherCurrency', value: currencyText };
    }

    const amounts = parseRowAmount(row, mapping, { currency, decimalMark, isSigned, direction });
    if (!Array.isArray(amounts)) return amounts;
    const memo = [...new Set(mapping.memo.map((column) => getCell(row, column)))]
      .filter(Boolean)
      .join(' · ');
    const code = checkAmount(Math.max(0, ...amounts.map(Math.abs))) ?? checkMemo(memo);
    if (code) return { code, value: '' };

    if (goal.targetMinor === null && mapping.target !== null) {
      const target = parseAmount(getCell(row, mapping.target), { currency, decimalMark });
      if (!target.error) goal.targetMinor = target.minor;
    }

    const kindText = getCell(row, mapping.kind).toLowerCase();
    return amounts.map((amount) => ({
      goal,
      date,
      type: amount > 0 ? 'saving' : 'expense',
      kind: RECORD_KINDS.find((kind) => kind === kindText) ?? 'regular',
      amountMinor: Math.abs(amount),
      category: getCell(row, mapping.category),
      memo,
    }));
  }

  /** Cached, because date parsing is slow and a file repeats its dates. */
  private readDay(text: string, order: DateOrder): Day | RowProblem {
    const result = this.daysByText.get(text) ?? this.parseDay(text, order);
    this.daysByText.set(text, result);
    return result;
  }

  private parseDay(text: string, order: DateOrder): Day | RowProblem {
    const day = parseDateCell(text, order, this.context.locale);
    if (day === null) return { code: text === '' ? 'dayMissing' : 'dayInvalid', value: text };
    const code = checkRecordDay(day, this.context.today);
    return code ? { code, value: text } : day;
  }
}
