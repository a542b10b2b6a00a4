import { DURATIONS_MS } from '../src/constants/tokens';
import { buildData, buildRecord, buildTwoGoals } from '../test/builders';
import { expect, test } from './support/fixtures';

const BACKUP_PATH = 'test/fixtures/format1/backup.json';
const STATEMENT_PATH = 'test/fixtures/statement.csv';
const UNREADABLE_VALUES = [['tuckaway:root', 'garbage']];

async function openSettings(
  app,
  data = buildData({ records: [buildRecord(1999, { memo: '=1+1' })] }),
) {
  await app.launch({ data });
  await app.openTab('Settings');
}

async function deleteAllData(app) {
  await app.pressButtons(/^Delete all data,/, 'Delete all data', 'Delete everything');
  await app.expectText('Choose a goal in the app');
  await app.page.clock.runFor(DURATIONS_MS.toast);
}

async function startImport(app, path) {
  await app.openTab('Settings');
  await app.pressButtons(/^Import,/);
  await app.chooseFile(path);
}

test('Delete all data asks twice and leaves no stored key', async ({ app, page }) => {
  await openSettings(app);
  await deleteAllData(app);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('an exported file imports into an empty app', async ({ app }) => {
  await openSettings(app);
  const path = await app.downloadFile(/^Export CSV/);
  await deleteAllData(app);
  await startImport(app, path);
  await app.pressButtons('Import 1 record', /^Bike/);
  await app.expectText('Balance $19.99 of $500.00', '=1+1');
});

test('a backup restores from the empty Goals screen', async ({ app }) => {
  await openSettings(app);
  const path = await app.downloadFile(/^Back up/);
  await app.expectText('Last backup file created Jan 15, 2027');
  await deleteAllData(app);
  await app.openTab('Goals');
  await app.pressButtons('Restore a backup');
  await app.chooseFile(path);
  await app.pressButtons('Restore', 'Done');
  await app.expectText('Balance $19.99');
});

test('a restore shows what it replaces and can be undone', async ({ app }) => {
  await openSettings(app);
  await app.pressButtons(/^Restore a backup/);
  await app.chooseFile(BACKUP_PATH);
  await app.expectText('Goals 3', 'It will replace Bike Goals 1 Records 1');
  await app.pressButtons('Restore', 'Undo restore');
  await app.expectText('Total saved $19.99');
});

test('a CSV file given to Restore is refused', async ({ app }) => {
  await openSettings(app);
  await app.pressButtons(/^Restore a backup/);
  await app.chooseFile(STATEMENT_PATH);
  await app.expectText("This isn't a Tuckaway backup");
});

test('a statement goes to the chosen goal once, and its bad row is listed', async ({ app }) => {
  await app.launch({ data: buildData({ goals: buildTwoGoals() }) });
  await startImport(app, STATEMENT_PATH);
  await app.pressButtons(/^Add to goal/, 'Trip');
  await app.expectText("Line 6 “offen” isn't an amount");
  await app.pressButtons('Import 2 records');
  await expect(app.getControl(/^Trip/)).toContainText('$1,227.25');
  await startImport(app, STATEMENT_PATH);
  await app.expectText('Nothing new');
  await expect(app.getControl('Import')).toBeDisabled();
});

test('an ambiguous file is imported as answered, into a goal created in the preview', async ({
  app,
}) => {
  await app.launch();
  await startImport(app, 'test/fixtures/ambiguous.csv');
  await app.chooseOption('Day first');
  await app.chooseOption('Expenses');
  await app.pressButtons('Import 1 record');
  await app.expectText('Enter an amount');
  await app.fillFields({ 'Name of the new goal': 'Jar', 'Target for Jar': '100' });
  await app.pressButtons('Import 1 record', /^Jar/);
  await app.expectText('−$5.00 Feb 10, 2026');
});

test('a GreenStash backup is imported in the chosen currency', async ({ app }) => {
  await app.launch();
  await startImport(app, 'test/fixtures/greenstash.json');
  await app.pickCurrency(/^Currency/, 'EUR');
  await app.pressButtons('Import 1 record');
  await app.expectText('Balance €19.99 Target €900.00');
});

test('unreadable data can be replaced by a backup', async ({ app }) => {
  await app.launch({ storedValues: UNREADABLE_VALUES });
  await app.pressButtons('Restore a backup');
  await app.chooseFile(BACKUP_PATH);
  await app.pressButtons('Restore');
  await app.expectText('Balance $310.06');
});

test('starting afresh from unreadable data asks twice', async ({ app }) => {
  await app.launch({ storedValues: UNREADABLE_VALUES });
  await app.pressButtons('Start afresh', 'Delete all data', 'Delete everything');
  await app.expectText('Create your first goal');
});

test('a category is added, refused as a duplicate, recoloured and deleted', async ({ app }) => {
  await openSettings(app);
  await app.pressButtons(/^Categories/, 'New category');
  await app.fillFields({ Name: 'food' });
  await app.pressButtons('Save');
  await app.expectText('You already have a category with this name');
  await app.fillFields({ Name: 'Pets' });
  await app.chooseOption('Brown');
  await app.pressButtons('Save', 'Pets');
  await expect(app.getControl('Brown', 'radio')).toBeChecked();
  await app.pressButtons('Delete category', 'Delete category');
  await app.expectText('Expenses');
  await expect(app.getControl('Pets')).toBeHidden();
});

test('a second tap on Restore leaves Undo available', async ({ app, page }) => {
  await openSettings(app);
  await app.pressButtons(/^Restore a backup/);
  await app.chooseFile(BACKUP_PATH);
  await app.pressButtons('Restore');
  await app.expectText('Backup restored');
  await page.mouse.down();
  await page.mouse.up();
  await app.pressButtons('Undo restore');
  await app.expectText('Total saved $19.99');
});

test('a typed target stays with its goal when another new goal appears', async ({ app }) => {
  await app.launch({ data: buildData() });
  await startImport(app, 'test/fixtures/named-goals.csv');
  await app.fillFields({ 'Target for Car': '9000' });
  await app.pressButtons(/^Add to goal/, 'A new goal');
  await expect(app.getControl('Target for Imported', 'textbox')).toHaveValue('');
  await expect(app.getControl('Target for Car', 'textbox')).toHaveValue('9000');
});
