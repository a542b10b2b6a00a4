import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDERS, RADII, SHADOWS, SPACING } from '../../constants/tokens';

/** The background of one item in a list, including the gap below it. */
export function RowSurface({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.surface}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  surface: {
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.divider,
    borderRadius: RADII.row,
    borderWidth: BORDERS.rule,
    boxShadow: SHADOWS.row,
  },
}));
