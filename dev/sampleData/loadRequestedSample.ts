import { openStore } from '../../src/store/openStore';
import { ROOT_KEY } from '../../src/store/persistence/keys';
import { selectToday } from '../../src/store/selectors/baseSelectors';
import { replaceAllData } from '../../src/store/thunks/storageThunks';
import { devServices } from '../devServices';
import { launchParameters } from '../devState';
import { createDemoData } from './createDemoData';
import { generateHistory } from './generateHistory';

/** Stores the sample that `?sample=demo` or `?records=N` requests, before the app mounts. */
export async function loadRequestedSample(): Promise<void> {
  const recordCount = Number(launchParameters.get('records'));
  const isDemo = launchParameters.get('sample') === 'demo';
  if (!isDemo && !(recordCount > 0)) return;
  history.replaceState(null, '', '/');

  const hasData = (await devServices.storage.getItem(ROOT_KEY)) !== null;
  if (hasData && !confirm('Replace the data in this browser with sample data?')) return;

  const store = await openStore(devServices);
  const today = selectToday(store.getState());
  await store
    .dispatch(
      replaceAllData(isDemo ? createDemoData(today) : generateHistory({ recordCount, today })),
    )
    .catch(() => alert("The sample doesn't fit in this browser's storage. Nothing was changed."));
}
