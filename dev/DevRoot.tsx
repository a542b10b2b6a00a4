import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { App } from '../src/App';
import { DevPanel } from './DevPanel';
import { devServices } from './devServices';
import { devStore } from './devState';

export function DevRoot(): ReactElement {
  const textScale = useSyncExternalStore(devStore.subscribe, () => devStore.getState().textScale);
  const services = useMemo(() => ({ ...devServices, textScale }), [textScale]);
  return (
    <>
      <App services={services} />
      {createPortal(<DevPanel />, document.body)}
    </>
  );
}
