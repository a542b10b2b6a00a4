import { startOfDay } from 'date-fns/startOfDay';
import type { TFunction } from 'i18next';

import { addDays, countDaysBetween, toLocalDay, toLocalNoon } from '../days';
import { formatDay } from '../formatDay';
import type { Day, Timestamp } from '../types';
import { createWidgetContent, type WidgetContent } from './widgetContent';
import type { WidgetSnapshot } from './widgetSnapshot';

export interface TimelineEntry {
  date: Date;
  props: WidgetContent;
}

// WidgetKit renders every entry in advance, under a tight memory limit.
const MAX_DAILY_ENTRY_COUNT = 60;

/** Returns an entry for `now` and one for each midnight at which the countdown changes. */
export function createWidgetTimeline(
  snapshot: WidgetSnapshot | null,
  now: Timestamp,
  t: TFunction,
  locale: string,
): TimelineEntry[] {
  function createEntry(day: Day): TimelineEntry {
    return { date: startOfDay(toLocalNoon(day)), props: createWidgetContent(snapshot, day, t) };
  }

  const today = toLocalDay(now);
  const entries = [{ ...createEntry(today), date: new Date(now) }];
  if (!snapshot?.goalDate || snapshot.progress === 1) return entries;

  const daysUntilOverdue = countDaysBetween(today, snapshot.goalDate) + 1;
  for (let offset = 1; offset <= Math.min(daysUntilOverdue, MAX_DAILY_ENTRY_COUNT); offset += 1) {
    entries.push(createEntry(addDays(today, offset)));
  }

  // The last daily entry may be shown for months, so it gives the date instead of a count.
  const lastFigures = entries.at(-1)?.props.figures;
  if (lastFigures && daysUntilOverdue > MAX_DAILY_ENTRY_COUNT) {
    lastFigures.countdownText = t('widget.dueBy', { date: formatDay(snapshot.goalDate, locale) });
    entries.push(createEntry(addDays(today, daysUntilOverdue)));
  }
  return entries;
}
