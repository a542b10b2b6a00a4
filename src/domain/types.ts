/** A local calendar day, `YYYY-MM-DD`. Days sort as strings. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Both bounds are inclusive. */
export interface DayRange {
  from: Day;
  to: Day;
}

export type RecordType = 'saving' | 'expense';
export type RecordKind = 'regular' | 'opening' | 'move' | 'correction';
export type MilestonePercent = 25 | 50 | 75 | 100;
export type Appearance = 'system' | 'light' | 'dark';
/** 0 is Sunday and 1 is Monday. */
export type WeekStart = 0 | 1;

export interface Goal {
  id: string;
  name: string;
  icon: string;
  targetMinor: number;
  currency: string;
  startDate: Day;
  goalDate: Day | null;
  colorIndex: number;
  sortOrder: number;
  archived: boolean;
  /** When set, the goal counts as reached on this day regardless of its balance. */
  reachedDate: Day | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface GoalRecord {
  id: string;
  goalId: string;
  type: RecordType;
  kind: RecordKind;
  amountMinor: number;
  date: Day;
  categoryId: string | null;
  memo: string;
  /** Remains set after the rule is deleted. */
  recurringRuleId: string | null;
  occurrenceDate: Day | null;
  /** Shared by the two records of a move, which also share their date and amount. */
  moveId: string | null;
  createdAt: Timestamp;
  /** Equals `createdAt` until the user edits the record. */
  updatedAt: Timestamp;
}

export interface Category {
  id: string;
  name: string;
  icon: string;
  kind: RecordType;
  colorHex: string;
  sortOrder: number;
}

export interface Schedule {
  frequency: 'monthly' | 'weekly';
  dayOfMonth: number | null;
  /** 0 is Sunday, regardless of the week start. */
  weekdays: number[];
  /** 1 to 4, counted in seven-day blocks from `startDate`. */
  everyWeeks: number;
  startDate: Day;
  endDate: Day | null;
}

export interface RecurringRule extends Schedule {
  id: string;
  goalId: string;
  type: RecordType;
  amountMinor: number;
  categoryId: string | null;
  memo: string;
  active: boolean;
  /** Set on a rule that the forecast suggested on top of the pace. It never replaces a habit. */
  isTopUp: boolean;
  /** Occurrences up to and including this day are never generated again. */
  lastGeneratedDate: Day | null;
  /** Occurrences that the user skipped or deleted. They stay excluded after a clock repair. */
  skippedDates: Day[];
}

export interface QuickItem {
  id: string;
  goalId: string;
  label: string;
  type: RecordType;
  amountMinor: number;
  categoryId: string | null;
  sortOrder: number;
}

export interface MilestoneShown {
  goalId: string;
  percent: MilestonePercent;
  shownAt: Timestamp;
}

export interface Settings {
  themeIndex: number;
  appearance: Appearance;
  defaultCurrency: string;
  weekStart: WeekStart;
  showFutureRecurring: boolean;
  widgetGoalId: string | null;
  /** Only the first goal ever created becomes the widget's goal automatically. */
  hasCreatedGoal: boolean;
  lastBackupAt: Timestamp | null;
  /** The latest generated day covered by a clock repair that the user declined. */
  clockRepairDeclinedThrough: Day | null;
}

/** Each array is non-empty, immutable and sorted by `compareRecords`. Keys are unordered. */
export type RecordsByMonth = Readonly<Record<Month, readonly GoalRecord[]>>;

/** All persisted data except the records. Arrays with a `sortOrder` are stored in that order. */
export interface Catalog {
  goals: Goal[];
  categories: Category[];
  rules: RecurringRule[];
  quickItems: QuickItem[];
  milestones: MilestoneShown[];
  settings: Settings;
}

export interface AppData extends Catalog {
  records: RecordsByMonth;
}

/** The impure inputs of a data change. */
export interface ChangeContext {
  today: Day;
  now: Timestamp;
  createId: () => string;
}
