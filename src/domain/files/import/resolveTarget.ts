import { parseAmount, type AmountResult, type DecimalMark } from '../../money/parseAmount';
import type { ImportGoal } from './types';

/** Returns the target that the file states, or else the one typed in the preview. */
export function resolveTarget(
  { targetMinor, currency }: ImportGoal,
  typedText: string | undefined,
  decimalMark: DecimalMark,
): AmountResult {
  return targetMinor === null
    ? parseAmount(typedText ?? '', { currency, decimalMark })
    : { minor: targetMinor };
}

/** Identifies a goal's typed target across previews, in which the default goal may be renamed. */
export function getTargetKey(goal: ImportGoal, defaultGoal: ImportGoal | null): string {
  return goal === defaultGoal ? 'default' : `name:${goal.name}`;
}
