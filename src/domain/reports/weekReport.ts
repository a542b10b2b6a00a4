import { addDays, DAYS_PER_WEEK, listDays } from '../days';
import {
  divideTotal,
  getAbsoluteTotal,
  multiplyTotal,
  subtractTotals,
  type Total,
} from '../money/total';
import { listPeriodRecords } from '../records/recordQueries';
import type { Day, DayRange, RecordsByMonth } from '../types';
import { computeCategoryBreakdown, type CategoryShare } from './categoryBreakdown';
import type { GoalScope } from './goalScope';
import {
  computeBuckets,
  computeDailyTotals,
  type PeriodBucket,
  type PeriodTotals,
} from './periodTotals';

export interface WeekReport {
  range: DayRange;
  totals: PeriodTotals;
  /** Whole percents against the previous week. Null where the previous total is 0. */
  changes: Record<'saved' | 'spent' | 'net', number | null>;
  topCategory: CategoryShare | undefined;
  days: PeriodBucket[];
  /** The last eight weeks, ending with this one. */
  trend: PeriodBucket[];
}

const TREND_WEEK_COUNT = 8;

function computeChangePercent(current: Total, previous: Total): number | null {
  if (previous === 0) return null;
  const scaledChange = multiplyTotal(subtractTotals(current, previous), 100);
  return Number(divideTotal(scaledChange, getAbsoluteTotal(previous), 'nearest'));
}

function splitIntoWeeks(range: DayRange): DayRange[] {
  const days = listDays(range);
  return Array.from({ length: days.length / DAYS_PER_WEEK }, (_, index) => ({
    from: days[index * DAYS_PER_WEEK] as Day,
    to: days[(index + 1) * DAYS_PER_WEEK - 1] as Day,
  }));
}

export function buildWeekReport(
  recordsByMonth: RecordsByMonth,
  scope: GoalScope,
  firstDay: Day,
): WeekReport {
  const range = { from: firstDay, to: addDays(firstDay, DAYS_PER_WEEK - 1) };
  const trendRange = {
    from: addDays(firstDay, (1 - TREND_WEEK_COUNT) * DAYS_PER_WEEK),
    to: range.to,
  };
  const trendRecords = listPeriodRecords(recordsByMonth, scope.goalIds, trendRange);
  const trend = computeBuckets(trendRecords, scope, splitIntoWeeks(trendRange));
  const [previous, totals] = trend.slice(-2) as [PeriodBucket, PeriodBucket];
  const records = trendRecords.slice(trendRecords.length - totals.recordCount);

  return {
    range,
    totals,
    changes: {
      saved: computeChangePercent(totals.saved, previous.saved),
      spent: computeChangePercent(totals.spent, previous.spent),
      net: computeChangePercent(totals.net, previous.net),
    },
    topCategory: computeCategoryBreakdown(records)[0],
    days: computeDailyTotals(records, scope, range),
    trend,
  };
}
