import { weakMapMemoize } from 'reselect';

import { MAX_DAY, MIN_DAY } from '../../constants/limits';
import { sumByCurrency, type CurrencyTotal } from '../goals/goalSummary';
import { sumByGoal } from '../records/balances';
import { listMonthsInRange } from '../records/recordQueries';
import type { AppData, Category, Day, GoalRecord, RecordType } from '../types';
import { foldText, splitTerms } from './foldText';

/** A null filter matches every record. */
export interface SearchFilters {
  goalId: string | null;
  type: RecordType | null;
  from: Day | null;
  to: Day | null;
}

export interface SearchResult {
  terms: string[];
  /** Newest first. */
  records: GoalRecord[];
  nets: CurrencyTotal[];
}

type TextMatcher = (foldedMemo: string, categoryId: string | null) => boolean;

export const NO_FILTERS: SearchFilters = { goalId: null, type: null, from: null, to: null };

/** Memoized on the month's array, so that a keystroke folds no memo twice. */
const foldMonthMemos = weakMapMemoize((records: readonly GoalRecord[]) =>
  records.map(({ memo }) => foldText(memo)),
);

function createTermMatcher(term: string, categories: readonly Category[]): TextMatcher {
  const categoryIds = new Set<string | null>(
    categories.filter(({ name }) => foldText(name).includes(term)).map(({ id }) => id),
  );
  return (foldedMemo, categoryId) => foldedMemo.includes(term) || categoryIds.has(categoryId);
}

function createTextMatcher(terms: readonly string[], categories: readonly Category[]): TextMatcher {
  const [matchesFirst = () => true, ...otherMatchers] = terms.map((term) =>
    createTermMatcher(term, categories),
  );
  if (otherMatchers.length === 0) return matchesFirst;
  return (memo, categoryId) =>
    matchesFirst(memo, categoryId) &&
    otherMatchers.every((matchesTerm) => matchesTerm(memo, categoryId));
}

/** Finds the records in which every word of `query` occurs in the memo or the category's name. */
export function searchRecords(data: AppData, query: string, filters: SearchFilters): SearchResult {
  const { goalId, type } = filters;
  const from = filters.from ?? MIN_DAY;
  const to = filters.to ?? MAX_DAY;
  const terms = splitTerms(query);
  const matchesText = createTextMatcher(terms, data.categories);

  const matches: GoalRecord[] = [];
  for (const month of listMonthsInRange(data.records, { from, to }).reverse()) {
    const records = data.records[month] ?? [];
    const foldedMemos = foldMonthMemos(records);
    for (let index = records.length - 1; index >= 0; index -= 1) {
      const record = records[index] as GoalRecord;
      if (goalId !== null && record.goalId !== goalId) continue;
      if (type !== null && record.type !== type) continue;
      if (!matchesText(foldedMemos[index] as string, record.categoryId)) continue;
      if (record.date >= from && record.date <= to) matches.push(record);
    }
  }

  const netsByGoal = sumByGoal(matches);
  const matchedGoals = data.goals.filter(({ id }) => netsByGoal.has(id));
  return { terms, records: matches, nets: sumByCurrency(matchedGoals, netsByGoal) };
}
