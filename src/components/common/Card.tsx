import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDERS, RADII, SHADOWS, SPACING } from '../../constants/tokens';
import { SectionHeader } from './SectionHeader';

interface CardProps {
  title?: string;
  /** A control beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Card({ title, action, children }: CardProps): ReactElement {
  return (
    <View style={styles.card}>
      {title !== undefined && <SectionHeader title={title} action={action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: BORDERS.rule,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
    boxShadow: SHADOWS.chart,
  },
}));
