import { previewImport } from '../../../test/fileHelpers';
import { toLocalNoon } from '../days';

const timeStamp = toLocalNoon('2026-03-25').getTime();

function buildFile({ transactions = [], ...goalFields }) {
  const goal = {
    title: 'Laptop',
    targetAmount: 999.99,
    deadline: 0,
    archived: false,
    ...goalFields,
  };
  return JSON.stringify({ version: 2, data: [{ goal, transactions }] });
}

test('reads deposits and withdrawals to the cent', async () => {
  const transactions = [
    { type: 'Deposit', timeStamp, amount: 0.1 + 0.2, notes: 'Coins' },
    { type: 'Withdraw', timeStamp, amount: 19.99, notes: '' },
  ];
  expect((await previewImport(buildFile({ transactions }))).rows).toMatchObject([
    { date: '2026-03-25', type: 'saving', amountMinor: 30, memo: 'Coins' },
    { date: '2026-03-25', type: 'expense', amountMinor: 1999 },
  ]);
});

test('asks for the currency and creates the goal in it', async () => {
  expect(
    await previewImport(buildFile({ archived: true }), { newGoalCurrency: 'EUR' }),
  ).toMatchObject({
    questions: [{ topic: 'currency' }],
    newGoals: [{ name: 'Laptop', currency: 'EUR', targetMinor: 99_999, archived: true }],
  });
});

test.each([
  [0, null],
  ['', null],
  [timeStamp, '2026-03-25'],
  ['04/03/2026', '2026-03-04'],
  ['2026/03/04', '2026-03-04'],
])('reads the deadline %p', async (deadline, expected) => {
  expect((await previewImport(buildFile({ deadline }))).newGoals[0].goalDate).toBe(expected);
});

test('lists an invalid transaction', async () => {
  const preview = await previewImport(
    buildFile({ transactions: [{ type: 'Invalid', timeStamp, amount: 1, notes: '' }] }),
  );
  expect(preview.skipped).toMatchObject([{ line: 1, code: 'typeUnknown' }]);
});
