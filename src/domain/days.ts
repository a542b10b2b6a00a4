import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Day, DayRange, Month, WeekStart } from './types';

// Day arithmetic runs in UTC, where no day is skipped and every day has 24 hours.
const MS_PER_DAY = 86_400_000;
const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const DAY_SUFFIXES = Array.from(
  { length: 31 },
  (_, index) => `-${String(index + 1).padStart(2, '0')}`,
);

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export function toEpochDay(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): Day {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the day that `instant` falls on in the device's time zone. */
export function toLocalDay(instant: Date | number): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon, which exists even where daylight saving skips midnight. */
export function toLocalNoon(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

export function isValidDay(text: string): boolean {
  return DAY_PATTERN.test(text) && getDayOfMonth(text) <= countDaysInMonth(getMonth(text));
}

export function addDays(day: Day, dayCount: number): Day {
  return fromEpochDay(toEpochDay(day) + dayCount);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function getEarlierDay(first: Day, second: Day): Day {
  return first < second ? first : second;
}

export function getLaterDay(first: Day, second: Day): Day {
  return first > second ? first : second;
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function getYear(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 4));
}

/** 0 is Sunday. */
export function getWeekday(day: Day): number {
  return new Date(day).getUTCDay();
}

export function addMonths(month: Month, monthCount: number): Month {
  const monthIndex = getYear(month) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1 + monthCount;
  const year = String(Math.floor(monthIndex / MONTHS_PER_YEAR)).padStart(4, '0');
  return `${year}-${String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0')}`;
}

export function countDaysInMonth(month: Month): number {
  const year = getYear(month);
  const monthNumber = Number(month.slice(5));
  return (Date.UTC(year, monthNumber) - Date.UTC(year, monthNumber - 1)) / MS_PER_DAY;
}

/** A `dayOfMonth` past the end of `month` is clamped to its last day. */
export function getDayInMonth(month: Month, dayOfMonth: number): Day {
  const clampedDay = Math.min(dayOfMonth, countDaysInMonth(month));
  return `${month}-${String(clampedDay).padStart(2, '0')}`;
}

export function addMonthsToDay(day: Day, monthCount: number): Day {
  return getDayInMonth(addMonths(getMonth(day), monthCount), getDayOfMonth(day));
}

export function getMonthRange(month: Month): DayRange {
  return { from: `${month}-01`, to: `${month}-${countDaysInMonth(month)}` };
}

export function getWeekRange(day: Day, weekStart: WeekStart): DayRange {
  const from = addDays(day, -((getWeekday(day) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK));
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

/** Returns the weekday numbers in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK);
}

/** Joins strings instead of formatting a Date per day, which would dominate a month's report. */
export function listDays({ from, to }: DayRange): Day[] {
  const firstMonth = getMonth(from);
  const lastMonth = getMonth(to);
  const days: Day[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    const first = month === firstMonth ? getDayOfMonth(from) : 1;
    const last = month === lastMonth ? getDayOfMonth(to) : countDaysInMonth(month);
    for (const suffix of DAY_SUFFIXES.slice(first - 1, last)) days.push(month + suffix);
  }
  return days;
}

export function listMonthsOfYear(year: number): Month[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, offset) => addMonths(`${year}-01`, offset));
}
