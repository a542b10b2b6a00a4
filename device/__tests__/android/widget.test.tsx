import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { toLocalNoon } from '../../../src/domain/days';
import { buildWidgetSnapshot } from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { writeWidgetSnapshot } from '../../widgets/writeWidgetSnapshot.android';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const [[handleWidgetTask]] = registerWidgetTaskHandler.mock.calls;

beforeEach(() => jest.useFakeTimers({ now: toLocalNoon(TODAY) }));

function listProps({ props, children = [] }) {
  return [props, ...children.flatMap(listProps)];
}

function collectValues(element, propName) {
  return listProps(buildWidgetTree(element)).flatMap((props) => props[propName] ?? []);
}

describe.each(['SmallGoalWidget', 'MediumGoalWidget'])('%s', (widgetName) => {
  async function runPeriodicUpdate() {
    const renderWidget = jest.fn();
    await handleWidgetTask({
      widgetInfo: { widgetName },
      widgetAction: 'WIDGET_UPDATE',
      renderWidget,
    });
    return renderWidget.mock.lastCall[0];
  }

  async function writeAndRender(snapshot) {
    await writeWidgetSnapshot(snapshot);
    return requestWidgetUpdate.mock.calls
      .findLast(([request]) => request.widgetName === widgetName)[0]
      .renderWidget();
  }

  test("shows the goal's figures", async () => {
    const { light } = await writeAndRender(buildWidgetSnapshot());
    expect(collectValues(light, 'text')).toEqual([
      '30\u00a0%',
      'Bike',
      '$150.00',
      'of $500.00',
      '10 days left',
    ]);
  });

  test.each([
    ['light', '#145FA8'],
    ['dark', '#7DB9F5'],
  ])("draws the ring in the goal's %s colour", async (scheme, color) => {
    const widget = await writeAndRender(buildWidgetSnapshot());
    expect(collectValues(widget[scheme], 'svgString')).toEqual([expect.stringContaining(color)]);
  });

  test('links to the goal', async () => {
    const { light } = await writeAndRender(buildWidgetSnapshot());
    expect(collectValues(light, 'clickActionData')).toEqual([{ uri: 'tuckaway://goal/bike' }]);
  });

  test('reads 7 after three days unopened', async () => {
    await writeWidgetSnapshot(buildWidgetSnapshot());
    jest.setSystemTime(toLocalNoon('2027-01-18'));
    expect(collectValues((await runPeriodicUpdate()).light, 'text')).toContain('7 days left');
  });

  test('the periodic update never writes', async () => {
    AsyncStorage.setItem.mockClear();
    await runPeriodicUpdate();
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  test('without a goal, it asks for one and stores no key', async () => {
    await writeWidgetSnapshot(null);
    expect(collectValues((await runPeriodicUpdate()).light, 'text')).toEqual([
      'Choose a goal in the app',
    ]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
