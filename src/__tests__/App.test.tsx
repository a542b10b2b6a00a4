import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Linking } from 'react-native';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { buildData, buildQuickItem, buildRule } from '../../test/builders';
import { TODAY } from '../../test/createServices';
import { pressControl, renderApp, typeText } from '../../test/renderApp';
import { createStorageWith } from '../../test/TestApp';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));
afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

async function openGoal(overrides) {
  const app = await renderApp({
    data: buildData({ quickItems: [buildQuickItem()], ...overrides }),
  });
  await pressControl(/^Bike/);
  return app;
}

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

test('the main flow: create a goal, save, spend and see what remains', async () => {
  await renderApp();
  await pressControl('Create a goal');
  await typeText('Name', 'Bike');
  await typeText('Target amount', '500');
  await pressControl('Save');
  for (const [button, amount] of [
    ['+ Saving', '200'],
    ['+ Expense', '50'],
  ]) {
    await pressControl(button);
    await typeText('Amount', amount);
    await pressControl('Save');
  }
  expect(await screen.findByText('$350.00')).toBeOnTheScreen();
});

test.each([
  ['Calendar', 'January 2027'],
  ['Reports', 'Expenses by category'],
  ['Settings', 'Your data'],
])('the %s tab renders', async (tab, expectedText) => {
  await renderApp({ data: createDemoData(TODAY) });
  await pressControl(tab, 'tab');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the splash screen is hidden once the app is ready', async () => {
  expect((await renderApp()).device.isSplashVisible).toBe(false);
});

test('a failed save says so and keeps the form', async () => {
  const { storage } = await openGoal();
  storage.shouldRejectWrites = true;
  await pressControl('+ Saving');
  await typeText('Amount', '12.5');
  await pressControl('Save');
  expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.5');
});

test('pressing Save twice stores one record', async () => {
  const { readStoredRecords, storage } = await openGoal();
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (...parameters) =>
    new Promise((resolve) => setTimeout(() => resolve(setItem(...parameters)), 100));
  await pressControl('+ Saving');
  await typeText('Amount', '1');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await advanceTime(1000);
  expect(await readStoredRecords()).toHaveLength(1);
});

test('a quick item plays a haptic', async () => {
  const { device } = await openGoal();
  await pressControl('Coffee skip +$3.00');
  expect(device.haptics).toEqual(['tap']);
});

test('each of two quick taps can be undone for its own five seconds', async () => {
  await openGoal();
  await pressControl('Coffee skip +$3.00');
  await advanceTime(3000);
  await pressControl('Coffee skip +$3.00');
  expect(screen.getAllByText('Undo')).toHaveLength(2);
  await advanceTime(3000);
  expect(screen.getAllByText('Undo')).toHaveLength(1);
  await advanceTime(3000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('with a screen reader, Undo waits until it is dismissed', async () => {
  const { device } = await openGoal();
  device.isScreenReaderEnabled = true;
  await pressControl('Coffee skip +$3.00');
  await advanceTime(10_000);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('a toast is announced', async () => {
  await openGoal();
  await pressControl('Coffee skip +$3.00');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Added Coffee skip +$3.00',
  );
});

test('a milestone crossed by a rule is announced with a haptic at the next visit', async () => {
  const { device } = await openGoal({ rules: [buildRule({ startDate: '2026-11-01' })] });
  await screen.findByText(/Halfway there/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Halfway there'),
  );
  expect(device.haptics).toEqual(['success']);
});

test('a failed catch-up is reported', async () => {
  const storage = await createStorageWith(
    buildData({ rules: [buildRule({ startDate: '2026-11-01' })] }),
  );
  storage.shouldRejectWrites = true;
  await renderApp({ storage });
  expect(await screen.findByText(/Couldn't save your recurring records/)).toBeOnTheScreen();
});

test('Paste appends the clipboard to the memo', async () => {
  const { device } = await openGoal();
  device.clipboardText = 'https://example.com';
  await pressControl('+ Saving');
  await typeText('Memo', 'See');
  await pressControl('Paste');
  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('See https://example.com');
});

test('Try again recovers from a failed read', async () => {
  const storage = await createStorageWith(buildData());
  storage.injectFault('reject', 0);
  await renderApp({ storage });
  await pressControl('Try again');
  expect(await screen.findByText('Bike')).toBeOnTheScreen();
});

test('the error boundary offers a way back to Goals', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const DatePicker = () => {
    throw new Error('Render failed');
  };
  Linking.getInitialURL.mockResolvedValue('tuckaway://goal/bike');
  await renderApp({ data: buildData(), serviceOverrides: { DatePicker } });
  await pressControl('+ Saving');
  await pressControl(/^Date/);
  await pressControl('Back to Goals');
  expect(await screen.findByText('Total saved')).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('a link from cold', () => {
  function launchFromLink(url) {
    Linking.getInitialURL.mockResolvedValueOnce(url);
    return renderApp({ data: buildData() });
  }

  test("opens the goal's detail, with Back leading to Goals", async () => {
    await launchFromLink('tuckaway://goal/bike');
    expect(await screen.findByText('+ Saving')).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByText('Total saved')).toBeOnTheScreen();
  });

  test.each([
    'tuckaway://goal/unknown',
    'tuckaway://goal/%E0%A4%A',
    'tuckaway://goal/bike/delete',
    'tuckaway://RecordEditor?goalId=bike',
  ])('%s lands on Goals and writes nothing', async (url) => {
    const { storage } = await launchFromLink(url);
    expect(await screen.findByText('Total saved')).toBeOnTheScreen();
    expect(storage.listMutations()).toEqual([]);
  });
});

test('a link asks before it replaces a changed form', async () => {
  await openGoal();
  await pressControl('+ Saving');
  await typeText('Amount', '1');
  const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
  await act(() => handleUrl({ url: 'tuckaway://goal/bike' }));
  await pressControl('Discard');
  await advanceTime(1000);
  expect(screen.getByText('+ Saving')).toBeOnTheScreen();
});

test('a dialog closes when the app goes to the background', async () => {
  await openGoal();
  await pressControl('Goal menu');
  expect(screen.getByText('Move money')).toBeOnTheScreen();
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  await act(() => handleChange('background'));
  await advanceTime(1);
  expect(screen.queryByText('Move money')).toBeNull();
});

test("Android's Back asks before it discards a changed form", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openGoal();
  await pressControl('+ Saving');
  await typeText('Amount', '1');
  const [, handleBackPress] = addListener.mock.lastCall;
  await act(() => handleBackPress());
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
