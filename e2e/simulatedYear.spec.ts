import { expect, test } from './support/fixtures';

const SAVERS = [
  {
    locale: 'de-DE',
    target: '3.000',
    payday: '250,50',
    expense: '12,34',
    correction: '3.000,00 €',
    yearTotals: 'Saved 3.006,00 € Spent 148,08 € Net 2.857,92 €',
    reached: 'Reached 28. Dez. 2027 · EUR',
  },
  {
    locale: 'ja-JP',
    target: '３６００００',
    payday: '30,000',
    expense: '1200円',
    correction: '360,000',
    yearTotals: 'Saved ￥360,000 Spent ￥14,400 Net ￥345,600',
    reached: 'Reached 2027年12月28日 · JPY',
  },
];

for (const saver of SAVERS) {
  test.describe(saver.locale, () => {
    test.use({ locale: saver.locale });

    test('a year from the first goal to finishing it', async ({ app, page }, testInfo) => {
      test.slow();
      await app.launch({ today: '2027-01-02' });
      await app.pressButtons('Emergency fund');
      await app.fillFields({ 'Target amount': saver.target });
      await app.pressButtons('Save', 'Set up monthly');
      await app.fillFields({ Amount: saver.payday, 'Day of the month': '25' });
      await app.pressButtons('Save');
      await app.expectText('Going by your schedule alone');

      for (let month = 1; month <= 12; month += 1) {
        await app.relaunch(`2027-${String(month).padStart(2, '0')}-28`);
        await app.pressButtons(/^Emergency fund/);
        await app.addRecord('+ Expense', { Amount: saver.expense }, 'Food');
      }
      await page.screenshot({ path: testInfo.outputPath('detail.png') });

      await app.pressButtons('Back');
      await app.openTab('Calendar');
      await page.screenshot({ path: testInfo.outputPath('calendar.png') });
      await app.openTab('Reports');
      await app.chooseOption('Yearly');
      await app.expectText(saver.yearTotals);
      await page.screenshot({ path: testInfo.outputPath('year.png') });

      await app.openTab('Goals');
      await app.pressButtons(/^Emergency fund/, 'Goal menu', 'Correct balance');
      await app.fillFields({ 'What is really there': saver.correction });
      await app.pressButtons('Save', 'Finish goal');
      await expect(app.getControl('Record the purchase', 'switch')).toBeVisible();
      await app.pressButtons('Finish goal');
      await app.expectText('This goal is archived');
      await app.pressButtons('Back', 'Archived');
      await app.expectText(saver.reached);
    });
  });
}
