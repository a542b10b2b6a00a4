import { addDays, getLaterDay, toLocalDay } from '../days';
import { filterRecords } from '../records/recordQueries';
import type { AppData, Day, GoalRecord, RecurringRule } from '../types';
import { addSkippedDates } from './rule';

export interface ClockRepair {
  /** The latest day that a rule has generated through. */
  generatedThrough: Day;
  removedRecords: GoalRecord[];
  rewoundRules: RecurringRule[];
}

// Travel between time zones can move the local day back by up to two days.
const TOLERANCE_DAYS = 2;

/** Plans the repair after the clock ran ahead. Null when none is needed or it was declined. */
export function planClockRepair(
  { goals, rules, records, settings }: AppData,
  today: Day,
): ClockRepair | null {
  const generatedThrough = rules
    .map(({ lastGeneratedDate }) => lastGeneratedDate ?? today)
    .reduce(getLaterDay, today);
  const acceptedThrough = getLaterDay(
    addDays(today, TOLERANCE_DAYS),
    settings.clockRepairDeclinedThrough ?? today,
  );
  if (generatedThrough <= acceptedThrough) return null;

  // A day before all the data means that the clock is wrong now, and the history is right.
  const isClockBehind =
    goals.every(({ createdAt }) => today < toLocalDay(createdAt)) &&
    rules.every(({ startDate }) => today < startDate);
  if (isClockBehind) return null;

  const repair: ClockRepair = { generatedThrough, removedRecords: [], rewoundRules: [] };
  for (const rule of rules.filter(
    ({ lastGeneratedDate }) => (lastGeneratedDate ?? today) > today,
  )) {
    const editedDays: Day[] = [];
    for (const record of filterRecords(
      records,
      ({ recurringRuleId }) => recurringRuleId === rule.id,
    )) {
      if (record.occurrenceDate === null || record.occurrenceDate <= today) continue;
      if (record.updatedAt === record.createdAt) repair.removedRecords.push(record);
      else editedDays.push(record.occurrenceDate);
    }
    repair.rewoundRules.push({ ...addSkippedDates(rule, editedDays), lastGeneratedDate: today });
  }
  return repair;
}
