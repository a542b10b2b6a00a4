import { getMonthRange } from '../days';
import { subtractTotals, type Total } from '../money/total';
import { listPeriodRecords } from '../records/recordQueries';
import type { DayRange, Month, RecordsByMonth } from '../types';
import { computeCategoryBreakdown, type CategoryShare } from './categoryBreakdown';
import type { GoalScope } from './goalScope';
import {
  combineTotals,
  computeDailyTotals,
  type PeriodBucket,
  type PeriodTotals,
} from './periodTotals';

export interface MonthReport {
  range: DayRange;
  totals: PeriodTotals;
  days: PeriodBucket[];
  categories: CategoryShare[];
  /** The part of `totals.spent` that is moves and corrections. */
  uncategorizedSpent: Total;
}

export function buildMonthReport(
  recordsByMonth: RecordsByMonth,
  scope: GoalScope,
  month: Month,
): MonthReport {
  const range = getMonthRange(month);
  const records = listPeriodRecords(recordsByMonth, scope.goalIds, range);
  const days = computeDailyTotals(records, scope, range);
  const totals = combineTotals(days);
  const categories = computeCategoryBreakdown(records);
  const uncategorizedSpent = categories
    .map(({ amount }) => amount)
    .reduce(subtractTotals, totals.spent);
  return { range, totals, days, categories, uncategorizedSpent };
}
