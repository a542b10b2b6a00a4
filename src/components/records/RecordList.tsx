import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';

import type { GoalRecord } from '../../domain/types';
import { LIST_CONTENT_STYLE } from '../common/ScrollContent';
import { RecordRow } from './RecordRow';

interface RecordListProps extends Pick<
  FlashListProps<GoalRecord>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  records: readonly GoalRecord[];
  showsGoal?: boolean;
  onOpenRecord: (record: GoalRecord) => void;
}

const INITIAL_ITEM_COUNT = 100;

export function RecordList({
  records,
  showsGoal,
  onOpenRecord,
  ...listProps
}: RecordListProps): ReactElement {
  // FlashList computes a layout for every item, so items are passed in as the user scrolls.
  const [itemCount, setItemCount] = useState(INITIAL_ITEM_COUNT);
  const items = useMemo(() => records.slice(0, itemCount), [itemCount, records]);

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RecordRow record={item} showsGoal={showsGoal} onPress={onOpenRecord} />
      )}
      onEndReached={() => setItemCount(Math.max(itemCount, items.length * 2))}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
