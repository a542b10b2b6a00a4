interface Entity {
  id: string;
}

interface OrderedEntity extends Entity {
  sortOrder: number;
}

export function requireById<Item extends Entity>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new RangeError(`No entity with id ${id}`);
  return item;
}

/** Replaces the item that has `item.id`, or appends `item`. */
export function upsertById<Item extends Entity>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function getNextSortOrder(items: readonly OrderedEntity[]): number {
  return items.reduce((next, { sortOrder }) => Math.max(next, sortOrder + 1), 0);
}

/** Permutes the items in `orderedIds` among their own indexes and renumbers `sortOrder`. */
export function reorderByIds<Item extends OrderedEntity>(
  items: readonly Item[],
  orderedIds: readonly string[],
): Item[] {
  const queue = orderedIds.flatMap((orderedId) => items.filter(({ id }) => id === orderedId));
  return items
    .map((item) => (orderedIds.includes(item.id) ? (queue.shift() ?? item) : item))
    .map((item, sortOrder) => (item.sortOrder === sortOrder ? item : { ...item, sortOrder }));
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the id and sort order of the item `existingId`, or those of a new last item. */
export function resolveIdentity(
  items: readonly OrderedEntity[],
  existingId: string | undefined,
  createId: () => string,
): OrderedEntity {
  if (existingId === undefined) return { id: createId(), sortOrder: getNextSortOrder(items) };
  return { id: existingId, sortOrder: requireById(items, existingId).sortOrder };
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((existing) => existing !== item) : [...items, item];
}

/** Copies whole arrays, where `flat` visits every item. */
export function concatenateArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
