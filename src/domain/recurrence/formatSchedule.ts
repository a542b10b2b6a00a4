import type { TFunction } from 'i18next';

import { listWeekdays } from '../days';
import { formatWeekday } from '../formatDay';
import type { Schedule, WeekStart } from '../types';

export function formatSchedule(
  schedule: Schedule,
  weekStart: WeekStart,
  t: TFunction,
  locale: string,
): string {
  if (schedule.frequency === 'monthly') return t('rules.monthlyOn', { day: schedule.dayOfMonth });
  const weekdays = listWeekdays(weekStart)
    .filter((weekday) => schedule.weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, locale, 'weekdayShort'))
    .join(', ');
  return t('rules.weeklyOn', { count: schedule.everyWeeks, weekdays });
}
