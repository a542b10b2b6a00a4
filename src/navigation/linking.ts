import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { getGoalPath, URL_PREFIX } from '../domain/goals/goalLink';
import type { StackParamList } from '../screens/routes';
import { selectGoals } from '../store/selectors/baseSelectors';
import type { AppStore } from '../store/types';

const launchedStores = new WeakSet<AppStore>();

/** A link can only open an existing goal. Any other link lands on Goals. */
export function createLinking(store: AppStore): LinkingOptions<StackParamList> {
  return {
    prefixes: [URL_PREFIX],
    // Navigation remounts after a crash, and must not reopen the screen that crashed.
    getInitialURL: () => {
      if (launchedStores.has(store)) return null;
      launchedStores.add(store);
      return Linking.getInitialURL();
    },
    getStateFromPath: (path) => {
      const pathname = path.replace(/[?#].*/, '').replace(/^\/|\/$/g, '');
      const goal = selectGoals(store.getState()).find(({ id }) => getGoalPath(id) === pathname);
      const detailRoutes = goal ? [{ name: 'GoalDetail', params: { goalId: goal.id } }] : [];
      return { routes: [{ name: 'Tabs' }, ...detailRoutes] };
    },
    getPathFromState: (state) => {
      const route = findFocusedRoute(state);
      if (route?.name !== 'GoalDetail') return '/';
      return `/${getGoalPath((route.params as StackParamList['GoalDetail']).goalId)}`;
    },
    // Without an action the navigator resets to the state, so Back always leads to Goals.
    getActionFromState: () => undefined,
  };
}
