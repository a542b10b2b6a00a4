import {
  buildData,
  buildGoal,
  buildMove,
  buildRecord,
  buildTwoGoals,
} from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { TestApp } from '../../../test/TestApp';
import { correctBalance, saveMove } from '../thunks/adjustmentThunks';
import { deleteGoal, finishGoal, updateGoal } from '../thunks/goalThunks';
import { deleteRecord } from '../thunks/recordThunks';

const MOVE_INPUT = {
  goalId: 'bike',
  destinationGoalId: 'trip',
  amountMinor: 700,
  date: TODAY,
  memo: '',
};

function openWithMove() {
  return TestApp.open({
    data: buildData({ goals: buildTwoGoals(), records: buildMove(700, 'bike', 'trip') }),
  });
}

test('a move changes both balances in one write', async () => {
  const app = await TestApp.open({ data: buildData({ goals: buildTwoGoals() }) });
  await app.dispatch(saveMove(MOVE_INPUT));
  expect([app.getSummary('bike').balance, app.getSummary('trip').balance]).toEqual([-700, 700]);
  expect(app.storage.listMutations()).toHaveLength(1);
});

test('a move between currencies is refused', async () => {
  const app = await TestApp.open({
    data: buildData({ goals: buildTwoGoals({ currency: 'EUR' }) }),
  });
  await expect(app.dispatch(saveMove(MOVE_INPUT))).rejects.toThrow('Cannot move');
});

test('both records of a move are edited together', async () => {
  const app = await openWithMove();
  const changes = { amountMinor: 900, date: '2026-12-01' };
  await app.dispatch(saveMove({ ...MOVE_INPUT, ...changes }, app.records[1]));
  expect(app.records).toMatchObject([changes, changes]);
});

test('both records of a move are deleted together', async () => {
  const app = await openWithMove();
  await app.dispatch(deleteRecord(app.records[0]));
  expect(app.records).toEqual([]);
});

test.each([
  ['is deleted', deleteGoal('bike')],
  ['changes currency', updateGoal('bike', { currency: 'JPY' })],
])('the other record of a move becomes regular when its goal %s', async (_name, thunk) => {
  const app = await openWithMove();
  await app.dispatch(thunk);
  expect(app.records.at(-1)).toMatchObject({
    goalId: 'trip',
    amountMinor: 700,
    kind: 'regular',
    moveId: null,
  });
});

test.each([
  [12_550, 'saving', 2550],
  [0, 'expense', 10_000],
])(
  'correcting 100.00 to %d adds one %s and ignores later records',
  async (actual, type, amountMinor) => {
    const app = await TestApp.open({
      data: buildData({ records: [buildRecord(10_000), buildRecord(999, { date: '2027-02-01' })] }),
    });
    await app.dispatch(correctBalance('bike', actual));
    expect(app.records.filter(({ kind }) => kind === 'correction')).toMatchObject([
      { type, amountMinor, categoryId: null, date: TODAY },
    ]);
  },
);

test('a finished goal stays reached, with its date, after the purchase and the goal date', async () => {
  const records = [
    buildRecord(50_000, { date: '2027-01-10' }),
    buildRecord(100, { date: '2027-01-12' }),
  ];
  const app = await TestApp.open({
    data: buildData({ goals: [buildGoal({ goalDate: '2027-01-20' })], records }),
  });
  await app.dispatch(
    finishGoal('bike', { amountMinor: 50_100, categoryId: 'shopping', memo: 'Bike' }),
  );
  await app.launchOn('2027-06-01');
  expect(app.data.goals[0]).toMatchObject({ archived: true, reachedDate: '2027-01-10' });
  expect(app.getSummary()).toMatchObject({ balance: 0, status: 'reached', progressPercent: 100 });
});
