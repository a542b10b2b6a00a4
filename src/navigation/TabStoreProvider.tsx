import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '../hooks/useAppStore';
import { createPausableStore } from '../store/pausableStore';

interface TabStoreProviderProps {
  routeKey: string;
  children: ReactNode;
}

/** Withholds store updates from a tab while another is selected, so a save does not redraw it. */
export function TabStoreProvider({ routeKey, children }: TabStoreProviderProps): ReactElement {
  const appStore = useAppStore();
  const [store] = useState(() => createPausableStore(appStore));
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  useLayoutEffect(() => (isSelected ? store.resumeUpdates() : undefined), [isSelected, store]);
  return <Provider store={store}>{children}</Provider>;
}
