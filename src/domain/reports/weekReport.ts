import { addDays, DAYS_PER_WEEK } from '../days';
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
  computeDailyTotals,
  computeTotals,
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

export function buildWeekReport(
  recordsByMonth: RecordsByMonth,
  scope: GoalScope,
  firstDay: Day,
): WeekReport {
  const trend = Array.from({ length: TREND_WEEK_COUNT }, (_, index) => {
    const from = addDays(firstDay, (index + 1 - TREND_WEEK_COUNT) * DAYS_PER_WEEK);
    const range = { from, to: addDays(from, DAYS_PER_WEEK - 1) };
    return {
      range,
      ...computeTotals(listPeriodRecords(recordsByMonth, scope.goalIds, range), scope),
    };
  });
  const [previous, { range, ...totals }] = trend.slice(-2) as [PeriodBucket, PeriodBucket];
  const records = listPeriodRecords(recordsByMonth, scope.goalIds, range);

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
