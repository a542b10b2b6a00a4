import { createWidget } from 'expo-widgets';

import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import { createWidgetTimeline } from '../../src/domain/widget/widgetTimeline';
import { createI18n } from '../../src/locales/createI18n';
import { getDeviceLocale } from '../locale';
import { IosGoalWidget } from './IosGoalWidget';

// The name must match app.config.ts.
const widget = createWidget('GoalWidget', IosGoalWidget);
const { languageTag } = getDeviceLocale();
const { t } = createI18n(languageTag);

export async function writeWidgetSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  widget.updateTimeline(createWidgetTimeline(snapshot, Date.now(), t, languageTag));
}
