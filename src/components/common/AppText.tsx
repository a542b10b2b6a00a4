import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '../../constants/themes';
import {
  FONT_FAMILIES,
  LINE_HEIGHT_RATIO,
  MAX_FONT_SIZES,
  TYPE_SCALE,
} from '../../constants/tokens';
import { useServices } from '../../hooks/useServices';

export type TextVariant = keyof typeof TYPE_SCALE;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** "page" is for text on a filled colour. */
  tone?: Tone | 'page';
  align?: 'auto' | 'center' | 'right';
  /** Uses tabular figures. */
  isNumeric?: boolean;
  maxFontSize?: number;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align = 'auto',
  isNumeric = false,
  maxFontSize = isNumeric ? MAX_FONT_SIZES.amount : MAX_FONT_SIZES.text,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { size, weight } = TYPE_SCALE[variant];
  const fontSize = Math.min(size * useServices().textScale, maxFontSize);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSize / fontSize}
      style={[
        styles.text(FONT_FAMILIES[weight], fontSize, tone, align),
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (
    fontFamily: string,
    fontSize: number,
    tone: Tone | 'page',
    textAlign: AppTextProps['align'],
  ) => ({
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    color: theme.colors[tone],
    textAlign,
    flexShrink: 1,
  }),
  numeric: { fontVariant: ['tabular-nums'] },
}));
