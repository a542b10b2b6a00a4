import { object, type AnyObjectSchema } from 'yup';

import {
  checkAmount,
  parseSignedAmount,
  type AmountFormat,
  type DecimalMark,
} from '../money/parseAmount';
import { getAbsoluteTotal, subtractTotals, type Total } from '../money/total';
import type { Day, Goal } from '../types';
import { checkMemo } from '../validation/checks';
import { checkAmountText, createTextField } from '../validation/fields';
import { createRecordFormSchema, type EntryFormValues, type RecordFormValues } from './recordForm';

/** `goalId` is the goal that the money leaves. */
export interface MoveFormValues extends Omit<RecordFormValues, 'type' | 'categoryId'> {
  destinationGoalId: string;
}

export interface FinishFormValues extends EntryFormValues {
  recordsPurchase: boolean;
  memo: string;
}

export function createMoveFormSchema(
  goals: readonly Goal[],
  decimalMark: DecimalMark,
  today: Day,
): AnyObjectSchema {
  return createRecordFormSchema(goals, decimalMark, today).shape({
    destinationGoalId: createTextField((destinationGoalId, { goalId }: MoveFormValues) =>
      destinationGoalId === goalId ? 'moveSameGoal' : null,
    ),
  });
}

/** The real balance may be zero or negative. Its difference must be a valid amount. */
export function createCorrectionFormSchema(
  format: AmountFormat,
  currentBalance: Total,
): AnyObjectSchema {
  return object({
    balance: createTextField((text) => {
      const result = parseSignedAmount(text, format);
      if (result.error) return result.error;
      const difference = Number(getAbsoluteTotal(subtractTotals(result.minor, currentBalance)));
      return difference === 0 ? 'balanceUnchanged' : checkAmount(difference);
    }),
  });
}

export function createFinishFormSchema(format: AmountFormat): AnyObjectSchema {
  return object({
    amount: createTextField((text, { recordsPurchase }: FinishFormValues) =>
      recordsPurchase ? checkAmountText(text, format) : null,
    ),
    memo: createTextField((memo, { recordsPurchase }: FinishFormValues) =>
      recordsPurchase ? checkMemo(memo) : null,
    ),
  });
}
