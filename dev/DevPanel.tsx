import { useSyncExternalStore, type ReactElement } from 'react';

import { countDaysBetween, toLocalDay } from '../src/domain/days';
import { getGoalPath } from '../src/domain/goals/goalLink';
import { devServices } from './devServices';
import { devStore, updateDevState } from './devState';

const TEXT_SCALES = [1, 1.3, 1.6, 2];

function applyDate(formData: FormData): void {
  updateDevState({
    dayOffset: countDaysBetween(toLocalDay(Date.now()), String(formData.get('day'))),
  });
  // The app sees this as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function DevPanel(): ReactElement {
  const { textScale, shouldFailWrites, widgetSnapshot } = useSyncExternalStore(
    devStore.subscribe,
    devStore.getState,
  );
  return (
    <aside className="dev-panel">
      <h2>Dev panel</h2>
      <a href="/?sample=demo">Load sample data</a>
      <a href="/?records=10000">Load 10,000 records</a>
      <form action={applyDate}>
        <label>
          Device date
          <input
            type="date"
            name="day"
            required
            defaultValue={toLocalDay(devServices.getCurrentTime())}
          />
          <button>Set</button>
        </label>
      </form>
      <label>
        Text size
        <select
          value={textScale}
          onChange={(event) => updateDevState({ textScale: Number(event.target.value) })}
        >
          {TEXT_SCALES.map((scale) => (
            <option key={scale} value={scale}>
              {scale * 100} %
            </option>
          ))}
        </select>
      </label>
      <label>
        Make writes fail
        <input
          type="checkbox"
          checked={shouldFailWrites}
          onChange={(event) => updateDevState({ shouldFailWrites: event.target.checked })}
        />
      </label>
      <h3>Widget snapshot</h3>
      <pre data-testid="widget-snapshot">{JSON.stringify(widgetSnapshot, null, 2)}</pre>
      {widgetSnapshot && <a href={`/${getGoalPath(widgetSnapshot.goalId)}`}>Tap the widget</a>}
    </aside>
  );
}
