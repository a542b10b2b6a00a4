import type { MilestonePercent, MilestoneShown } from '../types';

export const MILESTONE_PERCENTS: readonly MilestonePercent[] = [25, 50, 75, 100];

/** Returns the milestones that `progressPercent` has reached and `shown` lacks, ascending. */
export function listPendingMilestones(
  shown: readonly MilestoneShown[],
  goalId: string,
  progressPercent: number,
): MilestonePercent[] {
  return MILESTONE_PERCENTS.filter(
    (percent) =>
      percent <= progressPercent &&
      !shown.some((flag) => flag.goalId === goalId && flag.percent === percent),
  );
}
