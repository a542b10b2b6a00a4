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
  /** Uses tabular figures, and limits the size of a long figure so that it stays whole. */
  isNumeric?: boolean;
  maxFontSize?: number;
}

// The font size times the character count that fits a card on a 320-point screen.
const FIGURE_SIZE_BUDGET = 400;

function getMaxFigureSize(figure: string): number {
  return Math.min(Math.floor(FIGURE_SIZE_BUDGET / figure.length), MAX_FONT_SIZES.text);
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align = 'auto',
  isNumeric = false,
  children,
  maxFontSize = isNumeric ? getMaxFigureSize(String(children)) : MAX_FONT_SIZES.text,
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
    >
      {children}
    </Text>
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
    minWidth: 0,
  }),
  numeric: { fontVariant: ['tabular-nums'] },
}));
