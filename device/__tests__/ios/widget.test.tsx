import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { createWidget } from 'expo-widgets';

import { buildWidgetSnapshot } from '../../../test/builders';
import { TODAY } from '../../../test/createServices';
import { toLocalNoon } from '../../../src/domain/days';
import { writeWidgetSnapshot } from '../../widgets/writeWidgetSnapshot.ios';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

const PACKAGE_DIRECTORY = 'node_modules/expo-widgets';
const [[, layoutSource]] = createWidget.mock.calls;
const { updateTimeline } = createWidget.mock.results[0].value;
const runtime = vm.createContext({});

beforeAll(() => {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [`${PACKAGE_DIRECTORY}/scripts/build-bundle.mjs`], {
    env,
    stdio: 'pipe',
  });
  vm.runInContext(
    readFileSync(`${PACKAGE_DIRECTORY}/bundle/build/ExpoWidgets.bundle`, 'utf8'),
    runtime,
  );
  vm.runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, runtime);
  jest.useFakeTimers({ now: toLocalNoon(TODAY) });
});

function flattenNodes(node) {
  return [node, ...[node.props.children ?? []].flat().flatMap(flattenNodes)];
}

/** Renders the timeline entry that WidgetKit would show on `day`. */
async function renderWidget(snapshot, environment, day = TODAY) {
  await writeWidgetSnapshot(snapshot);
  const entry = updateTimeline.mock.lastCall[0].findLast(({ date }) => date <= toLocalNoon(day));
  const nodes = flattenNodes(
    JSON.parse(JSON.stringify(runtime.__expoWidgetRender(entry.props, environment))),
  );
  return {
    texts: nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text),
    ring: nodes.find(({ type }) => type === 'ProgressView'),
    rootModifiers: nodes[0].props.modifiers,
  };
}

describe.each(['systemSmall', 'systemMedium'])('%s', (widgetFamily) => {
  const environment = { widgetFamily, colorScheme: 'light' };

  test("shows the goal's figures", async () => {
    const { texts } = await renderWidget(buildWidgetSnapshot(), environment);
    expect(texts.sort()).toEqual(['$150.00', '10 days left', '30\u00a0%', 'Bike', 'of $500.00']);
  });

  test.each([
    ['light', '#145FA8'],
    ['dark', '#7DB9F5'],
  ])("draws the ring in the goal's %s colour", async (colorScheme, color) => {
    const { ring } = await renderWidget(buildWidgetSnapshot(), { widgetFamily, colorScheme });
    expect(ring.props.value).toBe(0.3);
    expect(JSON.stringify(ring.props.modifiers)).toContain(color);
  });

  test('reads 7 after three days unopened', async () => {
    expect((await renderWidget(buildWidgetSnapshot(), environment, '2027-01-18')).texts).toContain(
      '7 days left',
    );
  });

  test('links to the goal', async () => {
    const { rootModifiers } = await renderWidget(buildWidgetSnapshot(), environment);
    expect(rootModifiers).toContainEqual({ $type: 'widgetURL', url: 'tuckaway://goal/bike' });
  });

  test('asks for a goal when there is none', async () => {
    expect((await renderWidget(null, environment)).texts).toEqual(['Choose a goal in the app']);
  });

  test('renders the placeholder, which has no props', () => {
    expect(runtime.__expoWidgetRender({}, environment).type).toBe('SpacerView');
  });
});

test('the timeline holds no null, which a property list cannot store', async () => {
  await writeWidgetSnapshot(buildWidgetSnapshot({ goalDate: null, daysLeft: null }));
  expect(JSON.stringify(updateTimeline.mock.lastCall)).not.toContain('null');
});
