import { MAX_NAME_LENGTH } from '../../constants/limits';
import { normalizeName, truncateText } from '../text';
import type { Goal } from '../types';

/** Returns a function that numbers a name it has seen before: "Holiday", "Holiday (2)". */
export function createLabeler(): (name: string) => string {
  const usedLabels = new Set<string>();
  return (name) => {
    let label = truncateText(name, MAX_NAME_LENGTH);
    for (let ordinal = 2; usedLabels.has(normalizeName(label)); ordinal += 1) {
      const suffix = ` (${ordinal})`;
      label = truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    usedLabels.add(normalizeName(label));
    return label;
  };
}

/** Files identify goals by name, so goals that share one are numbered in order of creation. */
export function labelGoals(goals: readonly Goal[]): Goal[] {
  const createLabel = createLabeler();
  return [...goals]
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((goal) => ({ ...goal, name: createLabel(goal.name) }));
}
