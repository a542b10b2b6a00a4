import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { normalizeName, truncateText } from '../../text';
import type { Goal } from '../../types';
import { labelGoals } from '../goalLabels';
import type { ImportGoal } from './types';

/** Resolves the goal names in a file to stored goals, or to one new goal per name. */
export class GoalDirectory {
  private readonly goalsByName: Map<string, ImportGoal>;
  private readonly goalsBySpelling = new Map<string, ImportGoal>();

  constructor(storedGoals: readonly Goal[]) {
    this.goalsByName = new Map(
      labelGoals(storedGoals).map((goal) => [normalizeName(goal.name), goal]),
    );
  }

  findLabel(goalId: string): string | undefined {
    return [...this.goalsByName.values()].find(({ id }) => id === goalId)?.name;
  }

  /** `currency` applies only when the goal is new. */
  resolveGoal(spelling: string, currency: string): ImportGoal {
    const knownGoal = this.goalsBySpelling.get(spelling);
    if (knownGoal) return knownGoal;

    const name = truncateText(spelling.trim(), MAX_NAME_LENGTH);
    const goal = this.goalsByName.get(normalizeName(name)) ?? {
      id: null,
      name,
      currency,
      targetMinor: null,
      goalDate: null,
      archived: false,
    };
    this.goalsByName.set(normalizeName(name), goal);
    this.goalsBySpelling.set(spelling, goal);
    return goal;
  }
}
