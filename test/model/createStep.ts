import { isDeepStrictEqual } from 'node:util';

import { shiftDay, toModel } from './plainModel';

/**
 * Picks the random arguments of one command. `goal`, `record`, `rule`, `quickItem` and `category`
 * belong to the model, and `ids` and `recordKey` identify them in the app. `entry` and `input` are
 * the same new values in the model's and the app's shape.
 */
export function createStep(random, { model, data, today, key }) {
  const ids = {};
  function pickEntity(name, listName) {
    const index = Math.floor(random.nextFloat() * model[listName].length);
    ids[name] = data[listName][index]?.id;
    return model[listName][index];
  }
  const goal = pickEntity('goal', 'goals');
  const rule = pickEntity('rule', 'rules');
  const quickItem = pickEntity('quickItem', 'quickItems');
  const category = pickEntity('category', 'categories');

  // Choosing the kind first keeps rare kinds from being outnumbered.
  const kind = random.pickItem(['regular', 'regular', 'regular', 'move', 'opening', 'correction']);
  const recordKey = random.pickItem(
    Object.values(data.records)
      .flat()
      .filter((item) => item.kind === kind),
  );
  const expectedRecord =
    recordKey && toModel({ ...data, records: { month: [recordKey] } }).records[0];
  const record =
    recordKey &&
    model.records.find(
      (item) => item.date === recordKey.date && isDeepStrictEqual(item, expectedRecord),
    );

  const amountMinor = random.nextInteger(1, 30_000);
  const date = shiftDay(today, random.nextInteger(-90, 20));
  const repetition = random.pickItem([
    { frequency: 'monthly', dayOfMonth: random.nextInteger(1, 31), weekdays: [], everyWeeks: 1 },
    {
      frequency: 'weekly',
      dayOfMonth: null,
      weekdays: [random.nextInteger(0, 2), random.nextInteger(3, 6)],
      everyWeeks: random.nextInteger(1, 4),
    },
  ]);

  return {
    model,
    data,
    today,
    key,
    ids,
    goal,
    rule,
    quickItem,
    category,
    record,
    recordKey,
    date,
    isRare: random.nextFloat() < 0.1,
    entry: {
      goal: goal?.key,
      amount: category.kind === 'saving' ? amountMinor : -amountMinor,
      category: category.key,
      memo: key,
    },
    input: {
      goalId: ids.goal,
      type: category.kind,
      amountMinor,
      categoryId: ids.category,
      memo: key,
    },
    schedule: {
      ...repetition,
      startDate: date,
      endDate: random.pickItem([null, shiftDay(date, 120)]),
      active: random.nextFloat() < 0.8,
      isTopUp: false,
    },
  };
}
