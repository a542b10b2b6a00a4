import { resolveCategoryId } from '../../domain/categories/categoryRules';
import { requireById } from '../../domain/collections';
import { planClockRepair } from '../../domain/recurrence/clockRepair';
import { addSkippedDates, getGenerationState, type RuleInput } from '../../domain/recurrence/rule';
import type { Day } from '../../domain/types';
import { commitChange, commitData } from '../commit';
import { applyActions } from '../dataReducer';
import { recordsChanged } from '../slices/recordsSlice';
import { ruleDeleted, ruleSaved } from '../slices/rulesSlice';
import type { AppThunk } from '../types';
import { applyCatchUp, buildCatchUpActions } from './catchUpThunks';

/** Adds a rule, or edits the one with `ruleId`. What was due posts on the old terms first. */
export function saveRule(input: RuleInput, ruleId?: string): AppThunk {
  return commitData((storedData, context) => {
    requireById(storedData.goals, input.goalId);
    const data = applyCatchUp(storedData, context);
    const existingRule = ruleId === undefined ? undefined : requireById(data.rules, ruleId);
    const rule = {
      ...input,
      ...getGenerationState(existingRule, context.today),
      id: ruleId ?? context.createId(),
      categoryId: resolveCategoryId(data.categories, input),
    };
    return applyCatchUp(applyActions(data, [ruleSaved(rule)]), context);
  }, 'update');
}

export function deleteRule(ruleId: string): AppThunk {
  return commitChange((data, context) => [
    ...buildCatchUpActions(data, context),
    ruleDeleted({ ruleId }),
  ]);
}

export function skipOccurrence(ruleId: string, day: Day): AppThunk {
  return commitChange(({ rules }) => [
    ruleSaved(addSkippedDates(requireById(rules, ruleId), [day])),
  ]);
}

/** Does nothing when the rule has been deleted since. */
export function restoreOccurrence(ruleId: string, day: Day): AppThunk {
  return commitChange(({ rules }) => {
    const rule = rules.find(({ id }) => id === ruleId);
    if (!rule) return [];
    return [
      ruleSaved({ ...rule, skippedDates: rule.skippedDates.filter((skipped) => skipped !== day) }),
    ];
  });
}

export function applyClockRepair(): AppThunk {
  return commitChange((data, { today }) => {
    const repair = planClockRepair(data, today);
    if (!repair) return [];
    return [
      recordsChanged({ removed: repair.removedRecords }),
      ...repair.rewoundRules.map((rule) => ruleSaved(rule)),
    ];
  });
}
