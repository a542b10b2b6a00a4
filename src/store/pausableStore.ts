import type { AppStore } from './types';

export type PausableStore = AppStore & {
  /** Follows the source store until the returned function is called. */
  resumeUpdates: () => () => void;
};

/** Returns a view of `source` that keeps its last state while paused. Dispatch is never paused. */
export function createPausableStore(source: AppStore): PausableStore {
  const listeners = new Set<() => void>();
  let state = source.getState();

  function publishState(): void {
    state = source.getState();
    listeners.forEach((listener) => listener());
  }

  return {
    ...source,
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resumeUpdates: () => {
      publishState();
      return source.subscribe(publishState);
    },
  };
}
