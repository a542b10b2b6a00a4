import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList throws when a layout event arrives late, for an index that no longer exists. */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
