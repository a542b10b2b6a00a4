import type { RecurringRule } from '../../src/domain/types';

type PaydayFields = Pick<RecurringRule, 'id' | 'goalId' | 'amountMinor' | 'startDate'> &
  Partial<RecurringRule>;

/** The rule is weekly when `fields` has weekdays, and otherwise monthly. */
export function createPaydayRule(fields: PaydayFields): RecurringRule {
  return {
    type: 'saving',
    categoryId: 'salary',
    memo: 'Payday',
    frequency: fields.weekdays ? 'weekly' : 'monthly',
    dayOfMonth: fields.weekdays ? null : 1,
    weekdays: [],
    everyWeeks: 1,
    endDate: null,
    active: true,
    isTopUp: false,
    lastGeneratedDate: null,
    skippedDates: [],
    ...fields,
  };
}
