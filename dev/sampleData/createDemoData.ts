import { addDays, toLocalNoon } from '../../src/domain/days';
import { createGoal } from '../../src/domain/goals/goal';
import { summarizeGoal } from '../../src/domain/goals/goalSummary';
import { listPendingMilestones } from '../../src/domain/goals/milestones';
import { createInitialData } from '../../src/domain/initialData';
import { sumSignedAmounts } from '../../src/domain/records/balances';
import { createRecord } from '../../src/domain/records/record';
import { applyRecordChanges } from '../../src/domain/records/recordChanges';
import { computeCatchUp } from '../../src/domain/recurrence/catchUp';
import type { AppData, Day, QuickItem } from '../../src/domain/types';
import { createPaydayRule } from './createPaydayRule';
import { createRandom } from './random';
import { createSampleFields } from './sampleRecords';

const DEMO_GOALS = [
  {
    name: 'Trip to Japan',
    icon: '✈️',
    colorIndex: 0,
    targetMinor: 600_000,
    age: 400,
    daysLeft: 300,
    paydayMinor: 18_000,
    entryRate: 0.6,
  },
  {
    name: 'Emergency fund',
    icon: '☂️',
    colorIndex: 2,
    targetMinor: 1_000_000,
    age: 500,
    daysLeft: null,
    paydayMinor: 20_000,
    entryRate: 0.15,
  },
  {
    name: 'New bike',
    icon: '🚲',
    colorIndex: 7,
    targetMinor: 140_000,
    age: 120,
    daysLeft: 75,
    paydayMinor: 15_000,
    entryRate: 0.25,
  },
];

const DEMO_QUICK_ITEMS: Pick<QuickItem, 'label' | 'type' | 'amountMinor' | 'categoryId'>[] = [
  { label: 'Coffee skip', type: 'saving', amountMinor: 300, categoryId: null },
  { label: 'Walked', type: 'saving', amountMinor: 250, categoryId: null },
  { label: 'Snack', type: 'expense', amountMinor: 450, categoryId: 'food' },
];

export function createDemoData(today: Day): AppData {
  const random = createRandom(11);
  const { createId } = random;
  const data = createInitialData('USD');

  for (const { age, daysLeft, paydayMinor, entryRate, ...fields } of DEMO_GOALS) {
    const startDate = addDays(today, -age);
    const goalDate = daysLeft === null ? null : addDays(today, daysLeft);
    const context = { today, now: toLocalNoon(startDate).getTime(), createId };
    const goal = createGoal(
      { ...fields, currency: 'USD', startDate, goalDate },
      data.goals,
      context,
    );
    const goalId = goal.id;
    const rule = createPaydayRule({
      id: createId(),
      goalId,
      amountMinor: paydayMinor,
      dayOfMonth: 1 + 12 * data.goals.length,
      startDate,
    });

    const { records, rules } = computeCatchUp({ goals: [goal], rules: [rule] }, context);
    records.push(
      createRecord(
        {
          goalId,
          type: 'saving',
          kind: 'opening',
          amountMinor: goal.targetMinor / 10,
          date: startDate,
        },
        context,
      ),
    );
    for (let offset = 1; offset <= age; offset += 1) {
      if (random.nextFloat() > entryRate) continue;
      records.push(
        createRecord(
          { ...createSampleFields(random), goalId, date: addDays(startDate, offset) },
          context,
        ),
      );
    }

    const { progressPercent } = summarizeGoal(goal, sumSignedAmounts(records), today);
    for (const percent of listPendingMilestones([], goalId, progressPercent)) {
      data.milestones.push({ goalId, percent, shownAt: context.now });
    }
    for (const item of DEMO_QUICK_ITEMS) {
      data.quickItems.push({ ...item, id: createId(), goalId, sortOrder: data.quickItems.length });
    }
    data.goals.push(goal);
    data.rules.push(...rules);
    data.records = applyRecordChanges(data.records, { added: records });
  }

  return {
    ...data,
    settings: {
      ...data.settings,
      widgetGoalId: data.goals[0]?.id ?? null,
      hasCreatedGoal: true,
      showFutureRecurring: true,
    },
  };
}
