import fc from 'fast-check';

import { PROPERTY_OPTIONS, recordsArbitrary } from '../../../test/arbitraries';
import {
  buildData,
  buildGoal,
  buildMove,
  buildQuickItem,
  buildRecord,
  buildRule,
  buildTwoGoals,
} from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { captureSharedText, previewImport, readBackup } from '../../../test/fileHelpers';
import { TestApp } from '../../../test/TestApp';
import { FileError } from '../../domain/files/FileError';
import { selectForecast } from '../selectors/forecastSelectors';
import { exportCsv, importRecords, shareBackup } from '../thunks/fileThunks';
import { flagMilestones } from '../thunks/goalThunks';
import { updateSettings } from '../thunks/settingsThunks';
import { deleteAllData, replaceAllData } from '../thunks/storageThunks';

async function importText(app, text) {
  const preview = await previewImport(text, { data: app.data });
  await app.dispatch(
    importRecords(
      preview,
      preview.newGoals.map(({ targetMinor }) => targetMinor),
    ),
  );
  return preview;
}

/** Describes the records without their ids and timestamps, which a CSV file does not carry. */
function describeRecords({ records, data }) {
  return records
    .map(({ goalId, categoryId, date, type, kind, amountMinor, memo }) => {
      const { name, currency } = data.goals.find(({ id }) => id === goalId);
      const category = data.categories.find(({ id }) => id === categoryId)?.name;
      return JSON.stringify({ name, currency, category, date, type, kind, amountMinor, memo });
    })
    .sort();
}

async function copyThroughCsv(data) {
  const source = await TestApp.open({ data });
  const destination = await TestApp.open();
  const preview = await importText(destination, await captureSharedText(source, exportCsv()));
  return { source, destination, preview };
}

async function openWithEveryEntity(records) {
  const app = await TestApp.open({
    data: buildData({
      goals: buildTwoGoals(),
      records: [...records, ...buildMove(700, 'bike', 'trip')],
      rules: [buildRule({ startDate: '2026-10-01' })],
      quickItems: [buildQuickItem()],
    }),
  });
  await app.launchOn(TODAY);
  await app.dispatch(flagMilestones('bike'));
  await app.dispatch(updateSettings({ lastBackupAt: app.device.now }));
  return app;
}

describe('CSV', () => {
  test('has a BOM, ISO dates, the currency decimals and guarded formulas', async () => {
    const app = await TestApp.open({
      data: buildData({
        goals: [buildGoal({ name: '@home', currency: 'KWD' })],
        records: [buildRecord(-1500, { memo: '=1+1' })],
      }),
    });
    expect(await captureSharedText(app, exportCsv())).toBe(
      "\ufeffGoal,Date,Type,Amount,Currency,Category,Memo,Kind,Goal target\r\n'@home,2027-01-15,expense,1.500,KWD,Other,'=1+1,regular,50.000\r\n",
    );
  });

  test('export then import gives the same records without a question', async () => {
    await fc.assert(
      fc.asyncProperty(
        recordsArbitrary,
        fc.constantFrom('USD', 'JPY', 'KWD'),
        async (records, currency) => {
          const { source, destination, preview } = await copyThroughCsv(
            buildData({ goals: buildTwoGoals({ name: '-Trip, "far"', currency }), records }),
          );
          expect(describeRecords(destination)).toEqual(describeRecords(source));
          expect(preview.questions).toEqual([]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps openings, corrections and linked moves', async () => {
    const records = [
      buildRecord(900, { kind: 'opening' }),
      buildRecord(-5, { kind: 'correction', categoryId: null }),
      ...buildMove(700, 'bike', 'trip'),
    ];
    const { source, destination } = await copyThroughCsv(
      buildData({ goals: buildTwoGoals(), records }),
    );
    const moveIds = destination.records.map(({ moveId }) => moveId).filter(Boolean);
    expect(describeRecords(destination)).toEqual(describeRecords(source));
    expect(moveIds).toEqual([moveIds[0], moveIds[0]]);
  });

  test('keeps two goals of the same name apart', async () => {
    const data = buildData({
      goals: buildTwoGoals({ name: 'Bike' }),
      records: [buildRecord(1), buildRecord(2, { goalId: 'trip' })],
    });
    const { destination } = await copyThroughCsv(data);
    expect(destination.data.goals.map(({ name }) => name)).toEqual(['Bike', 'Bike (2)']);
  });

  test('importing a file twice adds nothing the second time', async () => {
    const app = await TestApp.open({ data: buildData() });
    const text = 'Date,Amount\n2026-03-25,-5\n2026-03-25,-5';
    await importText(app, text);
    expect(await importText(app, text)).toMatchObject({ rows: [], duplicateCount: 2 });
    expect(app.records).toHaveLength(2);
  });

  test('an unknown category is created once', async () => {
    const app = await TestApp.open({ data: buildData() });
    await importText(app, 'Date,Amount,Category\n2026-03-25,-5,Pets\n2026-03-26,-5,PETS');
    expect(app.data.categories.slice(8)).toMatchObject([{ name: 'Pets', kind: 'expense' }]);
  });
});

describe('backup', () => {
  test('backup, wipe and restore gives the same state, with nothing repeated', async () => {
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        const app = await openWithEveryEntity([...records, buildRecord(1, { memo: '\0 \ufffd' })]);
        const expected = app.data;
        const text = await captureSharedText(app, shareBackup());
        await app.dispatch(deleteAllData());
        await app.dispatch(replaceAllData((await readBackup(text)).data));
        await app.launchOn(TODAY);
        expect(await app.dispatch(flagMilestones('bike'))).toBeUndefined();
        expect(app.data).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a damaged backup is refused or gives a working state', async () => {
    const text = await captureSharedText(await openWithEveryEntity([]), shareBackup());
    const tokens = text.match(/"[^"]*"|[^",:{}[\]]+|./g);
    const replacementArbitrary = fc.oneof(
      fc.constantFrom('', 'null', '-1', '1.5', '1e99', '[]', '{}', '""', '"9999-99-99"'),
      fc.constantFrom(...tokens),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(tokens.length - 1)),
        replacementArbitrary,
        async (index, replacement) => {
          const result = await readBackup(tokens.with(index, replacement).join('')).catch(
            (error) => error,
          );
          if (result instanceof FileError) return;

          const app = await TestApp.open();
          await app.dispatch(replaceAllData(result.data));
          await app.relaunch();
          expect(() => app.data.goals.map((goal) => selectForecast(app.state, goal))).not.toThrow();
          expect(
            (await readBackup(await captureSharedText(app, shareBackup()))).data.records,
          ).toEqual(app.data.records);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 600 },
    );
  });
});
