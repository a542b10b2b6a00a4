import { resolveCategoryId } from '../../domain/categories/categoryRules';
import { requireById } from '../../domain/collections';
import { getEarlierDay } from '../../domain/days';
import { changeGoalCurrency } from '../../domain/goals/currencyChange';
import { createGoal, type GoalChanges, type NewGoal } from '../../domain/goals/goal';
import { listPendingMilestones } from '../../domain/goals/milestones';
import { findReachedDay } from '../../domain/goals/reachedDay';
import { createRecord } from '../../domain/records/record';
import type { GoalRecord, MilestonePercent } from '../../domain/types';
import { commitChange, commitData } from '../commit';
import { applyActions } from '../dataReducer';
import { goalDeleted, goalUnarchived } from '../events';
import { selectGoalSummary } from '../selectors/goalSelectors';
import { goalAdded, goalsReordered, goalUpdated } from '../slices/goalsSlice';
import { milestoneShown } from '../slices/milestonesSlice';
import { recordsChanged } from '../slices/recordsSlice';
import type { AppThunk } from '../types';
import { applyCatchUp, buildCatchUpActions } from './catchUpThunks';

/** Resolves to the id of the new goal. */
export function addGoal(fields: NewGoal, openingMinor: number = 0): AppThunk<Promise<string>> {
  return async (dispatch) => {
    let goalId = '';
    await dispatch(
      commitChange((data, context) => {
        const goal = createGoal(fields, data.goals, context);
        goalId = goal.id;
        if (openingMinor === 0) return [goalAdded(goal)];

        const date = getEarlierDay(goal.startDate, context.today);
        const opening = createRecord(
          { goalId, type: 'saving', kind: 'opening', amountMinor: openingMinor, date },
          context,
        );
        return [goalAdded(goal), recordsChanged({ added: [opening] })];
      }),
    );
    return goalId;
  };
}

export function updateGoal(goalId: string, changes: GoalChanges): AppThunk {
  return commitData((data, { now }) => {
    const goal = requireById(data.goals, goalId);
    const actions = [goalUpdated({ ...changes, id: goalId, updatedAt: now })];
    if (changes.currency === goal.currency) return applyActions(data, actions);

    const currencyChange = changeGoalCurrency(data, goal, changes);
    if (currencyChange.errorCode) {
      throw new RangeError(
        `Cannot change goal ${goalId} to ${changes.currency}: ${currencyChange.errorCode}`,
      );
    }
    return applyActions(currencyChange.data, actions);
  }, 'update');
}

export function deleteGoal(goalId: string): AppThunk {
  return commitChange(() => [goalDeleted({ goalId })]);
}

export function reorderGoals(orderedIds: string[]): AppThunk {
  return commitChange(() => [goalsReordered(orderedIds)]);
}

/** Posts what is already due first, because an archived goal's rules never catch up. */
export function archiveGoal(goalId: string): AppThunk {
  return commitChange((data, context) => [
    ...buildCatchUpActions(data, context),
    goalUpdated({ id: goalId, archived: true, updatedAt: context.now }),
  ]);
}

/** Archives the goal and marks it as reached, with an optional final expense. */
export function finishGoal(
  goalId: string,
  purchase: Pick<GoalRecord, 'amountMinor' | 'categoryId' | 'memo'> | null,
): AppThunk {
  return commitData((storedData, context) => {
    const data = applyCatchUp(storedData, context);
    const reachedDate = findReachedDay(
      requireById(data.goals, goalId),
      data.records,
      context.today,
    );
    const expense =
      purchase && ({ ...purchase, goalId, type: 'expense', date: context.today } as const);
    const added = expense
      ? [
          createRecord(
            { ...expense, categoryId: resolveCategoryId(data.categories, expense) },
            context,
          ),
        ]
      : [];
    return applyActions(data, [
      recordsChanged({ added }),
      goalUpdated({ id: goalId, archived: true, reachedDate, updatedAt: context.now }),
    ]);
  }, 'update');
}

export function unarchiveGoal(goalId: string): AppThunk {
  return commitData((data, context) => {
    const unarchived = applyActions(data, [goalUnarchived({ goalId, today: context.today })]);
    return applyCatchUp(unarchived, context);
  }, 'update');
}

/** Flags every newly reached milestone. Resolves to the highest, or undefined if none is new. */
export function flagMilestones(goalId: string): AppThunk<Promise<MilestonePercent | undefined>> {
  return async (dispatch, getState) => {
    let percents: MilestonePercent[] = [];
    await dispatch(
      commitChange((data, { now }) => {
        const { progressPercent } = selectGoalSummary(getState(), requireById(data.goals, goalId));
        percents = listPendingMilestones(data.milestones, goalId, progressPercent);
        return percents.map((percent) => milestoneShown({ goalId, percent, shownAt: now }));
      }),
    );
    return percents.at(-1);
  };
}
