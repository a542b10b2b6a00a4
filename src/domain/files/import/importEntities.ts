import { GOAL_ICONS } from '../../../constants/emoji';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { createCategoryInput } from '../../categories/categoryForm';
import { acceptsRecordType, getDefaultCategoryId } from '../../categories/categoryRules';
import { groupBy, resolveIdentity } from '../../collections';
import { getEarlierDay } from '../../days';
import { createGoal, getDefaultColorIndex } from '../../goals/goal';
import { unlinkMoveRecord } from '../../records/moveLinks';
import { createRecord, isAdjustment } from '../../records/record';
import { forEachBatch, type Task } from '../../task';
import { normalizeName, truncateText } from '../../text';
import type { Catalog, Category, ChangeContext, Goal, GoalRecord } from '../../types';
import type { ImportPreview } from './importPreview';
import type { ImportGoal, ImportRow } from './types';

export type ImportPlan = Pick<ImportPreview, 'rows' | 'newGoals'>;

export interface ImportEntities {
  goals: Goal[];
  categories: Category[];
  records: GoalRecord[];
}

function createGoals(
  { rows, newGoals }: ImportPlan,
  targets: readonly number[],
  storedGoals: readonly Goal[],
  context: ChangeContext,
): Map<ImportGoal, Goal> {
  const rowsByGoal = groupBy(rows, ({ goal }) => goal);
  const createdGoals = new Map<ImportGoal, Goal>();
  newGoals.forEach((importGoal, index) => {
    const { name, currency, goalDate, archived } = importGoal;
    const targetMinor = targets[index];
    if (targetMinor === undefined)
      throw new RangeError(`No target for the new goal at index ${index}`);

    const recordDays = (rowsByGoal.get(importGoal) ?? []).map(({ date }) => date);
    const startDate = recordDays.reduce(
      getEarlierDay,
      getEarlierDay(goalDate ?? context.today, context.today),
    );
    const existingGoals = [...storedGoals, ...createdGoals.values()];
    const fields = {
      name,
      currency,
      goalDate,
      targetMinor,
      startDate,
      icon: GOAL_ICONS[0],
      colorIndex: getDefaultColorIndex(existingGoals.length),
    };
    createdGoals.set(importGoal, { ...createGoal(fields, existingGoals, context), archived });
  });
  return createdGoals;
}

/** The returned function appends to `categories` when a row names an unknown one. */
function createCategoryResolver(
  categories: Category[],
  { createId }: ChangeContext,
): (row: ImportRow) => string | null {
  const idsBySpelling = new Map<string, string>();

  function findOrAddCategory({ category: spelling, type }: ImportRow): Category {
    const name = truncateText(spelling, MAX_NAME_LENGTH);
    const existing = categories.find(
      (category) =>
        acceptsRecordType(category, type) && normalizeName(category.name) === normalizeName(name),
    );
    if (existing) return existing;
    const category = {
      ...createCategoryInput(categories),
      ...resolveIdentity(categories, undefined, createId),
      name,
      kind: type,
    };
    categories.push(category);
    return category;
  }

  return (row) => {
    if (isAdjustment(row.kind)) return null;
    if (row.category === '') return getDefaultCategoryId(row.type);
    const key = `${row.type} ${row.category}`;
    const categoryId = idsBySpelling.get(key) ?? findOrAddCategory(row).id;
    idsBySpelling.set(key, categoryId);
    return categoryId;
  };
}

/** Gives both rows of each move the same id. A row without a counterpart gets none. */
function pairMoves(
  rows: readonly ImportRow[],
  { createId }: ChangeContext,
): Map<ImportRow, string> {
  const moveIds = new Map<ImportRow, string>();
  const moveRows = rows.filter(({ kind }) => kind === 'move');
  for (const group of groupBy(
    moveRows,
    (row) => `${row.date} ${row.goal.currency} ${row.amountMinor} ${row.memo}`,
  ).values()) {
    for (const source of group.filter(({ type }) => type === 'expense')) {
      const destination = group.find(
        (row) => row.type === 'saving' && row.goal !== source.goal && !moveIds.has(row),
      );
      if (!destination) continue;
      const moveId = createId();
      moveIds.set(source, moveId).set(destination, moveId);
    }
  }
  return moveIds;
}

/** `targets` holds the target of each of `plan.newGoals`, in minor units. */
export function* createImportEntities(
  plan: ImportPlan,
  targets: readonly number[],
  catalog: Catalog,
  context: ChangeContext,
): Task<ImportEntities> {
  const createdGoals = createGoals(plan, targets, catalog.goals, context);
  const categories = [...catalog.categories];
  const resolveCategory = createCategoryResolver(categories, context);
  const moveIds = pairMoves(plan.rows, context);

  function toRecord(row: ImportRow): GoalRecord {
    const goalId = row.goal.id ?? createdGoals.get(row.goal)?.id;
    if (goalId === undefined) throw new RangeError(`Goal "${row.goal.name}" is not in the plan`);
    const { date, type, kind, amountMinor, memo } = row;
    const moveId = moveIds.get(row);
    const record = createRecord(
      { goalId, date, type, kind, amountMinor, memo, moveId, categoryId: resolveCategory(row) },
      context,
    );
    return kind === 'move' && moveId === undefined ? unlinkMoveRecord(record) : record;
  }

  const records: GoalRecord[] = [];
  yield* forEachBatch(plan.rows, (batch) => records.push(...batch.map(toRecord)));
  return {
    goals: [...createdGoals.values()],
    categories: categories.slice(catalog.categories.length),
    records,
  };
}
