import { requireById } from '../../domain/collections';
import { checkAmount } from '../../domain/money/parseAmount';
import { subtractTotals } from '../../domain/money/total';
import { findMove } from '../../domain/records/moveLinks';
import { createRecord, editRecord } from '../../domain/records/record';
import type { RecordKey } from '../../domain/records/recordQueries';
import type { GoalRecord } from '../../domain/types';
import { commitChange } from '../commit';
import { selectBalanceToday } from '../selectors/goalSelectors';
import { recordsChanged } from '../slices/recordsSlice';
import type { AppThunk } from '../types';
import { refreshToday } from './clockThunks';

/** `goalId` is the goal that the money leaves. */
export interface MoveInput extends Pick<GoalRecord, 'goalId' | 'amountMinor' | 'date' | 'memo'> {
  destinationGoalId: string;
}

/** Adds a move, or edits the one that the record `key` is part of. */
export function saveMove(
  { destinationGoalId, ...sourceFields }: MoveInput,
  key?: RecordKey,
): AppThunk {
  return commitChange(({ goals, records }, context) => {
    const sourceGoal = requireById(goals, sourceFields.goalId);
    const destinationGoal = requireById(goals, destinationGoalId);
    if (sourceGoal === destinationGoal || sourceGoal.currency !== destinationGoal.currency) {
      throw new RangeError(`Cannot move from goal ${sourceGoal.id} to goal ${destinationGoalId}`);
    }
    const destinationFields = { ...sourceFields, goalId: destinationGoalId };

    if (!key) {
      const link = { kind: 'move', moveId: context.createId() } as const;
      const source = createRecord({ ...sourceFields, ...link, type: 'expense' }, context);
      const destination = createRecord({ ...destinationFields, ...link, type: 'saving' }, context);
      return [recordsChanged({ added: [source, destination] })];
    }

    const move = findMove(records, key);
    if (!move) throw new RangeError(`Record ${key.id} is not part of a move`);
    const added = [
      editRecord(move.source, sourceFields, context.now),
      editRecord(move.destination, destinationFields, context.now),
    ];
    return [recordsChanged({ removed: [move.source, move.destination], added })];
  });
}

/** Adds one record that brings the balance dated up to today to `actualBalanceMinor`. */
export function correctBalance(goalId: string, actualBalanceMinor: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(refreshToday());
    return dispatch(
      commitChange(({ goals }, context) => {
        const balance = selectBalanceToday(getState(), requireById(goals, goalId));
        const difference = Number(subtractTotals(actualBalanceMinor, balance));
        if (difference === 0) return [];

        const amountMinor = Math.abs(difference);
        if (checkAmount(amountMinor))
          throw new RangeError(`Correction of ${difference} is over the limit`);
        const type = difference > 0 ? 'saving' : 'expense';
        return [
          recordsChanged({
            added: [
              createRecord(
                { goalId, type, kind: 'correction', amountMinor, date: context.today },
                context,
              ),
            ],
          }),
        ];
      }),
    );
  };
}
