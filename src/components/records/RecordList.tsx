import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import type { GoalRecord } from '../../domain/types';
import { LIST_CONTENT_STYLE } from '../common/ScrollContent';
import { VirtualList } from '../common/VirtualList';
import { RecordRow } from './RecordRow';

interface RecordListProps extends Pick<
  FlashListProps<GoalRecord>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  records: readonly GoalRecord[];
  showsGoal?: boolean;
  /** The list returns to the top when this changes. */
  scrollResetKey?: string;
  onOpenRecord: (record: GoalRecord) => void;
}

const INITIAL_ITEM_COUNT = 100;

export function RecordList({
  records,
  showsGoal,
  scrollResetKey,
  onOpenRecord,
  ...listProps
}: RecordListProps): ReactElement {
  // FlashList computes a layout for every item, so items are passed in as the user scrolls.
  const [itemCount, setItemCount] = useState(INITIAL_ITEM_COUNT);
  const items = useMemo(() => records.slice(0, itemCount), [itemCount, records]);

  const listRef = useRef<FlashListRef<GoalRecord>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

  return (
    <VirtualList
      ref={listRef}
      {...listProps}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RecordRow record={item} showsGoal={showsGoal} onPress={onOpenRecord} />
      )}
      onEndReached={() => setItemCount(Math.max(itemCount, items.length * 2))}
      onEndReachedThreshold={3}

      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
