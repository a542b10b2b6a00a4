import { buildData, buildRecord, buildRule, buildTwoGoals } from '../test/builders';
import { expect, test } from './support/fixtures';

const DATA = buildData({
  goals: buildTwoGoals({ currency: 'JPY' }),
  records: [
    buildRecord(4000, { date: '2027-01-31' }),
    buildRecord(-1234, { categoryId: 'food', memo: 'Lunch' }),
    buildRecord(900, { goalId: 'trip' }),
  ],
  rules: [buildRule({ dayOfMonth: 20, memo: 'Payday' })],
  settings: { showFutureRecurring: true },
});

test.beforeEach(({ app }) => app.launch({ data: DATA }));

async function touchRightEdge(chart) {
  await expect(chart.locator('svg')).toBeVisible();
  await chart.click({ position: { x: (await chart.boundingBox()).width - 4, y: 100 } });
}

test('"+" adds a record on the selected day', async ({ app }) => {
  await app.openTab('Calendar');
  await app.pressButtons(/January 4,/, /^Add a record/);
  await app.fillFields({ Amount: '7' });
  await app.pressButtons('Save');
  await app.expectText('Mon, Jan 4, 2027 Saved $7.00, spent $0.00');
});

test('an upcoming occurrence opens its rule', async ({ app }) => {
  await app.openTab('Calendar');
  await app.pressButtons(/January 20,/, /^Payday/);
  await app.expectText('Edit rule');
});

test('the calendar jumps to any month and back to today', async ({ app }) => {
  await app.openTab('Calendar');
  await app.pressButtons(/Choose a month/, 'Previous year');
  await app.chooseOption('Mar');
  await app.expectText('March 2026');
  await app.pressButtons('Today');
  await app.expectText('January 2027');
});

test('the week start applies to the calendar and the weekly report', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButtons(/^Week start/, 'Sunday');
  await app.openTab('Calendar');
  await app.expectText('Sun Mon Tue');
  await app.openTab('Reports');
  await app.chooseOption('Weekly');
  await app.expectText('Jan 10 – Jan 16, 2027');
});

test('Calendar and Reports share the selector and never mix currencies', async ({ app }) => {
  await app.openTab('Calendar');
  await app.pressButtons('Goal: All goals · USD', 'All goals · JPY');
  await app.openTab('Reports');
  await app.expectText('Saved ¥900 Spent ¥0');
});

test('an empty period says so, with a way back to the present', async ({ app }) => {
  await app.openTab('Reports');
  await app.pressButtons('Next month');
  await app.expectText('No records in this period');
  await app.pressButtons('Today');
  await app.expectText('January 2027');
});

test('touching a bar shows its figure and opens its records', async ({ app }) => {
  await app.openTab('Reports');
  await touchRightEdge(app.getControl(/^Day by day/, 'img'));
  await app.expectText('Sun, Jan 31, 2027 Saved $40.00, spent $0.00');
  await app.pressButtons('See records');
  await app.expectText('1 record Net +$40.00');
});

test('touching the line shows the balance of the nearest point', async ({ app }) => {
  await app.openTab('Reports');
  await app.chooseOption('Yearly');
  await app.pressButtons(/^Goal: /, 'Bike');
  await app.expectText('Target: $500.00');
  await touchRightEdge(app.getControl(/^Balance over the year/, 'img'));
  await app.expectText('January 2027 $27.66');
});

test('a legend row opens its records', async ({ app }) => {
  await app.openTab('Reports');
  await app.pressButtons(/^Food/);
  await app.expectText('Food · January 2027', 'Lunch');
});

test('a tab shows a change that was made while it was hidden', async ({ app }) => {
  await app.openTab('Reports');
  await app.openTab('Goals');
  await app.pressButtons(/^Bike/);
  await app.addRecord('+ Saving', { Amount: '10' });
  await app.pressButtons('Back');
  await app.openTab('Reports');
  await app.expectText('Saved $50.00');
});
