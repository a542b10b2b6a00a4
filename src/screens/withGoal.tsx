import type { ComponentType, ReactElement } from 'react';

import type { Goal } from '../domain/types';
import { useAppSelector } from '../hooks/useAppStore';
import { selectGoal } from '../store/selectors/baseSelectors';
import type { RouteProps, StackParamList } from './routes';

export type GoalRouteProps<Name extends keyof StackParamList> = RouteProps<Name> & { goal: Goal };

/** Passes the route's goal to `GoalScreen`. Renders nothing while a deleted goal's screen closes. */
export function withGoal<Props extends { route: { params: { goalId: string } } }>(
  GoalScreen: ComponentType<Props & { goal: Goal }>,
): ComponentType<Props> {
  return function GoalRoute(props: Props): ReactElement | null {
    const goal = useAppSelector((state) => selectGoal(state, props.route.params.goalId));
    return goal ? <GoalScreen {...props} goal={goal} /> : null;
  };
}
