import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';

import { getGoalPath, URL_PREFIX } from '../domain/goals/goalLink';
import type { StackParamList } from '../screens/routes';
import { selectGoals } from '../store/selectors/baseSelectors';
import type { AppStore } from '../store/types';

/** A link can only open an existing goal. Any other link lands on Goals. */
export function createLinking(store: AppStore): LinkingOptions<StackParamList> {
  return {
    prefixes: [URL_PREFIX],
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
