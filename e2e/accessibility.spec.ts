import { buildData, buildGoal, buildQuickItem, buildRecord, buildRule } from '../test/builders';
import { auditScreen, DISPLAY_VARIANTS } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Round-the-world sabbatical with Grandmas';
const GOAL_CARD = /^Round-the-world/;

const DATA = buildData({
  goals: [
    buildGoal({
      name: LONG_NAME,
      targetMinor: 200_000_000,
      startDate: '2026-09-01',
      goalDate: '2027-03-01',
    }),
    buildGoal({ id: 'trip', name: 'Trip', targetMinor: 1000, colorIndex: 8 }),
    buildGoal({ id: 'old', name: 'Old', archived: true, colorIndex: 4 }),
  ],
  records: [
    buildRecord(123_458_788, {
      memo: 'Inheritance https://example.com/will',
      kind: 'opening',
      date: '2027-01-14',
    }),
    buildRecord(-1999, { categoryId: 'transport', memo: LONG_NAME }),
    buildRecord(1000, { goalId: 'trip' }),
  ],
  rules: [buildRule({ dayOfMonth: 20, memo: 'Payday', amountMinor: 1_234_567 })],
  quickItems: [
    buildQuickItem(),
    buildQuickItem({ id: 'long', label: LONG_NAME, amountMinor: 123_456_789 }),
  ],
  settings: { showFutureRecurring: true },
});

const pressButtons =
  (...names) =>
  (app) =>
    app.pressButtons(...names);
const chooseOption = (name) => (app) => app.chooseOption(name);
const openTab = (name) => (app) => app.openTab(name);
const chooseFile = (name, expectedText) => async (app) => {
  await app.chooseFile(`test/fixtures/${name}`);
  await app.expectText(expectedText);
};

// Each step names a state, then lists the actions that lead to it from the previous one.
const WALKS = {
  'empty app': {
    steps: [
      ['goals-empty'],
      ['goal-editor-errors', pressButtons('New goal', 'Save')],
      ['currency-dialog', pressButtons(/^Currency/)],
      ['date-dialog', pressButtons(/^AED/, /^Goal date/)],
      ['discard-dialog', pressButtons('Cancel', 'Back')],
      ['calendar-empty', pressButtons('Discard'), openTab('Calendar')],
      ['reports-empty', openTab('Reports')],
      ['search-empty', pressButtons('Search')],
      ['import', pressButtons('Back'), openTab('Settings'), pressButtons(/^Import/)],
      ['import-questions', chooseFile('ambiguous.csv', 'Preview')],
    ],
  },
  goals: {
    data: DATA,
    steps: [
      ['goals', pressButtons('Archived')],
      ['reorder-menu', pressButtons('Reorder Trip')],
      ['goal-detail', pressButtons('Cancel', GOAL_CARD)],
      ['history', pressButtons('See all')],
      ['record-editor', pressButtons(/^Inheritance/)],
      ['delete-dialog', pressButtons('Delete record')],
      ['goal-menu', pressButtons('Cancel', 'Back', 'Back', 'Goal menu')],
      ['archive-dialog', pressButtons('Archive goal')],
      ['goal-editor', pressButtons('Cancel', 'Goal menu', 'Edit goal')],
      ['currency-warning', pressButtons(/^Currency/, /^AED/, 'Save')],
      ['toast', pressButtons('Cancel', 'Back', 'Discard', /^Coffee skip/)],
    ],
  },
  'goal menu': {
    data: DATA,
    steps: [
      ['rules', pressButtons(GOAL_CARD, 'Goal menu', 'Recurring rules')],
      ['rule-editor-monthly', pressButtons(/^Payday/)],
      ['rule-editor-weekly', chooseOption('Weekly')],
      ['quick-items', pressButtons('Back', 'Discard', 'Back', 'Goal menu', 'Quick items')],
      ['quick-item-editor', pressButtons(GOAL_CARD)],
      ['move', pressButtons('Back', 'Back', 'Goal menu', 'Move money')],
      ['correct-balance', pressButtons('Back', 'Goal menu', 'Correct balance')],
      ['goal-reached', pressButtons('Back', 'Back', /^Trip/)],
      [
        'finish-goal',
        pressButtons('Finish goal'),
        (app) => app.getControl('Record the purchase', 'switch').click(),
      ],
    ],
  },
  'calendar and reports': {
    data: DATA,
    steps: [
      ['calendar', openTab('Calendar'), pressButtons(/January 14,/)],
      ['calendar-upcoming', pressButtons(/January 20,/)],
      ['month-dialog', pressButtons(/Choose a month/)],
      ['goal-selector', pressButtons('Cancel', /^Goal: /)],
      ['report-monthly', pressButtons(LONG_NAME), openTab('Reports')],
      ['report-yearly', chooseOption('Yearly')],
      ['report-weekly', chooseOption('Weekly')],
      ['period-records', pressButtons(/^Thursday/)],
      [
        'search',
        pressButtons('Back', 'Search', 'Dates'),
        (app) => app.fillFields({ 'Search memos and categories': 'an' }),
      ],
    ],
  },
  settings: {
    data: DATA,
    steps: [
      ['settings', openTab('Settings')],
      ['categories', pressButtons(/^Categories/)],
      ['category-editor', pressButtons('New category')],
      ['delete-all-dialog', pressButtons('Back', 'Back', /^Delete all data/)],
      ['delete-all-second-dialog', pressButtons('Delete all data')],
      [
        'restore-error',
        pressButtons('Cancel', /^Restore/),
        chooseFile('statement.csv', 'use Import'),
      ],
      ['restore-preview', chooseFile('format1/backup.json', 'It will replace')],
      ['import-preview', pressButtons('Back', /^Import/), chooseFile('statement.csv', 'Preview')],
      ['import-columns', pressButtons('Change columns')],
      [
        'restore-done',
        pressButtons('Back', /^Restore/),
        chooseFile('format1/backup.json', 'It will replace'),
        pressButtons('Restore'),
      ],
    ],
  },
  'wrong clock': {
    data: buildData({ rules: [buildRule({ lastGeneratedDate: '2028-01-01' })] }),
    steps: [['clock-repair-dialog', (app) => expect(app.dialog).toBeVisible()]],
  },
  'unreadable data': { storedValues: [['tuckaway:root', 'garbage']], steps: [['unreadable-data']] },
};

for (const { name: variantName, path, options } of DISPLAY_VARIANTS) {
  test.describe(variantName, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

    for (const [walkName, { steps, ...launchOptions }] of Object.entries(WALKS)) {
      test(`${walkName} is accessible`, async ({ app }) => {
        test.slow();
        await app.launch({ ...launchOptions, path });
        for (const [stateName, ...actions] of steps) {
          for (const runAction of actions) await runAction(app);
          await auditScreen(app, stateName);
        }
      });
    }
  });
}

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the ring jumps to its value instead of sweeping', async ({ app }) => {
    await app.launch({ data: DATA });
    await app.pressButtons(GOAL_CARD);
    const recordedOffsets = await app.screen
      .locator('circle')
      .nth(1)
      .evaluateHandle((ring) => {
        const offsets = new Set();
        new MutationObserver(() => offsets.add(getComputedStyle(ring).strokeDashoffset)).observe(
          ring,
          { attributes: true },
        );
        return offsets;
      });
    await app.pressButtons(`${LONG_NAME} +$1,234,567.89`);
    await app.expectText('Progress 100 %');
    await app.page.clock.runFor(1000);
    const offsets = await recordedOffsets.evaluate((values) => [...values]);
    expect(offsets.at(-1)).toBe('0px');
    expect(offsets.length).toBeLessThanOrEqual(2);
  });
});
