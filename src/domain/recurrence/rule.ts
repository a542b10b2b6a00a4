import { MAX_DAY } from '../../constants/limits';
import { addDays, getLaterDay } from '../days';
import type { Catalog, Day, RecurringRule } from '../types';
import { listPendingOccurrences, type RuleTiming } from './occurrences';

export const FREQUENCIES = ['monthly', 'weekly'] as const;

export type RuleInput = Omit<RecurringRule, 'id' | 'lastGeneratedDate' | 'skippedDates'>;
export type GenerationState = Pick<RecurringRule, 'lastGeneratedDate' | 'skippedDates'>;

/**
 * Returns the generation state to save. A new rule posts from its start date. An edited rule
 * applies after `today`, which also skips any period in which it was paused or had ended.
 */
export function getGenerationState(
  existingRule: RecurringRule | undefined,
  today: Day,
): GenerationState {
  if (!existingRule) return { lastGeneratedDate: null, skippedDates: [] };
  const { lastGeneratedDate, skippedDates } = existingRule;
  return { lastGeneratedDate: getLaterDay(lastGeneratedDate ?? today, today), skippedDates };
}

export function listDueDays(rule: RuleTiming, today: Day): Day[] {
  return listPendingOccurrences(rule, { from: rule.startDate, to: today });
}

export function listNextDays(rule: RuleTiming, today: Day, count: number): Day[] {
  return listPendingOccurrences(rule, { from: addDays(today, 1), to: MAX_DAY }, count);
}

export function addSkippedDates(rule: RecurringRule, days: readonly Day[]): RecurringRule {
  return { ...rule, skippedDates: [...new Set([...rule.skippedDates, ...days])] };
}

/** The rules of an archived goal post nothing. */
export function listUnarchivedRules({
  goals,
  rules,
}: Pick<Catalog, 'goals' | 'rules'>): RecurringRule[] {
  const archivedGoalIds = new Set(goals.filter(({ archived }) => archived).map(({ id }) => id));
  return rules.filter(({ goalId }) => !archivedGoalIds.has(goalId));
}
