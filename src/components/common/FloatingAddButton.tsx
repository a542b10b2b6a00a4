import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SHADOWS, SIZES, SPACING } from '../../constants/tokens';
import { Icon } from './Icon';
import { SpringTouchable } from './SpringTouchable';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactElement {
  return (
    <View style={styles.anchor}>
      <SpringTouchable label={label} onPress={() => onPress()} style={styles.button}>
        <Icon name="add" tone="page" />
      </SpringTouchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  anchor: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
  button: {
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    backgroundColor: theme.colors.accent,
    borderRadius: RADII.circle,
    boxShadow: SHADOWS.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
