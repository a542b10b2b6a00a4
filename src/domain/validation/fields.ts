import { string, type StringSchema, type TestFunction } from 'yup';

import { parseAmount, type AmountFormat } from '../money/parseAmount';
import type { Day } from '../types';
import { checkEndDay, type ValidationCode } from './checks';

/** `siblings` holds the other fields of the same object. */
type Check<Value, Siblings> = (value: Value, siblings: Siblings) => ValidationCode | null;

/** Adapts `check` to a yup test whose error message is the validation code. */
export function createTest<Value, Siblings>(check: Check<Value, Siblings>): TestFunction<Value> {
  return (value, context) => {
    const code = check(value, context.parent);
    return code === null || context.createError({ message: code });
  };
}

export function createTextField<Siblings>(check: Check<string, Siblings>): StringSchema<string> {
  return string().defined().test(createTest(check));
}

export function checkAmountText(text: string, format: AmountFormat): ValidationCode | null {
  return parseAmount(text, format).error ?? null;
}

/** An optional day that is not before the sibling field `startDate`. */
export const endDayField = string()
  .nullable()
  .defined()
  .test(
    createTest((day: Day | null, { startDate }: { startDate: Day }) => checkEndDay(day, startDate)),
  );
