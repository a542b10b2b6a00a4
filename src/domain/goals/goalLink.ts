export const URL_PREFIX = 'tuckaway://';

export function getGoalPath(goalId: string): string {
  return `goal/${encodeURIComponent(goalId)}`;
}
