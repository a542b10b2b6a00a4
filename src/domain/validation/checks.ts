import {
  MAX_DAY,
  MAX_MEMO_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RECORD_YEARS_AHEAD,
  MIN_DAY,
} from '../../constants/limits';
import type { validation } from '../../locales/en/validation';
import { addMonthsToDay, isValidDay, MONTHS_PER_YEAR } from '../days';
import { exceedsLength } from '../text';
import type { Day, Schedule } from '../types';

/** Each code is the key of its message. */
export type ValidationCode = keyof typeof validation;

type DayError = 'dayInvalid' | 'dayTooEarly' | 'dayTooLate';

export function checkName(name: string): ValidationCode | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'nameMissing';
  return exceedsLength(trimmedName, MAX_NAME_LENGTH) ? 'nameTooLong' : null;
}

export function checkMemo(memo: string): 'memoTooLong' | null {
  return exceedsLength(memo, MAX_MEMO_LENGTH) ? 'memoTooLong' : null;
}

export function checkDay(day: string): DayError | null {
  if (!isValidDay(day)) return 'dayInvalid';
  if (day < MIN_DAY) return 'dayTooEarly';
  return day > MAX_DAY ? 'dayTooLate' : null;
}

export function checkRecordDay(day: string, today: Day): DayError | 'dayTooFarAhead' | null {
  const isTooFarAhead =
    day > today && day > addMonthsToDay(today, MAX_RECORD_YEARS_AHEAD * MONTHS_PER_YEAR);
  return checkDay(day) ?? (isTooFarAhead ? 'dayTooFarAhead' : null);
}

/** Checks a goal date or a rule's end date. Both are optional. */
export function checkEndDay(endDay: string | null, startDay: Day): ValidationCode | null {
  if (endDay === null) return null;
  return checkDay(endDay) ?? (endDay < startDay ? 'dayBeforeStart' : null);
}

export function checkDayOfMonth(
  dayOfMonth: number | null,
  frequency: Schedule['frequency'],
): ValidationCode | null {
  const isInRange = dayOfMonth !== null && dayOfMonth >= 1 && dayOfMonth <= 31;
  return frequency === 'monthly' && !isInRange ? 'dayOfMonthInvalid' : null;
}

export function checkWeekdays(
  weekdays: readonly number[],
  frequency: Schedule['frequency'],
): ValidationCode | null {
  return frequency === 'weekly' && weekdays.length === 0 ? 'weekdaysMissing' : null;
}
