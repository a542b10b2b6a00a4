import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
  DURATIONS_MS,
  MAX_FONT_SIZES,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../../constants/tokens';
import type { Goal, MilestonePercent } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';
import { useThemeColor } from '../../hooks/useThemeColor';
import { selectPendingMilestone } from '../../store/selectors/goalSelectors';
import { flagMilestones } from '../../store/thunks/goalThunks';
import { AppText } from '../common/AppText';
import { Emoji } from '../common/Emoji';
import { FadeIn } from '../common/FadeIn';
import { Row } from '../common/Layout';

interface MilestoneBannerProps {
  goal: Goal;
}

/** Overlays the screen, so that the quick items do not move under the user's finger. */
export function MilestoneBanner({ goal }: MilestoneBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const commit = useCommit();
  const isFocused = useIsFocused();
  const color = useThemeColor(goal.colorIndex);
  const pendingPercent = useAppSelector((state) => selectPendingMilestone(state, goal));
  const [visiblePercent, setVisiblePercent] = useState<MilestonePercent>();
  const message = visiblePercent && t(`goalDetail.milestoneBanner.at${visiblePercent}`);
  useAnnouncement(message);

  useEffect(() => {
    if (isFocused && pendingPercent) {
      void commit(flagMilestones(goal.id), (percent) =>
        setVisiblePercent((current) => percent ?? current),
      );
    }
  }, [commit, goal.id, isFocused, pendingPercent]);

  useEffect(() => {
    if (!visiblePercent) return;
    playHaptic('success');
    const timer = setTimeout(() => setVisiblePercent(undefined), DURATIONS_MS.toast);
    return () => clearTimeout(timer);
  }, [playHaptic, visiblePercent]);

  if (!message) return null;
  return (
    <View pointerEvents="none" style={styles.overlay}>
      <FadeIn>
        <Row role="alert" style={styles.banner(color)}>
          <Emoji emoji="🎉" size={SIZES.icon} />
          <AppText variant="bodyStrong" tone="page" maxFontSize={MAX_FONT_SIZES.header}>
            {message}
          </AppText>
        </Row>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: SPACING.sm, left: SPACING.md, right: SPACING.md },
  banner: (backgroundColor: string) => ({
    backgroundColor,
    padding: SPACING.md,
    borderRadius: RADII.row,
    boxShadow: SHADOWS.raised,
  }),
});
