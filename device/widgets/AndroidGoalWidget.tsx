import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';

import {
  FONT_FAMILIES,
  LINE_HEIGHT_RATIO,
  RADII,
  SPACING,
  TYPE_SCALE,
} from '../../src/constants/tokens';
import type {
  WidgetContent,
  WidgetFigures,
  WidgetPalette,
} from '../../src/domain/widget/widgetContent';
import { createRingSvg } from './ringSvg';

// The library calls these components as plain functions: no hooks, fragments or null results.

interface AndroidGoalWidgetProps {
  content: WidgetContent;
  palette: WidgetPalette;
  isSmall: boolean;
}

interface GoalLayoutProps extends Omit<AndroidGoalWidgetProps, 'content'> {
  title: string;
  figures: WidgetFigures;
}

interface TextLineProps {
  text: string;
  variant: keyof typeof TYPE_SCALE;
  color: HexColor;
  /** Shrinks the text to fit instead of truncating it. */
  canShrink?: boolean;
  textAlign?: 'left' | 'center';
}

const RING_SIZES = { small: 52, medium: 88 };

function TextLine({
  text,
  variant,
  color,
  canShrink = true,
  textAlign,
}: TextLineProps): ReactElement {
  const { size, weight } = TYPE_SCALE[variant];
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={canShrink}
      // Android's auto-sizing needs fixed bounds.
      style={{
        width: 'match_parent',
        height: Math.round(size * LINE_HEIGHT_RATIO),
        fontSize: size,
        fontFamily: FONT_FAMILIES[weight],
        adjustsFontSizeToFit: canShrink,
        color,
        textAlign,
      }}
    />
  );
}

function GoalLayout({ title, figures, palette, isSmall }: GoalLayoutProps): ReactElement {
  const ringSize = isSmall ? RING_SIZES.small : RING_SIZES.medium;
  const ringBounds = { width: ringSize, height: ringSize };
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: isSmall ? 'column' : 'row',
        alignItems: isSmall ? 'flex-start' : 'center',
      }}
    >
      <OverlapWidget style={ringBounds}>
        <SvgWidget svg={createRingSvg(figures.progress, palette.ring)} style={ringBounds} />
        <FlexWidget style={{ ...ringBounds, justifyContent: 'center' }}>
          <TextLine
            text={figures.percentText}
            variant={isSmall ? 'smallStrong' : 'subheading'}
            color={palette.text}
            textAlign="center"
          />
        </FlexWidget>
      </OverlapWidget>
      <FlexWidget
        style={
          isSmall
            ? { width: 'match_parent', marginTop: SPACING.xs }
            : { width: 0, flex: 1, marginLeft: SPACING.md }
        }
      >
        <TextLine
          text={title}
          variant={isSmall ? 'label' : 'subheading'}
          color={palette.text}
          canShrink={false}
        />
        <TextLine
          text={figures.balanceText}
          variant={isSmall ? 'subheading' : 'title'}
          color={palette.text}
        />
        <TextLine
          text={figures.targetText}
          variant={isSmall ? 'small' : 'caption'}
          color={palette.muted}
        />
        <TextLine
          text={figures.countdownText}
          variant={isSmall ? 'smallStrong' : 'label'}
          color={palette.countdown}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function AndroidGoalWidget({
  content: { url, title, figures },
  palette,
  isSmall,
}: AndroidGoalWidgetProps): ReactElement {
  // The widget is drawn as a bitmap, so TalkBack can read only this label.
  const spokenTexts = [
    title,
    figures?.percentText,
    figures?.balanceText,
    figures?.targetText,
    figures?.countdownText,
  ];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={spokenTexts.filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        alignItems: 'center',
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.card,
        backgroundColor: palette.background,
      }}
    >
      {figures ? (
        <GoalLayout title={title} figures={figures} palette={palette} isSmall={isSmall} />
      ) : (
        <TextWidget
          text={title}
          style={{
            fontSize: TYPE_SCALE.body.size,
            fontFamily: FONT_FAMILIES.semibold,
            color: palette.muted,
            textAlign: 'center',
          }}
        />
      )}
    </FlexWidget>
  );
}
