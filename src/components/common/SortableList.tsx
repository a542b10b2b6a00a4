import { useMemo, useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListProps,
} from 'react-native-reorderable-list';

import { ReorderHandle } from './ReorderHandle';
import { LIST_CONTENT_STYLE } from './ScrollContent';

interface SortableListProps<Item> extends Pick<
  ReorderableListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  items: Item[];
  getName: (item: Item) => string;
  /** `handle` is null when there is nothing to reorder. */
  renderItem: (item: Item, handle: ReactElement | null) => ReactElement;
  onReorder: (orderedIds: string[]) => Promise<void>;
}

// Above the drift of an ordinary tap, which an active pan would cancel.
const PAN_THRESHOLD = 10;

export function SortableList<Item extends { id: string }>({
  items,
  getName,
  renderItem,
  onReorder,
  ...listProps
}: SortableListProps<Item>): ReactElement {
  // The list expects its data in the new order on drop, which is before the write finishes.
  const [pendingItems, setPendingItems] = useState<Item[] | null>(null);
  const visibleItems = pendingItems ?? items;
  // A vertical threshold leaves horizontal swipes to the navigator.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]),
    [],
  );

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    const reordered = reorderItems(visibleItems, fromIndex, toIndex);
    setPendingItems(reordered);
    await onReorder(reordered.map(({ id }) => id));
    setPendingItems(null);
  }

  return (
    <ReorderableList
      {...listProps}
      data={visibleItems}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      contentContainerStyle={LIST_CONTENT_STYLE}
      onReorder={({ from, to }) => moveItem(from, to)}
      renderItem={({ item, index }) =>
        renderItem(
          item,
          items.length > 1 ? (
            <ReorderHandle
              name={getName(item)}
              index={index}
              itemCount={items.length}
              onMove={moveItem}
            />
          ) : null,
        )
      }
    />
  );
}
