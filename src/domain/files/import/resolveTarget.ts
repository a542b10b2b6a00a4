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
