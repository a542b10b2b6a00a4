import { object, type AnyObjectSchema } from 'yup';

import { requireById } from '../collections';
import { formatDecimal } from '../money/formatMoney';
import type { AmountFormat, DecimalMark } from '../money/parseAmount';
import type { Day, Goal, GoalRecord, RecordType } from '../types';
import { checkMemo, checkName, checkRecordDay } from '../validation/checks';
import { checkAmountText, createTextField } from '../validation/fields';

/** The fields that records, rules and quick items share. */
export interface EntryFormValues {
  type: RecordType;
  amount: string;
  categoryId: string | null;
}

export interface RecordFormValues extends EntryFormValues {
  goalId: string;
  date: Day;
  memo: string;
}

export interface QuickItemFormValues extends EntryFormValues {
  label: string;
}

/** Fields that `entry` lacks start blank. */
export function toEntryFormValues(
  entry: Partial<Pick<GoalRecord, 'type' | 'amountMinor' | 'categoryId'>> | undefined,
  { currency, decimalMark }: AmountFormat,
): EntryFormValues {
  return {
    type: entry?.type ?? 'saving',
    amount: entry?.amountMinor ? formatDecimal(entry.amountMinor, currency, decimalMark) : '',
    categoryId: entry?.categoryId ?? null,
  };
}

/** The amount is checked in the currency of the goal that the field `goalId` names. */
export function createRecordFormSchema(
  goals: readonly Goal[],
  decimalMark: DecimalMark,
  today: Day,
): AnyObjectSchema {
  return object({
    amount: createTextField((text, { goalId }: { goalId: string }) =>
      checkAmountText(text, { currency: requireById(goals, goalId).currency, decimalMark }),
    ),
    date: createTextField((day) => checkRecordDay(day, today)),
    memo: createTextField(checkMemo),
  });
}

export function createQuickItemFormSchema(format: AmountFormat): AnyObjectSchema {
  return object({
    label: createTextField(checkName),
    amount: createTextField((text) => checkAmountText(text, format)),
  });
}
