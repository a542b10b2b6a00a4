import { readBackup } from '../../../../test/fileHelpers';
import backupFixture from '../../../../test/fixtures/format1/backup.json';
import storageFixture from '../../../../test/fixtures/format1/storage.json';
import { MemoryStorage } from '../../../../test/MemoryStorage';
import { TestApp } from '../../../../test/TestApp';
import { replaceAllData } from '../../thunks/storageThunks';

// The fixtures are data that users hold. Never regenerate them; add a migration instead.

function openStoredFixture() {
  return TestApp.open({
    storage: Object.assign(new MemoryStorage(), {
      values: new Map(Object.entries(storageFixture)),
    }),
  });
}

async function restoreBackupFixture() {
  const app = await TestApp.open();
  await app.dispatch(replaceAllData((await readBackup(JSON.stringify(backupFixture))).data));
  return app;
}

test.each([
  ['stored state', openStoredFixture],
  ['backup', restoreBackupFixture],
])('a %s of format 1 opens whole', async (_name, openFixture) => {
  const { goals, categories, rules, quickItems, milestones, settings, records } = backupFixture;
  const app = await openFixture();
  expect(app.data).toMatchObject({ goals, categories, rules, quickItems, milestones, settings });
  expect(app.records).toMatchObject(records);
  expect(goals.map(({ id }) => app.getSummary(id).balance)).toEqual([31_006, 5700, 200]);
});
