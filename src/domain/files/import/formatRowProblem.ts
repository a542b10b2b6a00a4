import type { TFunction } from 'i18next';

import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { truncateText } from '../../text';
import type { SkippedRow } from './types';

export function formatRowProblem({ code, value, currency }: SkippedRow, t: TFunction): string {
  return t(`rowProblems.${code}`, { value: truncateText(value, MAX_NAME_LENGTH), currency });
}
