import { addDays, getDayOfMonth, getEarlierDay, getLaterDay, getWeekday } from '../days';
import { checkAmount } from '../money/parseAmount';
import { divideTotal } from '../money/total';
import { iterateOccurrences } from '../recurrence/occurrences';
import type { RuleInput } from '../recurrence/rule';
import type { Day, Goal, Schedule } from '../types';
import type { Forecast } from './forecast';

export type Suggestions = Record<Schedule['frequency'], RuleInput>;

/** Returns a weekly and a monthly rule that each cover the shortfall by the goal date. */
export function suggestRules(
  goal: Goal,
  { shortfall, basis }: Forecast,
  today: Day,
): Suggestions | null {
  const endDate = goal.goalDate;
  if (endDate === null || shortfall === 0) return null;
  // Starting tomorrow keeps Save from posting money that the user has not set aside yet.
  const startDate = getEarlierDay(getLaterDay(addDays(today, 1), goal.startDate), endDate);
  const range = { from: startDate, to: endDate };

  function createRule(
    repetition: Pick<Schedule, 'frequency' | 'dayOfMonth' | 'weekdays'>,
  ): RuleInput {
    const schedule = { ...repetition, everyWeeks: 1, startDate, endDate };
    const amountMinor = Number(
      divideTotal(shortfall, [...iterateOccurrences(schedule, range)].length, 'up'),
    );
    return {
      ...schedule,
      goalId: goal.id,
      type: 'saving',
      amountMinor,
      categoryId: null,
      memo: '',
      active: true,
      isTopUp: basis === 'pace',
    };
  }

  const weekly = createRule({
    frequency: 'weekly',
    dayOfMonth: null,
    weekdays: [getWeekday(startDate)],
  });
  const monthly = createRule({
    frequency: 'monthly',
    dayOfMonth: getDayOfMonth(startDate),
    weekdays: [],
  });
  return checkAmount(monthly.amountMinor) ? null : { weekly, monthly };
}
