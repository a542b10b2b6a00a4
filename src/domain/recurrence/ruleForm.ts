import { array, number, object, type AnyObjectSchema } from 'yup';

import { getDayOfMonth, getWeekday } from '../days';
import { normalizeNumerals } from '../money/digits';
import { parseAmount, requireAmount, type AmountFormat } from '../money/parseAmount';
import { multiplyTotal, type Total } from '../money/total';
import { toEntryFormValues, type EntryFormValues } from '../records/recordForm';
import { normalizeMemo } from '../text';
import type { Day, RecurringRule, Schedule } from '../types';
import { checkDay, checkDayOfMonth, checkMemo, checkWeekdays } from '../validation/checks';
import { checkAmountText, createTest, createTextField, endDayField } from '../validation/fields';
import { getGenerationState, listDueDays, listNextDays, type RuleInput } from './rule';

export interface RuleFormValues extends EntryFormValues, Omit<Schedule, 'dayOfMonth'> {
  dayOfMonth: string;
  memo: string;
  active: boolean;
  isTopUp: boolean;
}

export interface RulePreview {
  /** The number of records that saving posts at once. */
  dueCount: number;
  /** Null while the amount is invalid. */
  dueTotal: Total | null;
  nextDays: Day[];
}

const PREVIEW_DAY_COUNT = 3;

function parseDayOfMonth(text: string): number {
  return Number(/^(\d+)(?:st|nd|rd|th|\.)?$/i.exec(normalizeNumerals(text).trim())?.[1]);
}

const scheduleSchema = object({
  dayOfMonth: createTextField((text, { frequency }: RuleFormValues) =>
    checkDayOfMonth(parseDayOfMonth(text), frequency),
  ),
  weekdays: array(number().defined())
    .defined()
    .test(
      createTest((weekdays: number[], { frequency }: RuleFormValues) =>
        checkWeekdays(weekdays, frequency),
      ),
    ),
  startDate: createTextField(checkDay),
  endDate: endDayField,
});

export function createRuleFormSchema(format: AmountFormat): AnyObjectSchema {
  return scheduleSchema.shape({
    amount: createTextField((text) => checkAmountText(text, format)),
    memo: createTextField(checkMemo),
  });
}

/** Fields that `rule` lacks default to a monthly saving that starts on `today`. */
export function toRuleFormValues(
  rule: Partial<RuleInput>,
  format: AmountFormat,
  today: Day,
): RuleFormValues {
  const {
    frequency = 'monthly',
    everyWeeks = 1,
    startDate = today,
    endDate = null,
    memo = '',
    active = true,
  } = rule;
  return {
    ...toEntryFormValues(rule, format),
    frequency,
    dayOfMonth: String(rule.dayOfMonth ?? getDayOfMonth(startDate)),
    weekdays: rule.weekdays?.length ? rule.weekdays : [getWeekday(startDate)],
    everyWeeks,
    startDate,
    endDate,
    memo,
    active,
    isTopUp: rule.isTopUp ?? false,
  };
}

function parseSchedule({ frequency, startDate, endDate, ...values }: RuleFormValues): Schedule {
  const repetition =
    frequency === 'monthly'
      ? { dayOfMonth: parseDayOfMonth(values.dayOfMonth), weekdays: [], everyWeeks: 1 }
      : { dayOfMonth: null, weekdays: [...values.weekdays].sort(), everyWeeks: values.everyWeeks };
  return { frequency, startDate, endDate, ...repetition };
}

export function parseRuleForm(
  values: RuleFormValues,
  format: AmountFormat,
  goalId: string,
): RuleInput {
  const { type, categoryId, active, isTopUp } = values;
  const amountMinor = requireAmount(values.amount, format);
  return {
    ...parseSchedule(values),
    goalId,
    type,
    amountMinor,
    categoryId,
    memo: normalizeMemo(values.memo),
    isTopUp,
    active,
  };
}

/** Describes what saving `values` would do. Null while the schedule is invalid. */
export function previewRule(
  values: RuleFormValues,
  format: AmountFormat,
  existingRule: RecurringRule | undefined,
  today: Day,
): RulePreview | null {
  if (!scheduleSchema.isValidSync(values)) return null;
  const timing = {
    ...parseSchedule(values),
    ...getGenerationState(existingRule, today),
    active: values.active,
  };
  const dueCount = listDueDays(timing, today).length;
  const amount = parseAmount(values.amount, format);
  return {
    dueCount,
    dueTotal: amount.error ? null : multiplyTotal(amount.minor, dueCount),
    nextDays: listNextDays(timing, today, PREVIEW_DAY_COUNT),
  };
}
