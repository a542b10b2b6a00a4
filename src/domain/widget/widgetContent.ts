import type { TFunction } from 'i18next';

import { getThemeColor, ROLE_COLORS, type ColorScheme } from '../../constants/colors';
import { formatCountdown, STATUS_TONES } from '../goals/formatCountdown';
import { getGoalPath, URL_PREFIX } from '../goals/goalLink';
import { countDaysLeft, getGoalStatus, type GoalStatus } from '../goals/goalSummary';
import type { Day } from '../types';
import type { WidgetSnapshot } from './widgetSnapshot';

export type WidgetPalette = Record<
  'background' | 'text' | 'muted' | 'ring' | 'countdown',
  `#${string}`
>;

export interface WidgetFigures {
  progress: number;
  percentText: string;
  balanceText: string;
  targetText: string;
  countdownText: string;
}

/** Holds no nulls, because iOS stores it in a property list. */
export interface WidgetContent {
  url: string;
  /** The goal's name, or the prompt to choose a goal. */
  title: string;
  figures?: WidgetFigures;
  palettes: Record<ColorScheme, WidgetPalette>;
}

function createPalettes(colorIndex: number, status: GoalStatus): WidgetContent['palettes'] {
  function createPalette(scheme: ColorScheme): WidgetPalette {
    const colors = ROLE_COLORS[scheme];
    return {
      background: colors.card,
      text: colors.text,
      muted: colors.muted,
      ring: getThemeColor(colorIndex, scheme),
      countdown: colors[STATUS_TONES[status]],
    };
  }
  return { light: createPalette('light'), dark: createPalette('dark') };
}

/** Computes what the widgets of both platforms and the in-app preview show on `today`. */
export function createWidgetContent(
  snapshot: WidgetSnapshot | null,
  today: Day,
  t: TFunction,
): WidgetContent {
  if (!snapshot)
    return { url: URL_PREFIX, title: t('widget.empty'), palettes: createPalettes(0, 'active') };

  const daysLeft = countDaysLeft(snapshot.goalDate, today);
  const status = getGoalStatus(snapshot.progress === 1, daysLeft);
  return {
    url: URL_PREFIX + getGoalPath(snapshot.goalId),
    title: snapshot.goalName,
    figures: {
      progress: snapshot.progress,
      percentText: t('common.percent', { value: Math.round(snapshot.progress * 100) }),
      balanceText: snapshot.balanceText,
      targetText: t('goalDetail.ofTarget', { target: snapshot.targetText }),
      countdownText: formatCountdown(t, { status, daysLeft }),
    },
    palettes: createPalettes(snapshot.colorIndex, status),
  };
}
