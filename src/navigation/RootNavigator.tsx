import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useAppStore';
import { selectLoadStatus } from '../store/selectors/baseSelectors';
import { NavigationRoot } from './NavigationRoot';
import { RecoveryNavigator } from './RecoveryNavigator';
import { StackNavigator } from './StackNavigator';

interface RootNavigatorProps {
  onRetryLoad: () => void;
}

export function RootNavigator({ onRetryLoad }: RootNavigatorProps): ReactElement | null {
  const loadStatus = useAppSelector(selectLoadStatus);
  if (loadStatus === 'loading') return null;
  return (
    <NavigationRoot key={loadStatus}>
      {loadStatus === 'ready' ? (
        <StackNavigator />
      ) : (
        <RecoveryNavigator reason={loadStatus} onRetry={onRetryLoad} />
      )}
    </NavigationRoot>
  );
}
