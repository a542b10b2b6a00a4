import * as v from 'valibot';

import { THEME_COLORS } from '../../../constants/colors';
import { isCurrencyCode } from '../../../constants/currencies';
import { WEEK_INTERVALS } from '../../../constants/limits';
import { APPEARANCES } from '../../../constants/themes';
import { listWeekdays } from '../../days';
import { MILESTONE_PERCENTS } from '../../goals/milestones';
import { checkAmount } from '../../money/parseAmount';
import { RECORD_KINDS, RECORD_TYPES } from '../../records/record';
import { FREQUENCIES } from '../../recurrence/rule';
import {
  checkDay,
  checkDayOfMonth,
  checkEndDay,
  checkMemo,
  checkName,
  checkWeekdays,
} from '../../validation/checks';

const MAX_TIMESTAMP = Date.UTC(9999, 0);

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const integer = v.pipe(v.number(), v.safeInteger());
const timestamp = v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(MAX_TIMESTAMP));
const amount = v.pipe(
  integer,
  v.check((minor) => !checkAmount(minor)),
);
const day = v.pipe(
  v.string(),
  v.check((text) => !checkDay(text)),
);
const name = v.pipe(
  v.string(),
  v.check((text) => !checkName(text)),
);
const memo = v.pipe(
  v.string(),
  v.check((text) => !checkMemo(text)),
);
const icon = v.pipe(v.string(), v.nonEmpty(), v.maxLength(16));
const currency = v.pipe(v.string(), v.check(isCurrencyCode));
const colorIndex = v.picklist([...THEME_COLORS.keys()]);
const recordType = v.picklist(RECORD_TYPES);

const entryFields = {
  id,
  goalId: id,
  type: recordType,
  amountMinor: amount,
  categoryId: v.nullable(id),
};

const goalSchema = v.pipe(
  v.object({
    id,
    name,
    icon,
    targetMinor: amount,
    currency,
    startDate: day,
    goalDate: v.nullable(day),
    colorIndex,
    sortOrder: integer,
    archived: v.boolean(),
    reachedDate: v.nullable(day),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  v.check((goal) => !checkEndDay(goal.goalDate, goal.startDate)),
);

const categorySchema = v.object({
  id,
  name,
  icon,
  kind: recordType,
  colorHex: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i)),
  sortOrder: integer,
});

const ruleSchema = v.pipe(
  v.object({
    ...entryFields,
    memo,
    frequency: v.picklist(FREQUENCIES),
    dayOfMonth: v.nullable(integer),
    weekdays: v.array(v.picklist(listWeekdays(0))),
    everyWeeks: v.picklist(WEEK_INTERVALS),
    startDate: day,
    endDate: v.nullable(day),
    active: v.boolean(),
    isTopUp: v.boolean(),
    lastGeneratedDate: v.nullable(day),
    skippedDates: v.array(day),
  }),
  v.check((rule) => !checkDayOfMonth(rule.dayOfMonth, rule.frequency)),
  v.check((rule) => !checkWeekdays(rule.weekdays, rule.frequency)),
  v.check((rule) => new Set(rule.weekdays).size === rule.weekdays.length),
  v.check((rule) => !checkEndDay(rule.endDate, rule.startDate)),
);

const settingsSchema = v.object({
  themeIndex: colorIndex,
  appearance: v.picklist(APPEARANCES),
  defaultCurrency: currency,
  weekStart: v.picklist([0, 1]),
  showFutureRecurring: v.boolean(),
  widgetGoalId: v.nullable(id),
  hasCreatedGoal: v.boolean(),
  lastBackupAt: v.nullable(timestamp),
  clockRepairDeclinedThrough: v.nullable(day),
});

export const recordSchema = v.object({
  ...entryFields,
  kind: v.picklist(RECORD_KINDS),
  date: day,
  memo,
  recurringRuleId: v.nullable(id),
  occurrenceDate: v.nullable(day),
  moveId: v.nullable(id),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const backupSchema = v.object({
  version: v.pipe(integer, v.minValue(1)),
  createdAt: timestamp,
  goals: v.array(goalSchema),
  categories: v.array(categorySchema),
  rules: v.array(ruleSchema),
  quickItems: v.array(v.object({ ...entryFields, label: name, sortOrder: integer })),
  milestones: v.array(
    v.object({ goalId: id, percent: v.picklist(MILESTONE_PERCENTS), shownAt: timestamp }),
  ),
  settings: settingsSchema,
  // Checked against recordSchema in batches.
  records: v.custom<unknown[]>(Array.isArray),
});
