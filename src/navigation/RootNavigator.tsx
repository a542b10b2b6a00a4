import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useAppStore';
import { UnreadableDataScreen } from '../screens/recovery/UnreadableDataScreen';
import { selectLoadStatus } from '../store/selectors/baseSelectors';
import { NavigationRoot } from './NavigationRoot';
import { StackNavigator } from './StackNavigator';

interface RootNavigatorProps {
  onRetryLoad: () => void;
}

export function RootNavigator({ onRetryLoad }: RootNavigatorProps): ReactElement | null {
  const loadStatus = useAppSelector(selectLoadStatus);
  if (loadStatus === 'loading') return null;
  return (
    <NavigationRoot>
      {loadStatus === 'ready' ? (
        <StackNavigator />
      ) : (
        <UnreadableDataScreen reason={loadStatus} onRetry={onRetryLoad} />
      )}
    </NavigationRoot>
  );
}
