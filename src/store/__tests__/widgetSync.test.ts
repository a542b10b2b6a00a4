import {
  buildData,
  buildGoal,
  buildNewGoal,
  buildQuickItem,
  buildRecord,
  buildRecordInput,
  buildRuleInput,
  buildWidgetSnapshot,
} from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';
import { addGoal, deleteGoal } from '../thunks/goalThunks';
import { postQuickItem } from '../thunks/quickItemThunks';
import { addRecord, deleteRecord, updateRecord } from '../thunks/recordThunks';
import { saveRule } from '../thunks/ruleThunks';
import { deleteAllData } from '../thunks/storageThunks';

const RECORD = buildRecord(15_000);

function openApp() {
  return TestApp.open({
    data: buildData({
      goals: [buildGoal({ goalDate: '2027-01-25', colorIndex: 2 })],
      records: [RECORD],
    }),
  });
}

test('the snapshot is written at launch', async () => {
  const { device } = await openApp();
  expect(device.widgetSnapshot).toEqual(buildWidgetSnapshot({ updatedAt: device.now }));
});

test.each([
  ['an add', addRecord(buildRecordInput(500)), '$155.00'],
  ['an edit', updateRecord(RECORD, buildRecordInput(700)), '$7.00'],
  ['a delete', deleteRecord(RECORD), '$0.00'],
  ["a rule's posting", saveRule(buildRuleInput({ dayOfMonth: 15 })), '$250.00'],
])('the snapshot follows %s', async (_name, thunk, expected) => {
  const app = await openApp();
  await app.dispatch(thunk);
  expect(app.device.widgetSnapshot.balanceText).toBe(expected);
});

test('the snapshot follows a quick item and its undo', async () => {
  const app = await openApp();
  const key = await app.dispatch(postQuickItem(buildQuickItem()));
  expect(app.device.widgetSnapshot.balanceText).toBe('$153.00');
  await app.dispatch(deleteRecord(key));
  expect(app.device.widgetSnapshot.balanceText).toBe('$150.00');
});

test.each([
  ['its goal', deleteGoal('bike')],
  ['all data', deleteAllData()],
])('the snapshot is empty after deleting %s', async (_name, thunk) => {
  const app = await openApp();
  await app.dispatch(thunk);
  expect(app.device.widgetSnapshot).toBeNull();
});

test('only the first goal ever created is chosen automatically', async () => {
  const app = await TestApp.open();
  const firstGoalId = await app.dispatch(addGoal(buildNewGoal()));
  expect(app.device.widgetSnapshot.goalId).toBe(firstGoalId);
  await app.dispatch(deleteGoal(firstGoalId));
  await app.dispatch(addGoal(buildNewGoal()));
  expect(app.device.widgetSnapshot).toBeNull();
});

test('a snapshot that fails to write does not fail the save', async () => {
  const app = await openApp();
  app.services.writeWidgetSnapshot = () => Promise.reject(new Error('Snapshot write rejected'));
  await app.dispatch(addRecord(buildRecordInput(500)));
  expect(app.records).toHaveLength(2);
});
