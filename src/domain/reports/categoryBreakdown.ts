import { OTHER_CATEGORY_ID } from '../categories/categoryRules';
import { addTotals, subtractTotals, type Total } from '../money/total';
import { isAdjustment } from '../records/record';
import type { GoalRecord } from '../types';

export interface CategoryShare {
  categoryId: string;
  amount: Total;
  percent: number;
}

export function isSpending({ type, kind }: GoalRecord): boolean {
  return type === 'expense' && !isAdjustment(kind);
}

/** Splits 100 in proportion to `amounts`, by largest remainder. Ties go to the earlier amount. */
export function allocatePercents(amounts: readonly Total[]): number[] {
  const total = BigInt(amounts.reduce(addTotals, 0));
  const shares = amounts.map((amount) => ({
    percent: Number((BigInt(amount) * 100n) / total),
    remainder: (BigInt(amount) * 100n) % total,
  }));
  const unallocated = shares.reduce((rest, { percent }) => rest - percent, 100);
  const byRemainder = [...shares].sort((first, second) =>
    Number(second.remainder - first.remainder),
  );
  for (const share of byRemainder.slice(0, unallocated)) share.percent += 1;
  return shares.map(({ percent }) => percent);
}

/** Returns the spending in `records` by category, largest first. */
export function computeCategoryBreakdown(records: readonly GoalRecord[]): CategoryShare[] {
  const amounts = new Map<string, Total>();
  for (const record of records.filter(isSpending)) {
    const categoryId = record.categoryId ?? OTHER_CATEGORY_ID;
    amounts.set(categoryId, addTotals(amounts.get(categoryId) ?? 0, record.amountMinor));
  }
  const entries = [...amounts].sort(([, first], [, second]) =>
    Number(subtractTotals(second, first)),
  );
  const percents = allocatePercents(entries.map(([, amount]) => amount));
  return entries.map(([categoryId, amount], index) => ({
    categoryId,
    amount,
    percent: percents[index] ?? 0,
  }));
}
