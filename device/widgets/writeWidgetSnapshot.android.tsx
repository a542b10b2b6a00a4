import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { toLocalDay } from '../../src/domain/days';
import { createWidgetContent } from '../../src/domain/widget/widgetContent';
import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import { createI18n } from '../../src/locales/createI18n';
import { getDeviceLocale } from '../locale';
import { AndroidGoalWidget } from './AndroidGoalWidget';

const SNAPSHOT_KEY = 'tuckaway:widget';
// The names must match app.config.ts.
const SMALL_WIDGET_NAME = 'SmallGoalWidget';
const MEDIUM_WIDGET_NAME = 'MediumGoalWidget';

const { t } = createI18n(getDeviceLocale().languageTag);

function renderSnapshot(snapshot: WidgetSnapshot | null, widgetName: string): WidgetRepresentation {
  const content = createWidgetContent(snapshot, toLocalDay(Date.now()), t);
  const isSmall = widgetName === SMALL_WIDGET_NAME;
  return {
    light: (
      <AndroidGoalWidget content={content} palette={content.palettes.light} isSmall={isSmall} />
    ),
    dark: <AndroidGoalWidget content={content} palette={content.palettes.dark} isSmall={isSmall} />,
  };
}

// Registered at load, because the periodic update runs the bundle without mounting the app.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  const snapshotText = await AsyncStorage.getItem(SNAPSHOT_KEY);
  renderWidget(
    renderSnapshot(snapshotText === null ? null : JSON.parse(snapshotText), widgetInfo.widgetName),
  );
});

export async function writeWidgetSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  if (snapshot) await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  else await AsyncStorage.removeItem(SNAPSHOT_KEY);

  for (const widgetName of [SMALL_WIDGET_NAME, MEDIUM_WIDGET_NAME]) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: () => renderSnapshot(snapshot, widgetName),
    });
  }
}
