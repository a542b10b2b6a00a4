import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SPACING } from '../../constants/tokens';

interface ProgressBarProps {
  /** From 0 to 1. Null renders nothing. */
  progress: number | null;
}

export function ProgressBar({ progress }: ProgressBarProps): ReactElement | null {
  const { t } = useTranslation();
  if (progress === null) return null;
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('data.working')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.fill(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { overflow: 'hidden', borderRadius: RADII.circle, backgroundColor: theme.tints.accent },
  fill: (percent: number) => ({
    width: `${percent}%` as const,
    minWidth: SPACING.md,
    height: SPACING.sm,
    backgroundColor: theme.colors.accent,
  }),
}));
