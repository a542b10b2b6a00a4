import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';
import { useDialogs, type MenuItem } from '../../hooks/useDialogs';
import { IconButton } from './IconButton';

interface ReorderHandleProps {
  name: string;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Dragging reorders. A tap opens Move up and Move down, for users who cannot drag. */
export function ReorderHandle({
  name,
  index,
  itemCount,
  onMove,
}: ReorderHandleProps): ReactElement {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const startDrag = useReorderableDrag();
  const pressStartYRef = useRef(0);
  const label = t('common.reorder', { name });

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    // A key press has no position, and no gesture that would end the drag.
    if (!nativeEvent.pageY) return;
    pressStartYRef.current = nativeEvent.pageY;
    startDrag();
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const wasDragged =
      nativeEvent.pageY && Math.abs(nativeEvent.pageY - pressStartYRef.current) > SPACING.md;
    if (!wasDragged) openMenu();
  }

  function openMenu(): void {
    const items: MenuItem[] = [];
    if (index > 0)
      items.push({
        label: t('common.moveUp'),
        icon: 'arrow-up',
        onPress: () => onMove(index, index - 1),
      });
    if (index < itemCount - 1)
      items.push({
        label: t('common.moveDown'),
        icon: 'arrow-down',
        onPress: () => onMove(index, index + 1),
      });
    showMenu({ title: label, items });
  }

  return (
    <View style={styles.handle}>
      <IconButton
        label={label}
        icon="reorder-two"
        tone="muted"
        onPressIn={handlePressIn}
        onPress={handlePress}
        onAccessibilityTap={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { _web: { touchAction: 'none' } },
});
