import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import { createInitialData } from '../domain/initialData';
import type { StoreServices } from '../services/types';
import { PersistAdapter } from './persistence/PersistAdapter';
import { StorageEngine } from './persistence/StorageEngine';
import { rootReducer } from './rootReducer';
import { refreshToday } from './thunks/clockThunks';
import type { AppStore, RootState, ThunkExtra } from './types';
import { syncWidgetSnapshot } from './widgetSync';

function createTaskQueue(): ThunkExtra['enqueueTask'] {
  let lastTask: Promise<void> = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}

/** Resolves once loading has finished. `runtime.loadStatus` reports whether it succeeded. */
export async function openStore(services: StoreServices): Promise<AppStore> {
  const adapter = new PersistAdapter(
    new StorageEngine(services.storage),
    createInitialData(services.locale.currencyCode),
  );
  // redux-persist supports `deserialize` but omits it from its types.
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: 'tuckaway',
    storage: adapter,
    whitelist: ['staged'],
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  let persistor: Persistor;
  const extraArgument: ThunkExtra = {
    services,
    enqueueTask: createTaskQueue(),
    flushStagedWrite: async () => {
      await persistor.flush();
      await adapter.latestWrite;
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    devTools: false,
    // Both checks traverse every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  store.dispatch(refreshToday());
  await new Promise<void>((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  syncWidgetSnapshot(store, services);
  return store;
}
