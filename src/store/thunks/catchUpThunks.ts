import type { UnknownAction } from '@reduxjs/toolkit';

import { computeCatchUp } from '../../domain/recurrence/catchUp';
import type { AppData, ChangeContext } from '../../domain/types';
import { commitChange } from '../commit';
import { applyActions } from '../dataReducer';
import { recordsChanged } from '../slices/recordsSlice';
import { ruleSaved } from '../slices/rulesSlice';
import type { AppThunk } from '../types';

export function buildCatchUpActions(data: AppData, context: ChangeContext): UnknownAction[] {
  const { records, rules } = computeCatchUp(data, context);
  return [recordsChanged({ added: records }), ...rules.map((rule) => ruleSaved(rule))];
}

export function applyCatchUp(data: AppData, context: ChangeContext): AppData {
  return applyActions(data, buildCatchUpActions(data, context));
}

/** Posts everything due as one change. Writes nothing when nothing is due. */
export function postDueRecords(): AppThunk {
  return commitChange(buildCatchUpActions);
}
