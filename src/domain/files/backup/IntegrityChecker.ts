import { OTHER_CATEGORY_ID } from '../../categories/categoryRules';
import { groupBy } from '../../collections';
import type { Catalog, GoalRecord } from '../../types';
import { FileError } from '../FileError';

function assertIntact(condition: boolean, location: string): void {
  if (!condition) throw new FileError('damaged', { location });
}

function hasUniqueIds(items: readonly { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

/** Checks the ids and references in a backup, which a schema cannot. */
export class IntegrityChecker {
  private readonly currencyByGoalId: Map<string, string>;
  private readonly categoryIds: Set<string | null>;
  private readonly uniqueKeys = new Set<string>();
  private readonly moveRecords: GoalRecord[] = [];

  constructor(private readonly catalog: Catalog) {
    this.currencyByGoalId = new Map(catalog.goals.map(({ id, currency }) => [id, currency]));
    this.categoryIds = new Set([null, ...catalog.categories.map(({ id }) => id)]);
  }

  checkCatalog(): void {
    const { goals, categories, rules, quickItems, milestones, settings } = this.catalog;
    assertIntact(hasUniqueIds(goals), 'goals');
    assertIntact(hasUniqueIds(categories) && this.categoryIds.has(OTHER_CATEGORY_ID), 'categories');
    assertIntact(
      hasUniqueIds(rules) && rules.every((rule) => this.hasValidReferences(rule)),
      'rules',
    );
    assertIntact(
      hasUniqueIds(quickItems) && quickItems.every((item) => this.hasValidReferences(item)),
      'quickItems',
    );
    assertIntact(
      milestones.every(({ goalId }) => this.currencyByGoalId.has(goalId)),
      'milestones',
    );
    assertIntact(
      settings.widgetGoalId === null || this.currencyByGoalId.has(settings.widgetGoalId),
      'settings',
    );
  }

  checkRecord(record: GoalRecord, location: string): void {
    const { id, recurringRuleId, occurrenceDate, kind, moveId } = record;
    assertIntact(this.hasValidReferences(record) && this.claimKey(id), location);
    assertIntact(
      recurringRuleId === null || this.claimKey(`${recurringRuleId} ${occurrenceDate}`),
      location,
    );
    assertIntact((kind === 'move') === (moveId !== null), location);
    if (moveId !== null) this.moveRecords.push(record);
  }

  /** Call after every record has been checked. */
  checkMoves(): void {
    for (const pair of groupBy(this.moveRecords, ({ moveId }) => moveId).values()) {
      assertIntact(this.isValidMove(pair), 'records');
    }
  }

  private isValidMove([first, second, ...extra]: GoalRecord[]): boolean {
    if (!first || !second || extra.length > 0) return false;
    return (
      first.type !== second.type &&
      first.goalId !== second.goalId &&
      first.date === second.date &&
      first.amountMinor === second.amountMinor &&
      this.currencyByGoalId.get(first.goalId) === this.currencyByGoalId.get(second.goalId)
    );
  }

  private hasValidReferences({
    goalId,
    categoryId,
  }: Pick<GoalRecord, 'goalId' | 'categoryId'>): boolean {
    return this.currencyByGoalId.has(goalId) && this.categoryIds.has(categoryId);
  }

  /** Returns false when `key` was claimed before. */
  private claimKey(key: string): boolean {
    if (this.uniqueKeys.has(key)) return false;
    this.uniqueKeys.add(key);
    return true;
  }
}
