import { getCell, type CsvRow } from './csvRows';
import { HEADINGS, normalizeHeading, parseTypeWord } from './vocabulary';

export type ColumnRole = Exclude<keyof typeof HEADINGS, 'memo'>;

/** The zero-based column of each role. The memo joins several columns. */
export type ColumnMapping = Record<ColumnRole, number | null> & { memo: number[] };

// Columns of money that are not a record's amount.
const EXCLUDED_WORD_PATTERN =
  /\b(?:balance|saldo|solde|total|goal|target|remaining|limit|fee|card)\b/;

/** Returns the columns whose heading is one of the role's, in the role's order of preference. */
function findExactColumns(headings: readonly string[], role: keyof typeof HEADINGS): number[] {
  return HEADINGS[role].flatMap((name) =>
    headings.flatMap((heading, column) => (heading === name ? [column] : [])),
  );
}

/** Also accepts a heading that contains one of the role's, if only one column does. */
function findColumn(
  headings: readonly string[],
  role: ColumnRole,
  takenColumns: readonly (number | null)[],
): number | null {
  const [exactColumn] = findExactColumns(headings, role);
  if (exactColumn !== undefined) return exactColumn;

  const [column = null, ...otherColumns] = headings.flatMap((heading, index) => {
    const isMatch = HEADINGS[role].some((name) => ` ${heading} `.includes(` ${name} `));
    const isOtherDate = role !== 'date' && /\bdate\b/.test(heading);
    return isMatch &&
      !isOtherDate &&
      !takenColumns.includes(index) &&
      !EXCLUDED_WORD_PATTERN.test(heading)
      ? [index]
      : [];
  });
  return otherColumns.length === 0 ? column : null;
}

/** Some apps have a "type" column that is not the direction, so the values decide. */
function findTypeColumn(headings: readonly string[], rows: readonly CsvRow[]): number | null {
  const holdsDirections = (column: number): boolean => {
    const cells = rows.map((row) => getCell(row, column));
    return cells.some((cell) => parseTypeWord(cell) !== null);
  };
  return findExactColumns(headings, 'type').find(holdsDirections) ?? null;
}

export function mapColumns(rawHeadings: readonly string[], rows: readonly CsvRow[]): ColumnMapping {
  const headings = rawHeadings.map(normalizeHeading);
  const findExactColumn = (role: ColumnRole): number | null =>
    findExactColumns(headings, role)[0] ?? null;

  const date = findColumn(headings, 'date', []);
  const type = findTypeColumn(headings, rows);
  const goal = findExactColumn('goal');
  const moneyIn = findColumn(headings, 'moneyIn', [date, type, goal]);
  const moneyOut = findColumn(headings, 'moneyOut', [date, type, goal, moneyIn]);
  const hasInAndOut = moneyIn !== null && moneyOut !== null;
  const hasExactSide = (['moneyIn', 'moneyOut'] as const).some(
    (role) => ![null, type].includes(findExactColumn(role)),
  );
  const singleAmount = hasExactSide
    ? findExactColumn('amount')
    : findColumn(headings, 'amount', [date, moneyIn, moneyOut]);
  const amount = hasInAndOut ? null : singleAmount;

  return {
    date,
    amount,
    moneyIn: amount === null ? moneyIn : null,
    moneyOut: amount === null ? moneyOut : null,
    type: hasInAndOut ? null : type,
    goal,
    currency: findExactColumn('currency'),
    category: findExactColumn('category'),
    kind: findExactColumn('kind'),
    target: findExactColumn('target'),
    memo: findExactColumns(headings, 'memo'),
  };
}

export function listAmountColumns({ amount, moneyIn, moneyOut }: ColumnMapping): number[] {
  return [amount, moneyIn, moneyOut].filter((column) => column !== null);
}

/** Returns the unmapped columns that, by their heading, might hold a record's amount. */
export function listRivalColumns(rawHeadings: readonly string[], mapping: ColumnMapping): number[] {
  if (mapping.moneyIn !== null && mapping.moneyOut !== null) return [];
  const mappedColumns = Object.values(mapping).flat();
  const moneyHeadings = [...HEADINGS.amount, ...HEADINGS.moneyIn, ...HEADINGS.moneyOut];
  return rawHeadings.map(normalizeHeading).flatMap((heading, column) => {
    // Beside a lone in or out column, an unknown heading may be the other direction.
    const isRival =
      mapping.amount === null
        ? !EXCLUDED_WORD_PATTERN.test(heading)
        : moneyHeadings.includes(heading);
    return isRival && !mappedColumns.includes(column) ? [column] : [];
  });
}

export function isMappingComplete(mapping: ColumnMapping): boolean {
  return mapping.date !== null && listAmountColumns(mapping).length > 0;
}

/** One amount column and a pair of in and out columns exclude each other. */
export function assignColumn(
  mapping: ColumnMapping,
  role: ColumnRole,
  column: number | null,
): ColumnMapping {
  const assigned = { ...mapping, [role]: column };
  if (column === null) return assigned;
  if (role === 'amount') return { ...assigned, moneyIn: null, moneyOut: null };
  return role === 'moneyIn' || role === 'moneyOut'
    ? { ...assigned, amount: null, type: null }
    : assigned;
}
