import { addDays, addMonthsToDay, countDaysBetween, getLaterDay, MONTHS_PER_YEAR } from '../days';
import type { Total } from '../money/total';
import type { Day, Goal, RecordsByMonth, RecurringRule } from '../types';
import { computePace } from './pace';
import { collectScheduledAmounts, projectBalances, type Projection } from './projection';

export interface Forecast {
  /** "none" means that it is too early to tell. */
  basis: 'pace' | 'schedule' | 'none';
  /** Each date is null when it is more than ten years away. */
  date: Day | null;
  earlyDate: Day | null;
  lateDate: Day | null;
  /** True when the date is too uncertain to be shown by itself. */
  isRangeOnly: boolean;
  /** Null without a goal date. */
  isOnTrack: boolean | null;
  /** The amount missing on the goal date. 0 when on track, overdue or without a goal date. */
  shortfall: number;
  projection: Projection;
}

const HORIZON_MONTHS = 10 * MONTHS_PER_YEAR;

/** `balanceToday` excludes records dated later. `rules` are the goal's rules. */
export function computeForecast(
  goal: Goal,
  balanceToday: Total,
  recordsByMonth: RecordsByMonth,
  rules: readonly RecurringRule[],
  today: Day,
): Forecast {
  const { goalDate, targetMinor } = goal;
  const horizon = addMonthsToDay(today, HORIZON_MONTHS);
  const projection = {
    startBalance: Number(balanceToday),
    scheduledAmounts: collectScheduledAmounts(
      goal.id,
      recordsByMonth,
      rules,
      today,
      getLaterDay(horizon, goalDate ?? horizon),
    ),
    pace: computePace(goal, recordsByMonth, rules, today),
  };

  function projectToTarget(
    lastDay: Day,
    spreadFactor: number,
  ): { offset: number; missing: number } {
    const balances = projectBalances(projection, {
      dayCount: countDaysBetween(today, lastDay),
      spreadFactor,
      stopBalance: targetMinor,
    });
    const missing = Math.max(targetMinor - (balances.at(-1) ?? 0), 0);
    return { offset: missing === 0 ? balances.length - 1 : Infinity, missing };
  }

  const toDay = (offset: number): Day | null =>
    offset === Infinity ? null : addDays(today, offset);
  const expectedOffset = projectToTarget(horizon, 0).offset;
  const earlyOffset = projection.pace?.spread ? projectToTarget(horizon, 1).offset : expectedOffset;
  const lateOffset = projection.pace?.spread ? projectToTarget(horizon, -1).offset : expectedOffset;
  const hasTimeLeft = goalDate !== null && goalDate >= today;
  const shortfall = hasTimeLeft ? projectToTarget(goalDate, 0).missing : 0;
  const basisWithoutPace = projection.scheduledAmounts.size > 0 ? 'schedule' : 'none';

  return {
    basis: projection.pace ? 'pace' : basisWithoutPace,
    date: toDay(expectedOffset),
    earlyDate: toDay(earlyOffset),
    lateDate: toDay(lateOffset),
    isRangeOnly: lateOffset > 2 * expectedOffset,
    isOnTrack: goalDate === null ? null : hasTimeLeft && shortfall === 0,
    shortfall,
    projection,
  };
}
