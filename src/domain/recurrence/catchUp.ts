import { createRecord } from '../records/record';
import type { AppData, ChangeContext, GoalRecord, RecurringRule } from '../types';
import { listDueDays, listUnarchivedRules } from './rule';

export interface CatchUp {
  records: GoalRecord[];
  /** The rules that posted, with `lastGeneratedDate` advanced. */
  rules: RecurringRule[];
}

/** Computes every record due up to today. */
export function computeCatchUp(
  data: Pick<AppData, 'goals' | 'rules'>,
  context: ChangeContext,
): CatchUp {
  const catchUp: CatchUp = { records: [], rules: [] };

  for (const rule of listUnarchivedRules(data)) {
    const dueDays = listDueDays(rule, context.today);
    if (dueDays.length === 0) continue;

    const { id: recurringRuleId, goalId, type, amountMinor, categoryId, memo } = rule;
    for (const date of dueDays) {
      catchUp.records.push(
        createRecord(
          {
            goalId,
            type,
            amountMinor,
            categoryId,
            memo,
            date,
            recurringRuleId,
            occurrenceDate: date,
          },
          context,
        ),
      );
    }
    catchUp.rules.push({ ...rule, lastGeneratedDate: context.today });
  }
  return catchUp;
}
