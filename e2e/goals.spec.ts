import { buildData, buildQuickItem, buildRecord, buildTwoGoals } from '../test/builders';
import { expect, test } from './support/fixtures';

async function expectGoalOrder(app, expectedIds) {
  await expect
    .poll(async () => (await app.readStoredState()).data.goals.map(({ id }) => id))
    .toEqual(expectedIds);
}

test('a saving takes the amount and three taps', async ({ app, page }) => {
  await app.launch({ data: buildData() });
  await app.pressButtons(/^Bike/, '+ Saving');
  await expect(app.getControl('Amount', 'textbox')).toBeFocused();
  await page.keyboard.type('19.99');
  await app.pressButtons('Save');
  await app.expectText('Balance $19.99');
});

test('an example fills in the editor, and the opening amount becomes a record', async ({ app }) => {
  await app.launch();
  await app.pressButtons('Holiday');
  await app.fillFields({ 'Target amount': '900', 'Already saved (optional)': '90' });
  await app.pressButtons('Save');
  await app.expectText('Holiday', 'Already saved +$90.00');
});

test('bad input gets a message under its field and stays typed', async ({ app }) => {
  await app.launch();
  await app.pressButtons('New goal');
  await app.fillFields({ Name: ' ', 'Target amount': '1.234' });
  await app.pickDate('Goal date', '2027-01-01');
  await app.pressButtons('Save');
  await app.expectText(
    'Name Enter a name',
    'Too many decimals. USD has 2',
    "can't be before the start date",
  );
  await expect(app.getControl('Target amount', 'textbox')).toHaveValue('1.234');
});

test('leaving a changed form asks first', async ({ app }) => {
  await app.launch();
  await app.pressButtons('New goal');
  await app.fillFields({ Name: 'Bike' });
  await app.pressButtons('Back', 'Keep editing');
  await expect(app.getControl('Name', 'textbox')).toHaveValue('Bike');
  await app.pressButtons('Back', 'Discard');
  await app.expectText('Create your first goal');
});

test('changing the currency warns with both balances', async ({ app }) => {
  await app.launch({ data: buildData({ records: [buildRecord(1050)] }) });
  await app.pressButtons(/^Bike/, 'Goal menu', 'Edit goal');
  await app.pickCurrency(/^Currency/, 'JPY');
  await app.pressButtons('Save');
  await expect(app.dialog).toContainText('$10.50 becomes ¥11. 1 amount will be rounded.');
  await app.pressButtons('Change currency');
  await app.expectText('Balance ¥11 of ¥500');
});

test('dragging a handle reorders the goals', async ({ app, page }) => {
  await app.launch({ data: buildData({ goals: buildTwoGoals() }) });
  const { x, y } = await app.getControl('Reorder Bike').boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  for (let distance = 0; distance <= 300; distance += 30) {
    await page.clock.runFor(100);
    await page.mouse.move(x + 20, y + 20 + distance);
  }
  await page.mouse.up();
  await expectGoalOrder(app, ['trip', 'bike']);
  await expect(app.dialog).toBeHidden();
});

test('Move up reorders without dragging', async ({ app }) => {
  await app.launch({ data: buildData({ goals: buildTwoGoals() }) });
  await app.pressButtons('Reorder Trip', 'Move up');
  await expectGoalOrder(app, ['trip', 'bike']);
});

test('an archived goal sits under a collapsed header', async ({ app }) => {
  await app.launch({ data: buildData({ goals: buildTwoGoals() }) });
  await app.pressButtons(/^Bike/, 'Goal menu', 'Archive goal');
  await expect(app.dialog).toContainText('rules post nothing');
  await app.pressButtons('Archive goal', 'Back');
  await expect(app.getControl(/^Bike/)).toBeHidden();
  await app.pressButtons('Archived');
  await expect(app.getControl(/^Bike/)).toBeVisible();
});

test('milestone chips follow the live balance', async ({ app }) => {
  await app.launch({ data: buildData({ records: [buildRecord(13_000)] }) });
  await app.pressButtons(/^Bike/);
  await expect(app.getControl(/^25.% milestone reached/, 'img')).toBeVisible();
  await app.addRecord('+ Expense', { Amount: '10' });
  await expect(app.getControl(/^25.% milestone not reached/, 'img')).toBeVisible();
});

test('an existing record moves only to a goal of its currency', async ({ app }) => {
  const goals = [
    ...buildTwoGoals(),
    { ...buildTwoGoals()[1], id: 'kyoto', name: 'Kyoto', currency: 'JPY' },
  ];
  await app.launch({
    data: buildData({ goals, records: [buildRecord(100, { memo: 'Misfiled' })] }),
  });
  await app.pressButtons(/^Bike/, 'See all', /^Misfiled/, /^Goal: /);
  await expect(app.dialog).not.toContainText('Kyoto');
  await app.pressButtons('Trip', 'Save');
  await app.expectText('No records yet');
});

test('switching type clears a category of the other kind', async ({ app }) => {
  await app.launch({ data: buildData() });
  await app.pressButtons(/^Bike/, '+ Expense');
  for (const name of ['Food', 'Saving', 'Expense']) await app.chooseOption(name);
  await expect(app.getControl('Food', 'radio')).not.toBeChecked();
});

test('a record is deleted after confirmation', async ({ app }) => {
  await app.launch({ data: buildData({ records: [buildRecord(100, { memo: 'Mistake' })] }) });
  await app.pressButtons(/^Bike/, /^Mistake/, 'Delete record');
  await expect(app.dialog).toContainText('Delete this record?');
  await app.pressButtons('Delete record');
  await app.expectText('Balance $0.00');
});

test('the full history scrolls to the oldest record', async ({ app, page }) => {
  const records = Array.from({ length: 450 }, (_, index) =>
    buildRecord(1, { memo: `Entry ${index},` }),
  );
  await app.launch({ data: buildData({ records }) });
  await app.pressButtons(/^Bike/, 'See all');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(app.getControl(/^Entry 0,/)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('quick items are added and reordered', async ({ app }) => {
  await app.launch({ data: buildData({ quickItems: [buildQuickItem()] }) });
  await app.pressButtons(/^Bike/, 'Goal menu', 'Quick items', 'New quick item');
  await app.fillFields({ Label: 'Walked', Amount: '2,50' });
  await app.pressButtons('Save', 'Reorder Walked', 'Move up', 'Back');
  await app.expectText('Walked +$2.50 Coffee skip +$3.00');
});
