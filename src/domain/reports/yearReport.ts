import { getMonth, getMonthRange, listMonthsOfYear } from '../days';
import { addTotals, type Total } from '../money/total';
import { sumMonthByGoal } from '../records/balances';
import type { Day, Month, RecordsByMonth } from '../types';
import type { GoalScope } from './goalScope';
import { combineTotals, computeBucket, type PeriodBucket, type PeriodTotals } from './periodTotals';

export interface YearReport {
  totals: PeriodTotals;
  months: PeriodBucket[];
  /** Carried from earlier years. */
  openingBalance: Total;
  /** Month-end balances, up to the present month or the last record, whichever is later. */
  balances: Total[];
}

function scanHistory(
  recordsByMonth: RecordsByMonth,
  scope: GoalScope,
  firstMonth: Month,
): { openingBalance: Total; lastRecordMonth: Month } {
  let openingBalance: Total = 0;
  let lastRecordMonth = '';
  for (const month of Object.keys(recordsByMonth)) {
    sumMonthByGoal(recordsByMonth[month] ?? []).forEach((net, goalId) => {
      if (!scope.goalIds.has(goalId)) return;
      if (month < firstMonth) openingBalance = addTotals(openingBalance, net);
      if (month > lastRecordMonth) lastRecordMonth = month;
    });
  }
  return { openingBalance, lastRecordMonth };
}

export function buildYearReport(
  recordsByMonth: RecordsByMonth,
  scope: GoalScope,
  year: number,
  today: Day,
): YearReport {
  const { openingBalance, lastRecordMonth } = scanHistory(recordsByMonth, scope, `${year}-01`);
  const months: PeriodBucket[] = [];
  const balances: Total[] = [];
  for (const month of listMonthsOfYear(year)) {
    const totals = computeBucket(recordsByMonth[month] ?? [], scope, getMonthRange(month));
    months.push(totals);
    if (month <= getMonth(today) || month <= lastRecordMonth) {
      balances.push(addTotals(balances.at(-1) ?? openingBalance, totals.net));
    }
  }
  return { totals: combineTotals(months), months, openingBalance, balances };
}
