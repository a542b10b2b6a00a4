import { Buffer } from 'node:buffer';

import { generateHistory } from '../../../../dev/sampleData/generateHistory';
import { buildData, buildRecord, buildRecordInput, buildRule } from '../../../../test/builders';
import { TODAY } from '../../../../test/createServices';
import { TestApp } from '../../../../test/TestApp';
import { commitChange } from '../../commit';
import { recordsChanged } from '../../slices/recordsSlice';
import { exportCsv } from '../../thunks/fileThunks';
import { addRecord, deleteRecord } from '../../thunks/recordThunks';
import { deleteAllData } from '../../thunks/storageThunks';
import { ROOT_KEY } from '../keys';

function buildRecords(count, fields) {
  return Array.from({ length: count }, () => buildRecord(1, fields));
}

test('a fresh install writes nothing until the first change', async () => {
  expect((await TestApp.open()).storage.listMutations()).toEqual([]);
});

test('an ordinary change is one write of the root', async () => {
  const app = await TestApp.open({ data: buildData({ records: buildRecords(1000) }) });
  await app.dispatch(addRecord(buildRecordInput(100)));
  expect(app.storage.listMutations()).toEqual([{ method: 'setItem', key: ROOT_KEY }]);
});

test('retrying a failed write stores the record once', async () => {
  const app = await TestApp.open({ data: buildData() });
  app.storage.shouldRejectWrites = true;
  await expect(app.dispatch(addRecord(buildRecordInput(100)))).rejects.toThrow();
  app.storage.shouldRejectWrites = false;
  await app.dispatch(addRecord(buildRecordInput(100)));
  await app.relaunch();
  expect(app.records).toHaveLength(1);
});

test('concurrent changes are stored in order, and one failure does not affect the others', async () => {
  const app = await TestApp.open({ data: buildData() });
  app.storage.injectFault('reject', 1);
  await Promise.allSettled(
    [1, 2, 3].map((amount) => app.dispatch(addRecord(buildRecordInput(amount)))),
  );
  await app.relaunch();
  expect(app.records.map(({ amountMinor }) => amountMinor)).toEqual([1, 3]);
});

test.each([
  ['20,000 records', generateHistory({ recordCount: 20_000, today: TODAY })],
  [
    '20,000 records in one month',
    generateHistory({ recordCount: 20_000, today: TODAY, shape: 'oneMonth' }),
  ],
  ['three-byte memos', buildData({ records: buildRecords(600, { memo: '貯'.repeat(2000) }) })],
  [
    'memos of surrogate pairs',
    buildData({ records: buildRecords(600, { memo: '🎁'.repeat(2000) }) }),
  ],
  [
    'a large catalog',
    buildData({
      rules: Array.from({ length: 500 }, (_, index) =>
        buildRule({ id: `rule-${index}`, memo: '貯'.repeat(2000) }),
      ),
    }),
  ],
])('data with %s reopens whole from values under 1 MB', async (_name, data) => {
  const app = await TestApp.open({ data });
  expect(app.data).toEqual(data);
  expect(
    Math.max(...[...app.storage.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThanOrEqual(1_000_000);
});

test('the root stays longer than 1,024 characters', async () => {
  const app = await TestApp.open({ data: buildData({ goals: [], categories: [] }) });
  expect(app.storage.values.get(ROOT_KEY).length).toBeGreaterThan(1024);
});

test("deleting a chunked month's only record and undoing that survives a relaunch", async () => {
  const record = buildRecord(5, { date: '2026-06-01' });
  const data = buildData({ records: [record, ...buildRecords(1000)] });
  const app = await TestApp.open({ data });
  await app.dispatch(deleteRecord(record));
  await app.relaunch();
  expect(app.data.records['2026-06']).toBeUndefined();
  await app.dispatch(commitChange(() => [recordsChanged({ added: [record] })]));
  await app.relaunch();
  expect(app.data).toEqual(data);
});

test('the first change after launch does not freeze the history', async () => {
  const app = await TestApp.open({
    data: buildData({ records: [buildRecord(5, { date: '2026-06-01' })] }),
  });
  await app.dispatch(addRecord(buildRecordInput(100)));
  expect(Object.isFrozen(app.records[0])).toBe(false);
});

test('deleting all data leaves a fresh install with no key and no exported file', async () => {
  const app = await TestApp.open({ data: buildData({ records: buildRecords(1000) }) });
  await app.dispatch(exportCsv());
  await app.dispatch(deleteAllData());
  expect(app.data).toEqual((await TestApp.open()).data);
  expect([...app.storage.values.keys(), ...app.device.sharedFiles]).toEqual([]);
});
