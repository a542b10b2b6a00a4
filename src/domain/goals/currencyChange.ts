import { getCurrency } from '../../constants/currencies';
import { checkAmount } from '../money/parseAmount';
import { divideTotal, type Total } from '../money/total';
import { sumSignedAmounts } from '../records/balances';
import { unlinkGoalMoves } from '../records/moveLinks';
import { applyRecordChanges } from '../records/recordChanges';
import { filterRecords } from '../records/recordQueries';
import type { AppData, Goal } from '../types';
import type { ValidationCode } from '../validation/checks';

export interface CurrencyChange {
  /** Must not be stored when `errorCode` is set. */
  data: AppData;
  balanceBefore: Total;
  balanceAfter: Total;
  roundedCount: number;
  errorCode: ValidationCode | null;
}

/**
 * Keeps the face value of every amount in `goal` under the decimals of `currency`.
 * A `targetMinor` that is given is already in the new currency.
 */
export function changeGoalCurrency(
  data: AppData,
  goal: Goal,
  { currency, targetMinor }: { currency: string; targetMinor?: number },
): CurrencyChange {
  const decimalShift = getCurrency(currency).decimals - getCurrency(goal.currency).decimals;
  const factor = 10 ** Math.abs(decimalShift);
  let roundedCount = 0;
  let errorCode: ValidationCode | null = null;

  function rescaleAmount(minor: number): number {
    const rescaled =
      decimalShift < 0 ? Number(divideTotal(minor, factor, 'nearest')) : minor * factor;
    if (decimalShift < 0 && minor % factor !== 0) roundedCount += 1;
    if (checkAmount(rescaled))
      errorCode = rescaled === 0 ? 'currencyChangeToZero' : 'currencyChangeOverLimit';
    return rescaled;
  }

  function rescaleItem<Item extends { goalId: string; amountMinor: number }>(item: Item): Item {
    return item.goalId === goal.id
      ? { ...item, amountMinor: rescaleAmount(item.amountMinor) }
      : item;
  }

  const records = unlinkGoalMoves(data.records, goal.id);
  const removed = filterRecords(records, ({ goalId }) => goalId === goal.id);
  const added = removed.map(rescaleItem);
  const changedGoal = {
    ...goal,
    currency,
    targetMinor: targetMinor ?? rescaleAmount(goal.targetMinor),
  };
  const changedData = {
    ...data,
    goals: data.goals.map((existing) => (existing.id === goal.id ? changedGoal : existing)),
    records: applyRecordChanges(records, { removed, added }),
    rules: data.rules.map(rescaleItem),
    quickItems: data.quickItems.map(rescaleItem),
  };
  return {
    data: changedData,
    balanceBefore: sumSignedAmounts(removed),
    balanceAfter: sumSignedAmounts(added),
    roundedCount,
    errorCode,
  };
}
