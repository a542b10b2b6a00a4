import {
  buildData,
  buildGoal,
  buildNewGoal,
  buildQuickItem,
  buildRecord,
  buildRecordInput,
  buildRule,
  buildTwoGoals,
} from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { TestApp } from '../../../test/TestApp';
import { MAX_AMOUNT_MINOR } from '../../constants/limits';
import { changeGoalCurrency } from '../../domain/goals/currencyChange';
import { selectFutureNet, selectTotalsSaved } from '../selectors/goalSelectors';
import {
  addGoal,
  deleteGoal,
  flagMilestones,
  reorderGoals,
  updateGoal,
} from '../thunks/goalThunks';
import { addRecord } from '../thunks/recordThunks';
import { updateSettings } from '../thunks/settingsThunks';

test.each([
  ['EUR', 'EUR'],
  [null, 'USD'],
  ['XXX', 'USD'],
])('the region currency %s gives the default %s', async (currencyCode, expected) => {
  expect((await TestApp.open({ currencyCode })).data.settings.defaultCurrency).toBe(expected);
});

test('changing the default currency leaves existing goals alone', async () => {
  const app = await TestApp.open({ data: buildData() });
  await app.dispatch(updateSettings({ defaultCurrency: 'JPY' }));
  expect(app.data.goals[0].currency).toBe('USD');
});

test('an amount already saved becomes an opening record, never dated later than today', async () => {
  const app = await TestApp.open();
  const goalId = await app.dispatch(addGoal(buildNewGoal({ startDate: '2027-03-01' }), 12_000));
  expect(app.records).toMatchObject([
    { goalId, type: 'saving', kind: 'opening', amountMinor: 12_000, date: TODAY },
  ]);
});

test('a record dated later counts, and is reported separately', async () => {
  const app = await TestApp.open({
    data: buildData({ records: [buildRecord(10_000), buildRecord(5000, { date: '2027-01-16' })] }),
  });
  expect(app.getSummary().balance).toBe(15_000);
  expect(selectFutureNet(app.state, app.data.goals[0])).toBe(5000);
});

test("a record before the start date counts without changing the average's divisor", async () => {
  const app = await TestApp.open({
    data: buildData({ records: [buildRecord(900, { date: '2020-01-01' })] }),
  });
  expect(app.getSummary()).toMatchObject({ balance: 900, averagePerDay: 900 });
});

test('a balance stays exact beyond 2^53', async () => {
  const records = Array.from({ length: 9009 }, () => buildRecord(MAX_AMOUNT_MINOR));
  const app = await TestApp.open({ data: buildData({ records }) });
  expect(String(app.getSummary().balance)).toBe('9008999999990991');
});

test('the total saved is grouped by currency', async () => {
  const data = buildData({
    goals: buildTwoGoals({ currency: 'JPY' }),
    records: [buildRecord(100), buildRecord(7, { goalId: 'trip' })],
  });
  expect(selectTotalsSaved((await TestApp.open({ data })).state)).toEqual([
    { currency: 'USD', total: 100 },
    { currency: 'JPY', total: 7 },
  ]);
});

test('reordering keeps the position of an archived goal', async () => {
  const goals = ['a', 'b', 'c'].map((id, sortOrder) =>
    buildGoal({ id, sortOrder, archived: id === 'b' }),
  );
  const app = await TestApp.open({ data: buildData({ goals }) });
  await app.dispatch(reorderGoals(['c', 'a']));
  expect(app.data.goals.map(({ id, sortOrder }) => id + sortOrder)).toEqual(['c0', 'b1', 'a2']);
});

test('deleting a goal removes all that belongs to it and nothing else', async () => {
  const otherRecord = buildRecord(5, { goalId: 'trip' });
  const app = await TestApp.open({
    data: buildData({
      goals: buildTwoGoals(),
      records: [buildRecord(100), otherRecord],
      rules: [buildRule()],
      quickItems: [buildQuickItem()],
      milestones: [{ goalId: 'bike', percent: 25, shownAt: 0 }],
    }),
  });
  await app.dispatch(deleteGoal('bike'));
  expect(app.data).toMatchObject({
    goals: [{ id: 'trip' }],
    rules: [],
    quickItems: [],
    milestones: [],
  });
  expect(app.records).toEqual([otherRecord]);
});

describe('changing the currency', () => {
  test('keeps the face value of the target, records, rules and quick items', async () => {
    const app = await TestApp.open({
      data: buildData({
        records: [buildRecord(20_000)],
        rules: [buildRule()],
        quickItems: [buildQuickItem()],
      }),
    });
    await app.dispatch(updateGoal('bike', { currency: 'JPY' }));
    expect(app.data).toMatchObject({
      goals: [{ currency: 'JPY', targetMinor: 500 }],
      rules: [{ amountMinor: 100 }],
      quickItems: [{ amountMinor: 3 }],
    });
    expect(app.records).toMatchObject([{ amountMinor: 200 }]);
  });

  test('reports both balances and the number of rounded amounts', () => {
    const data = buildData({ records: [buildRecord(1050), buildRecord(249), buildRecord(100)] });
    expect(changeGoalCurrency(data, data.goals[0], { currency: 'JPY' })).toMatchObject({
      balanceBefore: 1399,
      balanceAfter: 14,
      roundedCount: 2,
    });
  });

  test.each([
    [49, 'JPY', 'currencyChangeToZero'],
    [MAX_AMOUNT_MINOR, 'KWD', 'currencyChangeOverLimit'],
  ])('is refused for %d minor units in %s', async (amount, currency, code) => {
    const data = buildData({ records: [buildRecord(amount)] });
    const app = await TestApp.open({ data });
    await expect(app.dispatch(updateGoal('bike', { currency }))).rejects.toThrow(code);
    expect(app.data).toEqual(data);
  });
});

describe('milestones', () => {
  async function addAndFlag(app, signedMinor) {
    await app.dispatch(addRecord(buildRecordInput(signedMinor)));
    return app.dispatch(flagMilestones('bike'));
  }

  test('several crossed at once are all flagged, and the highest is announced', async () => {
    const app = await TestApp.open({ data: buildData() });
    expect(await addAndFlag(app, 40_000)).toBe(75);
    expect(app.data.milestones.map(({ percent }) => percent)).toEqual([25, 50, 75]);
  });

  test('one that is crossed again is not announced again', async () => {
    const app = await TestApp.open({ data: buildData() });
    expect([
      await addAndFlag(app, 13_000),
      await addAndFlag(app, -1000),
      await addAndFlag(app, 1000),
    ]).toEqual([25, undefined, undefined]);
  });

  test('one crossed by a lower target is announced', async () => {
    const app = await TestApp.open({ data: buildData({ records: [buildRecord(1000)] }) });
    await app.dispatch(updateGoal('bike', buildNewGoal({ targetMinor: 2000 })));
    expect(await app.dispatch(flagMilestones('bike'))).toBe(50);
  });
});
