import { HStack, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from '../../src/domain/widget/widgetContent';

/**
 * The directive compiles this function to a string that runs in the widget extension, so it can
 * use only its arguments and @expo/ui. WidgetKit's placeholder passes empty props.
 */
export function IosGoalWidget(
  content: Partial<WidgetContent>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { url, title, figures, palettes } = content;
  if (!url || !title || !palettes)
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const palette = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const rootModifiers = [
    containerBackground(palette.background, 'widget'),
    widgetURL(url),
    accessibilityElement('combine'),
  ];

  const renderText = (
    text: string,
    size: number,
    weight: 'regular' | 'semibold' | 'bold',
    color: string,
    lineCount: number,
  ): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.5),
      ]}
    >
      {text}
    </Text>
  );

  if (!figures)
    return (
      <VStack modifiers={rootModifiers}>
        {renderText(title, 16, 'semibold', palette.muted, 3)}
      </VStack>
    );

  const ringSize = isSmall ? 56 : 104;
  const ring = (
    <ZStack modifiers={[frame({ width: ringSize, height: ringSize })]}>
      <ProgressView
        value={figures.progress}
        modifiers={[progressViewStyle('circular'), tint(palette.ring)]}
      />
      {renderText(figures.percentText, isSmall ? 12 : 20, 'semibold', palette.text, 1)}
    </ZStack>
  );
  const countdown = renderText(
    figures.countdownText,
    isSmall ? 12 : 14,
    'semibold',
    palette.countdown,
    2,
  );
  const amounts = (
    <VStack alignment="leading" spacing={2}>
      {renderText(title, isSmall ? 14 : 18, 'semibold', palette.text, 1)}
      {renderText(figures.balanceText, isSmall ? 18 : 24, 'bold', palette.text, 1)}
      {renderText(figures.targetText, isSmall ? 12 : 14, 'regular', palette.muted, 1)}
    </VStack>
  );

  return isSmall ? (
    <VStack alignment="leading" spacing={8} modifiers={rootModifiers}>
      <HStack>
        {ring}
        <Spacer />
        {countdown}
      </HStack>
      {amounts}
    </VStack>
  ) : (
    <HStack spacing={16} modifiers={rootModifiers}>
      {ring}
      <VStack alignment="leading" spacing={8}>
        {amounts}
        {countdown}
      </VStack>
      <Spacer />
    </HStack>
  );
}
