import { setTimeout } from 'node:timers/promises';

import { buildData, buildRecord } from '../../../../test/builders';
import { captureSharedText } from '../../../../test/fileHelpers';
import { listStrayKeys } from '../../../../test/listStrayKeys';
import { createStorageWith, TestApp } from '../../../../test/TestApp';
import { migrateData } from '../../../domain/migrations';
import { updateSettings } from '../../thunks/settingsThunks';
import { deleteAllData, replaceAllData, shareRawData } from '../../thunks/storageThunks';
import { getChunkKey, ROOT_KEY } from '../keys';

const DATA = buildData({ records: Array.from({ length: 1000 }, () => buildRecord(7)) });
const CHUNK_KEY = getChunkKey(0);
// redux-persist schedules its own write on a timer after rehydration.
const PERSIST_TIMER_MS = 20;

async function openDamaged(key, damageValue) {
  const storage = await createStorageWith(DATA);
  const value = damageValue(storage.values.get(key));
  if (value === null) storage.values.delete(key);
  else storage.values.set(key, value);
  return TestApp.open({ storage });
}

test.each([
  ['a root that does not parse', ROOT_KEY, (text) => text.slice(0, 50), 'unreadable'],
  ['a root that reads as null', ROOT_KEY, () => null, 'unreadable'],
  ['a root without its fields', ROOT_KEY, () => '{"version":1}', 'unreadable'],
  ['a missing chunk', CHUNK_KEY, () => null, 'unreadable'],
  ['an invalid row', CHUNK_KEY, (text) => text.replace(',1,7,', ',9,7,'), 'unreadable'],
  ['a newer format', ROOT_KEY, (text) => text.replace('"version":1', '"version":2'), 'newerFormat'],
])('with %s, nothing is written', async (_name, key, damageValue, loadStatus) => {
  const app = await openDamaged(key, damageValue);
  await setTimeout(PERSIST_TIMER_MS);
  await expect(app.dispatch(updateSettings({ themeIndex: 1 }))).rejects.toThrow('Cannot write');
  expect(app.state.runtime.loadStatus).toBe(loadStatus);
  expect(app.storage.listMutations()).toEqual([]);
  expect(app.device.widgetSnapshot).toBeUndefined();
});

test.each([0, 1, 2, 3])('a rejection of read %d is not followed by a write', async (callOffset) => {
  const storage = await createStorageWith(DATA);
  storage.injectFault('reject', callOffset);
  const app = await TestApp.open({ storage });
  await setTimeout(PERSIST_TIMER_MS);
  expect(storage.hasFaultOccurred()).toBe(true);
  expect(storage.listMutations()).toEqual([]);
  await app.relaunch();
  expect(app.data).toEqual(DATA);
});

test('a migration that returns nothing is an error', () => {
  expect(() => migrateData(DATA, 1, [() => undefined])).toThrow('returned no data');
});

test('migrations run in order from the stored version', () => {
  const migrations = ['a', 'b', 'c'].map((name) => (applied) => [...applied, name]);
  expect(migrateData([], 2, migrations)).toEqual(['b', 'c']);
});

describe('recovery from an unreadable root', () => {
  const openUnreadable = () => openDamaged(ROOT_KEY, () => 'garbage');

  test('the raw data file holds every stored value', async () => {
    const app = await openUnreadable();
    expect(JSON.parse(await captureSharedText(app, shareRawData()))).toEqual(
      Object.fromEntries(app.storage.values),
    );
  });

  test('restoring replaces it and leaves no stray key', async () => {
    const app = await openUnreadable();
    await app.dispatch(replaceAllData(DATA));
    await app.relaunch();
    expect(app.data).toEqual(DATA);
    expect(listStrayKeys(app.storage)).toEqual([]);
  });

  test('a failed restore leaves it untouched', async () => {
    const app = await openUnreadable();
    const expected = new Map(app.storage.values);
    app.storage.shouldRejectWrites = true;
    await expect(app.dispatch(replaceAllData(DATA))).rejects.toThrow();
    expect(app.storage.values).toEqual(expected);
  });

  test('starting afresh removes every key', async () => {
    const app = await openUnreadable();
    await app.dispatch(deleteAllData());
    expect(app.state.runtime.loadStatus).toBe('ready');
    expect(app.storage.values.size).toBe(0);
  });
});
