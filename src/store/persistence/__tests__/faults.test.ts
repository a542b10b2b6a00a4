import { isDeepStrictEqual } from 'node:util';

import { generateHistory } from '../../../../dev/sampleData/generateHistory';
import { buildRecordInput, buildRuleInput } from '../../../../test/builders';
import { TODAY } from '../../../../test/createServices';
import { previewImport } from '../../../../test/fileHelpers';
import { listStrayKeys } from '../../../../test/listStrayKeys';
import { FAULT_KINDS, MemoryStorage } from '../../../../test/MemoryStorage';
import { createStorageWith, TestApp } from '../../../../test/TestApp';
import { countRecords, listRecords } from '../../../domain/records/recordQueries';
import { importRecords } from '../../thunks/fileThunks';
import { deleteGoal } from '../../thunks/goalThunks';
import { addRecord, deleteRecord, updateRecord } from '../../thunks/recordThunks';
import { saveRule } from '../../thunks/ruleThunks';
import { updateSettings } from '../../thunks/settingsThunks';
import { deleteAllData, replaceAllData } from '../../thunks/storageThunks';

const DATA = generateHistory({ recordCount: 2000, today: TODAY, shape: 'oneMonth' });
const goalId = DATA.goals[0].id;
const RECORD_INPUT = buildRecordInput(123, { goalId, date: '2026-11-05', memo: 'x'.repeat(2000) });

/** Calls `inspectOutcome` once for each storage call of `thunk`, with a fault at that call. */
async function injectAtEachCall(storage, thunk, faultKind, inspectOutcome) {
  for (let callOffset = 0; ; callOffset += 1) {
    const app = await TestApp.open({ storage: storage.clone() });
    app.storage.injectFault(faultKind, callOffset);
    const hasSucceeded = await app.dispatch(thunk).then(
      () => true,
      () => false,
    );
    if (!app.storage.hasFaultOccurred()) return callOffset;
    await inspectOutcome(app, hasSucceeded);
  }
}

async function prepareStoredChange(thunk) {
  return { storage: await createStorageWith(DATA), thunk };
}

async function prepareUndo() {
  const app = await TestApp.open({ data: DATA });
  const key = await app.dispatch(addRecord(RECORD_INPUT));
  return { storage: app.storage, thunk: deleteRecord(key) };
}

/** Returns a storage whose tail is full, so that the next edit writes chunks. */
async function prepareCompaction() {
  const app = await TestApp.open({ data: DATA });
  for (const record of app.records) {
    const scenario = { storage: app.storage.clone(), thunk: updateRecord(record, RECORD_INPUT) };
    await app.dispatch(scenario.thunk);
    if (app.storage.listMutations().some(({ key }) => key.includes('chunk'))) return scenario;
  }
  throw new Error('No edit caused a compaction');
}

describe.each([
  ['an add', () => prepareStoredChange(addRecord(RECORD_INPUT))],
  ['an edit', () => prepareStoredChange(updateRecord(listRecords(DATA.records)[0], RECORD_INPUT))],
  ['an undo', prepareUndo],
  ['a compaction', prepareCompaction],
  ['a goal deletion', () => prepareStoredChange(deleteGoal(goalId))],
  [
    'a long catch-up',
    () =>
      prepareStoredChange(
        saveRule(
          buildRuleInput({
            goalId,
            memo: RECORD_INPUT.memo,
            weekdays: [1, 4],
            startDate: '2026-11-01',
          }),
        ),
      ),
  ],
  [
    'the first save of a fresh install',
    () => ({ storage: new MemoryStorage(), thunk: replaceAllData(DATA) }),
  ],
  ['deleting all data', () => prepareStoredChange(deleteAllData())],
])('%s', (_name, prepareScenario) => {
  let storage, thunk, oldData, newData;

  beforeAll(async () => {
    ({ storage, thunk } = await prepareScenario());
    const app = await TestApp.open({ storage: storage.clone() });
    oldData = app.data;
    await app.dispatch(thunk);
    newData = app.data;
  });

  test.each(FAULT_KINDS)(
    'with %s at each call, the next launch has the old or the new state and no stray key',
    async (faultKind) => {
      const callCount = await injectAtEachCall(
        storage,
        thunk,
        faultKind,
        async (app, hasSucceeded) => {
          expect(isDeepStrictEqual(app.data, hasSucceeded ? newData : oldData)).toBe(true);
          await app.relaunch();
          const allowedStates = hasSucceeded ? [newData] : [oldData, newData];
          expect(app.state.runtime.loadStatus).toBe('ready');
          expect(allowedStates.some((data) => isDeepStrictEqual(app.data, data))).toBe(true);
          expect(listStrayKeys(app.storage)).toEqual([]);
        },
      );
      expect(callCount).toBeGreaterThan(0);
    },
  );

  test.each(['reject', 'rejectAfter'])(
    'with %s at each call, the next change stores what is on screen',
    async (faultKind) => {
      const callCount = await injectAtEachCall(storage, thunk, faultKind, async (app) => {
        await app.dispatch(updateSettings({ themeIndex: 3 }));
        const expected = app.data;
        await app.relaunch();
        expect(isDeepStrictEqual(app.data, expected)).toBe(true);
        expect(listStrayKeys(app.storage)).toEqual([]);
      });
      expect(callCount).toBeGreaterThan(0);
    },
  );
});

test('an import of 50,000 rows, killed at any call, leaves all of it or none', async () => {
  const lines = Array.from(
    { length: 50_000 },
    (_, index) => `2026-0${(index % 4) + 1}-15,-${index + 1}`,
  );
  const preview = await previewImport(`Date,Amount\n${lines.join('\n')}`, { data: DATA });
  const recordCounts = new Set();
  await injectAtEachCall(
    await createStorageWith(DATA),
    importRecords(preview, []),
    'killAfter',
    async (app) => {
      await app.relaunch();
      recordCounts.add(countRecords(app.data.records));
      expect(listStrayKeys(app.storage)).toEqual([]);
    },
  );
  expect([...recordCounts]).toEqual([2000, 52_000]);
});
