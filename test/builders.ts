import { Buffer } from 'node:buffer';

import { toLocalNoon } from '../src/domain/days';
import { createInitialData } from '../src/domain/initialData';
import { createRecord } from '../src/domain/records/record';
import { groupRecordsByMonth } from '../src/domain/records/recordChanges';
import { TODAY } from './createServices';

let recordCount = 0;

export function buildNewGoal(overrides = {}) {
  return {
    name: 'Bike',
    icon: '🚲',
    targetMinor: 50_000,
    currency: 'USD',
    startDate: TODAY,
    goalDate: null,
    colorIndex: 0,
    ...overrides,
  };
}

/** The goal is created on its start date. */
export function buildGoal(overrides = {}) {
  const fields = buildNewGoal(overrides);
  const createdAt = toLocalNoon(fields.startDate).getTime();
  return {
    id: 'bike',
    sortOrder: 0,
    archived: false,
    reachedDate: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** A negative `signedMinor` gives an expense. */
export function buildRecordInput(signedMinor, overrides = {}) {
  const type = signedMinor > 0 ? 'saving' : 'expense';
  return {
    goalId: 'bike',
    type,
    amountMinor: Math.abs(signedMinor),
    date: TODAY,
    categoryId: null,
    memo: '',
    ...overrides,
  };
}

export function buildRecord(signedMinor, overrides = {}) {
  recordCount += 1;
  const fields = buildRecordInput(signedMinor, {
    categoryId: signedMinor > 0 ? null : 'other',
    ...overrides,
  });
  return createRecord(fields, { now: recordCount, createId: () => `record-${recordCount}` });
}

export function buildMove(amountMinor, sourceGoalId, destinationGoalId) {
  const link = { kind: 'move', moveId: `move-${recordCount}`, categoryId: null };
  return [
    buildRecord(-amountMinor, { ...link, goalId: sourceGoalId }),
    buildRecord(amountMinor, { ...link, goalId: destinationGoalId }),
  ];
}

/** The rule is weekly when `overrides` has weekdays, and otherwise monthly. */
export function buildRuleInput(overrides = {}) {
  const repetition = overrides.weekdays
    ? { frequency: 'weekly', dayOfMonth: null }
    : { frequency: 'monthly', dayOfMonth: 1, weekdays: [] };
  return {
    goalId: 'bike',
    type: 'saving',
    amountMinor: 10_000,
    categoryId: null,
    memo: '',
    everyWeeks: 1,
    startDate: TODAY,
    endDate: null,
    active: true,
    isTopUp: false,
    ...repetition,
    ...overrides,
  };
}

export function buildRule(overrides = {}) {
  return { id: 'rule', lastGeneratedDate: null, skippedDates: [], ...buildRuleInput(overrides) };
}

export function buildQuickItem(overrides = {}) {
  return {
    id: 'coffee',
    goalId: 'bike',
    label: 'Coffee skip',
    type: 'saving',
    amountMinor: 300,
    categoryId: null,
    sortOrder: 0,
    ...overrides,
  };
}

export function buildData({ goals = [buildGoal()], records = [], settings = {}, ...catalog } = {}) {
  const initialData = createInitialData('USD');
  return {
    ...initialData,
    ...catalog,
    goals,
    records: groupRecordsByMonth(records),
    settings: {
      ...initialData.settings,
      widgetGoalId: goals[0]?.id ?? null,
      hasCreatedGoal: goals.length > 0,
      ...settings,
    },
  };
}

export function buildTwoGoals(secondOverrides = {}) {
  return [
    buildGoal(),
    buildGoal({
      id: 'trip',
      name: 'Trip',
      icon: '✈️',
      colorIndex: 2,
      sortOrder: 1,
      ...secondOverrides,
    }),
  ];
}

export function buildPickedFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name: 'file', sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** The goal has ten days left on `TODAY`. */
export function buildWidgetSnapshot(overrides = {}) {
  return {
    goalId: 'bike',
    goalName: 'Bike',
    goalDate: '2027-01-25',
    colorIndex: 2,
    balanceText: '$150.00',
    targetText: '$500.00',
    progress: 0.3,
    daysLeft: 10,
    updatedAt: 0,
    ...overrides,
  };
}
