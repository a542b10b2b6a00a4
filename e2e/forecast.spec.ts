import { buildData, buildGoal, buildRecord, buildRule, buildTwoGoals } from '../test/builders';
import { expect, test } from './support/fixtures';

test("a new goal's plan opens a filled-in rule that puts it on track", async ({ app }) => {
  await app.launch({
    data: buildData({ goals: [buildGoal({ targetMinor: 5000, goalDate: '2027-02-05' })] }),
  });
  await app.pressButtons(/^Bike/);
  await app.expectText('too early to tell', 'Add $16.67 a week, or $50.00 a month, to make it');
  await app.pressButtons('Set up weekly', 'Save');
  await app.expectText("we estimate you'll get there around Jan 30, 2027");
  await app.pressButtons('Back');
  await app.expectText('On track');
});

test('cards say Behind, or the expected month without a goal date', async ({ app }) => {
  const rules = [buildRule(), buildRule({ id: 'second', goalId: 'trip' })];
  await app.launch({
    data: buildData({ goals: buildTwoGoals({ goalDate: '2027-03-15' }), rules }),
  });
  await expect(app.getControl(/^Bike/)).toContainText('Expected around Jun 2027');
  await expect(app.getControl(/^Trip/)).toContainText('Behind');
});

test('money is moved, and the move is edited and deleted from the other goal', async ({ app }) => {
  await app.launch({ data: buildData({ goals: buildTwoGoals(), records: [buildRecord(10_000)] }) });
  await app.pressButtons(/^Bike/, 'Goal menu', 'Move money');
  await app.fillFields({ Amount: '30' });
  await app.pressButtons('Save');
  await app.expectText('Balance $70.00');
  await app.pressButtons('Back', /^Trip/, /^Moved money/);
  await app.fillFields({ Amount: '45' });
  await app.pressButtons('Save');
  await app.expectText('Balance $45.00');
  await app.pressButtons(/^Moved money/, 'Delete move', 'Delete move');
  await app.expectText('Balance $0.00');
  expect((await app.readStoredState()).records).toHaveLength(1);
});

test('correcting the balance adds the difference as one record', async ({ app }) => {
  await app.launch({ data: buildData({ records: [buildRecord(10_000)] }) });
  await app.pressButtons(/^Bike/, 'Goal menu', 'Correct balance');
  await app.fillFields({ 'What is really there': '92.50' });
  await app.pressButtons('Save');
  await app.expectText('Balance $92.50', 'Balance correction −$7.50');
});

test('a finished goal keeps saying Reached after the purchase', async ({ app }) => {
  await app.launch({
    data: buildData({
      goals: [buildGoal({ goalDate: '2027-01-20' })],
      records: [buildRecord(50_000)],
    }),
  });
  await app.pressButtons(/^Bike/, 'Finish goal');
  await app.getControl('Record the purchase', 'switch').click();
  await app.pressButtons('Finish goal');
  await app.expectText('Balance $0.00');
  await app.relaunch('2027-06-01');
  await app.pressButtons('Archived');
  await app.expectText('Reached Jan 15, 2027 · USD 100 %');
});
