import type { Goal } from '../../domain/types';
import type { Option } from '../../hooks/useDialogs';

export function toGoalOption(goal: Goal): Option<string> {
  return { value: goal.id, label: goal.name, emoji: goal.icon };
}
