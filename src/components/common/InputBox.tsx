import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDERS, RADII, SIZES } from '../../constants/tokens';

interface InputBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The border that text inputs and select fields share. */
export function InputBox({
  isFocused = false,
  hasError = false,
  children,
}: InputBoxProps): ReactElement {
  const validColor = isFocused ? 'accent' : 'inputBorder';
  return (
    <View
      style={styles.box(
        hasError ? 'expense' : validColor,
        isFocused ? BORDERS.selected : BORDERS.rule,
      )}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (color: 'expense' | 'accent' | 'inputBorder', borderWidth: number) => ({
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    // The padding offsets the border, so that focus does not shift the content.
    padding: BORDERS.selected - borderWidth,
    borderWidth,
    borderColor: theme.colors[color],
    borderRadius: RADII.control,
  }),
}));
