import type { rowProblems } from '../../../locales/en/files';
import type { DecimalMark } from '../../money/parseAmount';
import type { Day, Goal, GoalRecord, RecordType } from '../../types';
import type { ColumnMapping } from '../csv/columnMapping';
import type { DateOrder } from '../csv/dateText';

export interface ImportGoal extends Pick<Goal, 'name' | 'currency' | 'goalDate' | 'archived'> {
  /** Null for a goal that the import creates. */
  id: string | null;
  /** Null when the file does not state it. */
  targetMinor: number | null;
}

export interface ImportRow extends Pick<
  GoalRecord,
  'date' | 'type' | 'kind' | 'amountMinor' | 'memo'
> {
  goal: ImportGoal;
  /** A category name, or an empty string. */
  category: string;
}

export interface RowProblem {
  code: keyof typeof rowProblems;
  /** The offending text. */
  value: string;
}

export interface SkippedRow extends RowProblem {
  /** The line in a CSV file, or the entry's position in a GreenStash backup. */
  line: number;
  currency: string;
}

/** What a file holds, before it is compared with the stored records. */
export interface ImportDraft {
  goals: ImportGoal[];
  rows: ImportRow[];
  skipped: SkippedRow[];
  questions: ImportQuestion[];
  /** The answers in effect, including the preselected ones. */
  answers: ImportAnswers;
  /** The goal of the rows that name none. Null when every row names one. */
  defaultGoal: ImportGoal | null;
  statesCurrency: boolean;
}

export type ImportQuestion =
  | { topic: 'columns' | 'direction' | 'currency' }
  | { topic: 'dateOrder'; example: string; options: DateOrder[] }
  | { topic: 'decimalMark'; example: string };

export interface ImportAnswers {
  mapping?: ColumnMapping;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  direction?: RecordType;
}

export interface ImportDestination {
  /** The goal for rows that name none. Null creates one named `newGoalName`. */
  defaultGoalId: string | null;
  newGoalName: string;
  /** For new goals whose currency the file does not state. */
  newGoalCurrency: string;
}

export interface ImportContext extends ImportDestination {
  locale: string;
  today: Day;
}
