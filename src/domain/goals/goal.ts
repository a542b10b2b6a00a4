import { THEME_COLORS } from '../../constants/colors';
import { getNextSortOrder } from '../collections';
import type { ChangeContext, Goal } from '../types';

export type NewGoal = Pick<
  Goal,
  'name' | 'icon' | 'targetMinor' | 'currency' | 'startDate' | 'goalDate' | 'colorIndex'
>;

/** Without `targetMinor`, the target keeps its face value. */
export type GoalChanges = Omit<NewGoal, 'targetMinor'> & { targetMinor?: number };

// Coprime with the number of colours, so that consecutive goals get distant hues.
const COLOR_INDEX_STEP = 3;

export function getDefaultColorIndex(goalCount: number): number {
  return (goalCount * COLOR_INDEX_STEP) % THEME_COLORS.length;
}

export function createGoal(
  fields: NewGoal,
  existingGoals: readonly Goal[],
  context: ChangeContext,
): Goal {
  return {
    id: context.createId(),
    ...fields,
    sortOrder: getNextSortOrder(existingGoals),
    archived: false,
    reachedDate: null,
    createdAt: context.now,
    updatedAt: context.now,
  };
}

/** Returns the unarchived goals and those in `currentIds`, limited to `currency` if it is given. */
export function listSelectableGoals(
  goals: readonly Goal[],
  currentIds: readonly string[],
  currency?: string,
): Goal[] {
  return goals.filter(
    (goal) =>
      (!goal.archived || currentIds.includes(goal.id)) &&
      (currency === undefined || goal.currency === currency),
  );
}
