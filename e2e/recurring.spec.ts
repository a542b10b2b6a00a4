import { buildData, buildGoal, buildRule } from '../test/builders';
import { expect, test } from './support/fixtures';

async function openRules(app, rules) {
  await app.launch({ data: buildData({ rules }) });
  await app.pressButtons(/^Bike/, 'Goal menu', 'Recurring rules');
}

test('a back-dated rule says what it adds before Save', async ({ app }) => {
  await openRules(app, []);
  await app.pressButtons('New rule');
  await app.fillFields({ Amount: '100', 'Day of the month': '1' });
  await app.pickDate('Start date', '2024-02-01');
  await app.expectText('Adds 36 records, $3,600.00');
});

test('a fortnightly rule shows its next three dates', async ({ app }) => {
  await openRules(app, []);
  await app.pressButtons('New rule');
  await app.chooseOption('Weekly');
  await app.chooseOption('2 weeks');
  await app.expectText('Fri, Jan 29, 2027 Fri, Feb 12, 2027 Fri, Feb 26, 2027');
});

test('a start in year 0001 is refused with a message', async ({ app }) => {
  await openRules(app, []);
  await app.pressButtons('New rule');
  await app.fillFields({ Amount: '100' });
  await app.pickDate('Start date', '0001-01-01');
  await app.pressButtons('Save');
  await app.expectText('The date must be in 1970 or later');
});

test('Skip next moves the next date', async ({ app }) => {
  await openRules(app, [buildRule()]);
  await app.pressButtons('Skip next');
  await app.expectText('Next: Mon, Mar 1, 2027');
});

test('a rule that starts next week posts nothing, whichever screens are opened', async ({
  app,
}) => {
  await openRules(app, [buildRule({ weekdays: [5], startDate: '2027-01-22' })]);
  await app.pressButtons(/^Saving/, 'Back', 'Back', 'Back', 'Search', 'Back');
  for (const tab of ['Calendar', 'Reports', 'Settings', 'Goals']) await app.openTab(tab);
  expect((await app.readStoredState()).records).toEqual([]);
});

test('rules post on return to the foreground', async ({ app }) => {
  await app.launch({ data: buildData({ rules: [buildRule()] }) });
  await app.foregroundOn('2027-03-02');
  await app.expectText('Balance $200.00');
});

test('at midnight the day rolls over and rules post', async ({ app, page }) => {
  await app.launch({
    data: buildData({
      goals: [buildGoal({ goalDate: '2027-01-25' })],
      rules: [buildRule({ dayOfMonth: 16 })],
    }),
  });
  await page.clock.fastForward('12:00:01');
  await app.expectText('9 days left', 'Balance $100.00');
});

test.describe('after the clock was a year ahead', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({
      data: buildData({ rules: [buildRule({ weekdays: [1] })] }),
      today: '2028-01-15',
    });
    await app.expectText('Balance $5,200.00');
    await app.foregroundOn('2027-01-15');
  });

  test('the repair removes the early records', async ({ app }) => {
    await app.pressButtons('Remove 52 records');
    await app.expectText('Balance $0.00');
  });

  test('an unanswered offer comes back', async ({ app, page }) => {
    await expect(app.dialog).toBeVisible();
    await page.mouse.click(5, 5);
    await expect(app.dialog).toBeHidden();
    await app.relaunch();
    await expect(app.dialog).toContainText('Remove 52 records');
  });

  test('the repair is offered once', async ({ app }) => {
    await app.pressButtons('Leave as it is');
    await expect(app.dialog).toBeHidden();
    await app.relaunch();
    await app.pressButtons(/^Bike/);
    await app.expectText('includes $5,200.00 dated later');
  });
});
