import { buildData, buildQuickItem, buildRecord, buildRule, buildTwoGoals } from '../test/builders';
import { expect, test } from './support/fixtures';

test('AC 1: first goal', async ({ app }) => {
  await app.launch();
  await app.pressButtons('Create a goal');
  await app.fillFields({ Name: 'Bike', 'Target amount': '500.00' });
  await app.pickDate('Goal date', '2027-01-25');
  await app.pressButtons('Save');
  await app.expectText('+ Saving');
  await app.pressButtons('Back');
  await app.expectText('Bike 10 days left · USD 0 %', 'Remaining $500.00');
});

test('AC 2: balance and progress', async ({ app, page }) => {
  const banner = page.getByRole('alert').filter({ hasText: '25 % saved' });
  await app.launch({ data: buildData() });
  await app.pressButtons(/^Bike/);
  await app.addRecord('+ Saving', { Amount: '200.00' });
  await expect(banner).toHaveCount(1);
  await page.clock.runFor(5000);
  await app.addRecord('+ Expense', { Amount: '50.00' });
  await app.expectText('Balance $150.00', 'Progress 30 %', 'Remaining $350.00');
  expect(await banner.count()).toBe(0);
  await app.relaunch();
  await app.pressButtons(/^Bike/);
  await app.expectText('Progress 30 %');
  expect(await banner.count()).toBe(0);
});

test('AC 3: quick item undo', async ({ app }) => {
  await app.launch({ data: buildData({ quickItems: [buildQuickItem()] }) });
  await app.pressButtons(/^Bike/, 'Coffee skip +$3.00');
  await app.expectText('Balance $3.00');
  await app.pressButtons('Undo');
  await app.expectText('Balance $0.00');
  expect((await app.readStoredState()).records).toEqual([]);
});

test('AC 4: month-end rule', async ({ app }) => {
  await app.launch({ data: buildData(), today: '2028-01-01' });
  await app.pressButtons(/^Bike/, 'Goal menu', 'Recurring rules', 'New rule');
  await app.fillFields({ Amount: '100', 'Day of the month': '31' });
  await app.pressButtons('Save');
  await app.expectText('Monthly on day 31 Next: Mon, Jan 31, 2028');
  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    await app.relaunch('2028-03-01');
    await app.expectText('Balance $200.00');
    expect((await app.readStoredState()).recordDates).toEqual(['2028-01-31', '2028-02-29']);
  }
});

test('AC 5: weekday rule', async ({ app }) => {
  const upcomingDays = app.screen.getByRole('button', { name: /upcoming/ });
  await app.launch({
    data: buildData({ rules: [buildRule({ weekdays: [1, 4], startDate: '2027-01-11' })] }),
  });
  for (const expectedDays of [[/^18/, /^21/, /^25/, /^28/], []]) {
    await app.openTab('Settings');
    await app.getControl('Show future recurring', 'switch').click();
    await app.openTab('Calendar');
    await app.expectText('Saved $200.00 Spent $0.00 Net $200.00');
    await expect(upcomingDays).toHaveText(expectedDays);
  }
});

test('AC 6: category breakdown', async ({ app }) => {
  await app.launch({ data: buildData() });
  await app.pressButtons(/^Bike/);
  await app.addRecord('+ Expense', { Amount: '30' }, 'Food');
  await app.addRecord('+ Expense', { Amount: '70' }, 'Bills');
  await app.pressButtons('Back');
  await app.openTab('Reports');
  await app.expectText('Bills $70.00 70 % Food $30.00 30 %');
  await expect(app.getControl(/^Expenses by category/, 'img').locator('path')).toHaveCount(2);
});

test('AC 7: weekly report', async ({ app }) => {
  await app.launch({ data: buildData({ records: [buildRecord(5000)] }) });
  await app.openTab('Reports');
  await app.chooseOption('Weekly');
  await app.expectText('so far', 'Net $50.00 Against the previous week —');
});

test('AC 8: search', async ({ app }) => {
  await app.launch({
    data: buildData({
      records: [
        buildRecord(-2000, { memo: 'birthday gift' }),
        buildRecord(900, { memo: 'gift card' }),
      ],
    }),
  });
  await app.pressButtons('Search');
  await app.fillFields({ 'Search memos and categories': 'birthday' });
  await app.expectText('1 record Net −$20.00');
  await app.pressButtons(/^birthday gift/);
  await expect(app.getControl('Memo', 'textbox')).toHaveValue('birthday gift');
});

test('AC 9: memo links', async ({ app, page, context }) => {
  const url = 'https://shop.example/bike';
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.route(url, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await app.launch({ data: buildData() });
  await page.evaluate((text) => navigator.clipboard.writeText(text), `${url}.`);
  await app.pressButtons(/^Bike/, '+ Saving', 'Paste');
  await expect(app.getControl(url, 'link')).toBeVisible();
  await app.fillFields({ Amount: '5' });
  await app.pressButtons('Save');
  await app.expectText('Recent records');
  const [browserWindow] = await Promise.all([
    context.waitForEvent('page'),
    app.getControl(url, 'link').click(),
  ]);
  await expect(browserWindow).toHaveURL(url);
});

test('AC 10: theme', async ({ app }) => {
  async function expectDarkRose() {
    await expect(app.screen).toHaveCSS('background-color', 'rgb(18, 18, 18)');
    await expect(app.getControl('New goal')).toHaveCSS('background-color', 'rgb(250, 154, 172)');
  }
  await app.launch({ data: buildData() });
  await app.openTab('Settings');
  await app.getControl('Theme colour', 'radiogroup').getByRole('radio').nth(6).click();
  await app.chooseOption('Dark');
  await app.openTab('Goals');
  await expectDarkRose();
  await app.relaunch();
  await expectDarkRose();
});

test('AC 11: widget update', async ({ app, page }) => {
  const snapshot = page.getByTestId('widget-snapshot');
  await app.launch({
    data: buildData({ goals: buildTwoGoals(), settings: { widgetGoalId: 'trip' } }),
  });
  await app.openTab('Settings');
  await app.pressButtons(/^Widget goal/, 'Bike');
  await expect(snapshot).toContainText('"goalName": "Bike"');
  await app.openTab('Goals');
  await app.pressButtons(/^Bike/);
  await app.addRecord('+ Saving', { Amount: '20' });
  await expect(snapshot).toContainText('"balanceText": "$20.00"');
});

test('AC 12: goal deletion', async ({ app }) => {
  await app.launch({
    data: buildData({
      records: [buildRecord(100)],
      rules: [buildRule()],
      quickItems: [buildQuickItem()],
    }),
  });
  await app.pressButtons(/^Bike/, 'Goal menu', 'Edit goal', 'Delete goal');
  await expect(app.dialog).toContainText('Delete “Bike”?');
  await app.pressButtons('Delete goal');
  await app.expectText('Create your first goal');
  await app.pressButtons('Search');
  await app.expectText('No records found');
  const { data, records } = await app.readStoredState();
  expect([...data.goals, ...data.rules, ...data.quickItems, ...records]).toEqual([]);
});
