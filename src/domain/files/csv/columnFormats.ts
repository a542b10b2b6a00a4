import { getCurrency } from '../../../constants/currencies';
import { getDecimalMark } from '../../money/formatMoney';
import { inferDecimalMark, type DecimalMark } from '../../money/parseAmount';
import { forEachBatch, type Task } from '../../task';
import type { RecordType } from '../../types';
import type { ImportAnswers, ImportQuestion } from '../import/types';
import { listAmountColumns, type ColumnMapping } from './columnMapping';
import { getCell, type CsvRow } from './csvRows';
import {
  DATE_ORDERS,
  dependsOnOrder,
  getLocaleDateOrder,
  normalizeDateText,
  parseNormalizedDate,
  type DateOrder,
} from './dateText';
import { getAmountText } from './rowAmount';
import { parseTypeWord } from './vocabulary';

/** The conventions of a file, each settled once from all of its rows. */
export interface ColumnFormats {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** True when the file writes expenses as negative amounts. */
  isSigned: boolean;
  /** The type of every row when the file has neither signs nor types. */
  direction: RecordType;
  questions: ImportQuestion[];
}

interface FormatInput {
  mapping: ColumnMapping;
  locale: string;
  getRowCurrency: (row: CsvRow) => string;
}

interface Evidence {
  /** The original text of each order-dependent date, by its normalized text. */
  dateSamples: Map<string, string>;
  /** One amount for each inference that occurs. */
  amountSamples: Map<ReturnType<typeof inferDecimalMark>, { text: string; row: CsvRow }>;
  negativeCount: number;
  hasPlusSign: boolean;
  hasUnsignedAmount: boolean;
  unsignedExpenseCount: number;
}

interface Decision<Value> {
  value: Value;
  question?: ImportQuestion;
}

function* collectEvidence(
  rows: readonly CsvRow[],
  mapping: ColumnMapping,
  locale: string,
): Task<Evidence> {
  const evidence: Evidence = {
    dateSamples: new Map(),
    amountSamples: new Map(),
    negativeCount: 0,
    hasPlusSign: false,
    hasUnsignedAmount: false,
    unsignedExpenseCount: 0,
  };
  const amountColumns = listAmountColumns(mapping);
  const seenDates = new Set<string>();

  function inspectSign(text: string, isExpense: boolean): void {
    if (/[-(]/.test(text)) evidence.negativeCount += 1;
    else if (text.includes('+')) evidence.hasPlusSign = true;
    else if (isExpense) evidence.unsignedExpenseCount += 1;
    else evidence.hasUnsignedAmount = true;
  }

  function inspectRow(row: CsvRow): void {
    const dateText = getCell(row, mapping.date);
    if (!seenDates.has(dateText)) {
      seenDates.add(dateText);
      const normalizedText = normalizeDateText(dateText, locale);
      if (dependsOnOrder(normalizedText)) evidence.dateSamples.set(normalizedText, dateText);
    }
    for (const column of amountColumns) {
      const text = getAmountText(row, column);
      if (text === '') continue;
      evidence.amountSamples.set(inferDecimalMark(text), { text, row });
      if (column === mapping.moneyIn || !/[1-9]/.test(text)) continue;
      inspectSign(
        text,
        column === mapping.moneyOut || parseTypeWord(getCell(row, mapping.type)) === 'expense',
      );
    }
  }

  yield* forEachBatch(rows, (batch) => batch.forEach(inspectRow));
  return evidence;
}

/** Keeps the orders that read the most dates, and asks if they disagree on any. */
function decideDateOrder({ dateSamples }: Evidence, locale: string): Decision<DateOrder> {
  const texts = [...dateSamples.keys()];
  const readings = DATE_ORDERS.map((order) => {
    const days = texts.map((text) => parseNormalizedDate(text, order));
    return { order, days, validCount: days.filter(Boolean).length };
  });
  const bestCount = Math.max(...readings.map(({ validCount }) => validCount));
  const candidates = readings.filter(({ validCount }) => validCount === bestCount);
  const options = candidates.map(({ order }) => order);
  const localeOrder = getLocaleDateOrder(locale);
  const value = options.includes(localeOrder) ? localeOrder : (options[0] ?? localeOrder);

  const example = [...dateSamples.values()].find(
    (_, index) => new Set(candidates.map(({ days }) => days[index])).size > 1,
  );
  return {
    value,
    question: example === undefined ? undefined : { topic: 'dateOrder', example, options },
  };
}

function decideDecimalMark(
  { amountSamples }: Evidence,
  { mapping, locale, getRowCurrency }: FormatInput,
): Decision<DecimalMark> {
  const [provenMark, conflictingMark] = (['.', ','] as const).filter((mark) =>
    amountSamples.has(mark),
  );
  if (provenMark && !conflictingMark) return { value: provenMark };

  const localeMark = getDecimalMark(locale);
  const sample = amountSamples.get('ambiguous');
  if (!sample) return { value: localeMark };

  const [separator, otherMark] = sample.text.includes(',')
    ? ([',', '.'] as const)
    : (['.', ','] as const);
  const { decimals } = getCurrency(getRowCurrency(sample.row));
  if (decimals === 0) return { value: otherMark };
  // Tuckaway's own export, which has the target column, never groups digits.
  if (decimals === 3 && mapping.target !== null) return { value: separator };
  return {
    value: decimals === 3 ? localeMark : otherMark,
    question: { topic: 'decimalMark', example: sample.text },
  };
}

export function* settleColumnFormats(
  rows: readonly CsvRow[],
  input: FormatInput,
  answers: ImportAnswers,
): Task<ColumnFormats> {
  const { mapping, locale } = input;
  const evidence = yield* collectEvidence(rows, mapping, locale);
  const dateOrder = decideDateOrder(evidence, locale);
  const decimalMark = decideDecimalMark(evidence, input);
  const isSigned = evidence.negativeCount > evidence.unsignedExpenseCount;
  const lacksDirection =
    mapping.amount !== null && mapping.type === null && !isSigned && evidence.hasUnsignedAmount;
  const questions: (ImportQuestion | undefined)[] = [
    dateOrder.question,
    decimalMark.question,
    lacksDirection ? { topic: 'direction' } : undefined,
  ];

  return {
    dateOrder: (dateOrder.question && answers.dateOrder) ?? dateOrder.value,
    decimalMark: (decimalMark.question && answers.decimalMark) ?? decimalMark.value,
    isSigned,
    direction: answers.direction ?? (evidence.hasPlusSign ? 'expense' : 'saving'),
    questions: questions.filter((question) => question !== undefined),
  };
}
