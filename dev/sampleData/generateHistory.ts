import { GOAL_ICONS } from '../../src/constants/emoji';
import { addDays, getDayOfMonth, toLocalNoon } from '../../src/domain/days';
import { createGoal, getDefaultColorIndex } from '../../src/domain/goals/goal';
import { createInitialData } from '../../src/domain/initialData';
import { createRecord } from '../../src/domain/records/record';
import { groupRecordsByMonth } from '../../src/domain/records/recordChanges';
import type { AppData, Day, Goal } from '../../src/domain/types';
import { createPaydayRule } from './createPaydayRule';
import { createRandom } from './random';
import { createSampleFields } from './sampleRecords';

export const HISTORY_SHAPES = {
  typical: { goalCount: 5, isOneMonth: false, memoPhraseCount: 1 },
  oneGoal: { goalCount: 1, isOneMonth: false, memoPhraseCount: 1 },
  manyGoals: { goalCount: 100, isOneMonth: false, memoPhraseCount: 1 },
  oneMonth: { goalCount: 5, isOneMonth: true, memoPhraseCount: 1 },
  longMemos: { goalCount: 5, isOneMonth: false, memoPhraseCount: 40 },
};

export type HistoryShape = keyof typeof HISTORY_SHAPES;

interface HistoryOptions {
  recordCount: number;
  today: Day;
  shape?: HistoryShape;
  seed?: number;
}

const TEN_YEARS_IN_DAYS = 3652;

/** Generates `recordCount` records that end on `today`. */
export function generateHistory({
  recordCount,
  today,
  shape = 'typical',
  seed = 1,
}: HistoryOptions): AppData {
  const { goalCount, isOneMonth, memoPhraseCount } = HISTORY_SHAPES[shape];
  const random = createRandom(seed);
  const dayCount = isOneMonth ? getDayOfMonth(today) : TEN_YEARS_IN_DAYS;
  const startDate = addDays(today, 1 - dayCount);
  const context = { today, now: toLocalNoon(startDate).getTime(), createId: random.createId };

  const goals: Goal[] = [];
  for (let index = 0; index < goalCount; index += 1) {
    const fields = {
      name: `Goal ${index + 1}`,
      icon: random.pickItem(GOAL_ICONS),
      targetMinor: Math.ceil(recordCount / goalCount + 100) * 800,
      currency: 'USD',
      startDate,
      goalDate: addDays(today, random.nextInteger(30, 1000)),
      colorIndex: getDefaultColorIndex(index),
    };
    goals.push(createGoal(fields, goals, context));
  }

  const days = Array.from({ length: dayCount }, (_, offset) => addDays(startDate, offset));
  const records = Array.from({ length: recordCount }, () => {
    const fields = createSampleFields(random);
    const extraPhrases = Array.from(
      { length: memoPhraseCount - 1 },
      () => createSampleFields(random).memo,
    );
    // A reference number makes most memos distinct, as in a bank's export.
    const memo =
      fields.memo && [fields.memo, ...extraPhrases, random.nextInteger(1, 99_999)].join(' ');
    const date = random.pickItem(days);
    const now = Date.parse(date) + random.nextInteger(0, 86_399_999);
    return createRecord(
      { ...fields, memo, date, goalId: random.pickItem(goals).id },
      { ...context, now },
    );
  });

  const initialData = createInitialData('USD');
  return {
    ...initialData,
    goals,
    records: groupRecordsByMonth(records),
    rules: goals.map(({ id: goalId }, index) =>
      createPaydayRule({
        id: random.createId(),
        goalId,
        amountMinor: 5000,
        startDate: today,
        lastGeneratedDate: today,
        ...(index % 2 === 0 && { weekdays: [5] }),
      }),
    ),
    quickItems: goals.map(({ id: goalId }, sortOrder) => ({
      id: random.createId(),
      goalId,
      label: 'Coffee skip',
      type: 'saving',
      amountMinor: 300,
      categoryId: null,
      sortOrder,
    })),
    settings: { ...initialData.settings, widgetGoalId: goals[0]?.id ?? null, hasCreatedGoal: true },
  };
}
