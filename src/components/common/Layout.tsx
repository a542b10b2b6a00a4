import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';

type Gap = keyof typeof SPACING;

interface ColumnProps extends ViewProps {
  gap?: Gap;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  /** Moves children to the next line when they do not fit. */
  canWrap?: boolean;
  justify?: 'flex-start' | 'center' | 'space-between';
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View
      style={[gap && styles.column(gap), isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  isFlexible,
  canWrap = false,
  justify = 'flex-start',
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[styles.row(gap, canWrap, justify), isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  column: (gap: Gap) => ({ gap: SPACING[gap] }),
  row: (gap: Gap, canWrap: boolean, justifyContent: RowProps['justify']) => ({
    flexDirection: 'row',
    flexWrap: canWrap ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent,
    columnGap: SPACING[gap],
    // A label and its value stay together when they wrap.
    rowGap: justifyContent === 'space-between' ? 0 : SPACING.sm,
  }),
  flexible: { flex: 1 },
});
