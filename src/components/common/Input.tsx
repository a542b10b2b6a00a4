import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FONT_FAMILIES, MAX_FONT_SIZES, SIZES, SPACING, TYPE_SCALE } from '../../constants/tokens';
import { useServices } from '../../hooks/useServices';
import type { FieldBinding } from './FormField';
import { InputBox } from './InputBox';

export interface InputProps
  extends FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  /** The accessible name. */
  label: string;
  variant?: 'body' | 'display';
  suffix?: ReactNode;
}

export function Input({
  label,
  variant = 'body',
  suffix,
  onChange,
  errorCode,
  inputRef,
  multiline = false,
  ...textInputProps
}: InputProps): ReactElement {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  const { size, weight } = TYPE_SCALE[variant];
  const fontSize = Math.min(size * useServices().textScale, MAX_FONT_SIZES.amount);

  return (
    <InputBox isFocused={isFocused} hasError={errorCode !== undefined}>
      <TextInput
        {...textInputProps}
        ref={inputRef}
        aria-label={label}
        multiline={multiline}
        // iOS reveals a focused input in the enclosing scroll view only if it does not scroll itself.
        scrollEnabled={false}
        maxFontSizeMultiplier={MAX_FONT_SIZES.amount / fontSize}
        placeholderTextColor={theme.colors.muted}
        cursorColor={theme.colors.accent}
        textAlignVertical={multiline ? 'top' : 'center'}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input(FONT_FAMILIES[weight], fontSize, multiline)}
      />
      {suffix}
    </InputBox>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (fontFamily: string, fontSize: number, isMultiline: boolean) => ({
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget * (isMultiline ? 2 : 1),
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily,
    fontSize,
    color: theme.colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  }),
}));
