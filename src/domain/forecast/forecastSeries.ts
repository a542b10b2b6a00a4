import { addDays, countDaysBetween, getEarlierDay, getLaterDay } from '../days';
import { sumSignedAmounts } from '../records/balances';
import { listGoalRecordsInRange } from '../records/goalRecords';
import { getSignedAmount } from '../records/record';
import type { Day, DayRange, Goal, GoalRecord, RecordsByMonth } from '../types';
import type { Forecast } from './forecast';
import { projectBalances } from './projection';

/** `index` counts days from the start of the series. */
interface BalancePoint {
  index: number;
  value: number;
}

export interface ForecastSeries {
  range: DayRange;
  lastIndex: number;
  goalDateIndex: number | null;
  actual: BalancePoint[];
  projected: BalancePoint[];
}

const MAX_PAST_DAYS = 365;
const MIN_FUTURE_DAYS = 7;
const UNBOUNDED_FUTURE_DAYS = 182;
const SAMPLE_COUNT = 40;

/** Returns evenly spaced offsets from 0 to `dayCount`, both included. */
function sampleOffsets(dayCount: number): number[] {
  return [
    ...new Set(
      Array.from({ length: SAMPLE_COUNT + 1 }, (_, step) =>
        Math.round((step * dayCount) / SAMPLE_COUNT),
      ),
    ),
  ];
}

function sampleActualBalances(
  records: readonly GoalRecord[],
  closingBalance: number,
  { from, to }: DayRange,
): BalancePoint[] {
  let balance = closingBalance - Number(sumSignedAmounts(records));
  let recordIndex = 0;
  return sampleOffsets(countDaysBetween(from, to)).map((index) => {
    const day = addDays(from, index);
    for (
      let record = records[recordIndex];
      record && record.date <= day;
      record = records[recordIndex]
    ) {
      balance += getSignedAmount(record);
      recordIndex += 1;
    }
    return { index, value: balance };
  });
}

export function buildForecastSeries(
  goal: Goal,
  { date, projection }: Forecast,
  recordsByMonth: RecordsByMonth,
  today: Day,
): ForecastSeries {
  const earliestDay = addDays(today, -MAX_PAST_DAYS);
  const records = listGoalRecordsInRange(recordsByMonth, goal.id, { from: earliestDay, to: today });
  const from = getLaterDay(earliestDay, getEarlierDay(goal.startDate, records[0]?.date ?? today));
  const upcomingDays = [date, goal.goalDate].filter(
    (day): day is Day => day !== null && day >= today,
  );
  const to = upcomingDays.reduce(
    getLaterDay,
    addDays(today, upcomingDays.length > 0 ? MIN_FUTURE_DAYS : UNBOUNDED_FUTURE_DAYS),
  );

  const todayIndex = countDaysBetween(from, today);
  const dayCount = countDaysBetween(today, to);
  const balances = projectBalances(projection, { dayCount });
  return {
    range: { from, to },
    lastIndex: todayIndex + dayCount,
    goalDateIndex:
      goal.goalDate !== null && goal.goalDate >= from
        ? countDaysBetween(from, goal.goalDate)
        : null,
    actual: sampleActualBalances(records, projection.startBalance, { from, to: today }),
    projected: sampleOffsets(dayCount).map((offset) => ({
      index: todayIndex + offset,
      value: balances[offset] ?? 0,
    })),
  };
}
