import type { AppData } from '../domain/types';
import { createWidgetSnapshot, type WidgetSnapshot } from '../domain/widget/widgetSnapshot';
import type { StoreServices } from '../services/types';
import { selectGoal, selectLoadStatus, selectSettings } from './selectors/baseSelectors';
import { selectGoalSummary } from './selectors/goalSelectors';
import type { AppStore, RootState } from './types';

export function selectWidgetSnapshot(
  state: RootState,
  locale: string,
  now: number,
): WidgetSnapshot | null {
  const goal = selectGoal(state, selectSettings(state).widgetGoalId);
  return goal ? createWidgetSnapshot(goal, selectGoalSummary(state, goal), locale, now) : null;
}

/** Writes the snapshot now and after every committed change. */
export function syncWidgetSnapshot(store: AppStore, services: StoreServices): void {
  let writtenData: AppData | null = null;

  async function writeSnapshot(): Promise<void> {
    const state = store.getState();
    if (selectLoadStatus(state) !== 'ready' || state.data === writtenData) return;
    writtenData = state.data;
    try {
      await services.writeWidgetSnapshot(
        selectWidgetSnapshot(state, services.locale.languageTag, services.getCurrentTime()),
      );
    } catch {
      // The change itself is saved. The next store update retries the snapshot.
      writtenData = null;
    }
  }

  store.subscribe(writeSnapshot);
  void writeSnapshot();
}
