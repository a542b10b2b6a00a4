import {
  buildData,
  buildQuickItem,
  buildRecord,
  buildRecordInput,
  buildRule,
  buildTwoGoals,
} from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';
import { deleteCategory, saveCategory } from '../thunks/categoryThunks';
import { postQuickItem } from '../thunks/quickItemThunks';
import { addRecord, deleteRecord, updateRecord } from '../thunks/recordThunks';

test.each([
  [-100, null, 'other'],
  [100, null, null],
  [100, 'food', null],
  [100, 'other', 'other'],
])(
  'a record of %d with the category %s is stored with %s',
  async (amount, categoryId, expected) => {
    const app = await TestApp.open({ data: buildData() });
    await app.dispatch(addRecord(buildRecordInput(amount, { categoryId })));
    expect(app.records[0].categoryId).toBe(expected);
  },
);

test('an edit can move a record to another month and goal', async () => {
  const record = buildRecord(100);
  const app = await TestApp.open({
    data: buildData({ goals: buildTwoGoals(), records: [record] }),
  });
  await app.dispatch(
    updateRecord(record, buildRecordInput(100, { goalId: 'trip', date: '2026-05-01' })),
  );
  expect(Object.entries(app.data.records)).toMatchObject([
    ['2026-05', [{ id: record.id, goalId: 'trip' }]],
  ]);
});

test('undo finds a record whose date was edited in between', async () => {
  const app = await TestApp.open({ data: buildData() });
  const key = await app.dispatch(postQuickItem(buildQuickItem()));
  await app.dispatch(updateRecord(key, buildRecordInput(300, { date: '2026-05-01' })));
  await app.dispatch(deleteRecord(key));
  expect(app.records).toEqual([]);
});

test('a record keeps its day after a change of time zone', async () => {
  setTimeZone('Asia/Hong_Kong');
  const app = await TestApp.open({ data: buildData() });
  app.device.now = Date.parse('2027-04-29T07:30:00+08:00');
  await app.dispatch(postQuickItem(buildQuickItem()));
  setTimeZone('America/Los_Angeles');
  await app.relaunch();
  expect(app.recordDates).toEqual(['2027-04-29']);
});

test('deleting a category moves its records, rules and quick items to "Other"', async () => {
  const fields = { categoryId: 'salary' };
  const app = await TestApp.open({
    data: buildData({
      records: [buildRecord(100, fields)],
      rules: [buildRule(fields)],
      quickItems: [buildQuickItem(fields)],
    }),
  });
  await app.dispatch(deleteCategory('salary'));
  expect(
    [...app.records, ...app.data.rules, ...app.data.quickItems].map(({ categoryId }) => categoryId),
  ).toEqual(['other', 'other', 'other']);
});

test('"Other" cannot be deleted, even after it is renamed', async () => {
  const app = await TestApp.open();
  await app.dispatch(
    saveCategory({ name: 'Misc', icon: '📦', kind: 'expense', colorHex: '#868E96' }, 'other'),
  );
  await expect(app.dispatch(deleteCategory('other'))).rejects.toThrow('cannot be deleted');
  expect(app.data.categories).toContainEqual(
    expect.objectContaining({ id: 'other', name: 'Misc' }),
  );
});
