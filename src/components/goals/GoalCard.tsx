import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SHADOWS, SIZES, SPACING } from '../../constants/tokens';
import { STATUS_TONES } from '../../domain/goals/formatCountdown';
import type { Goal } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCountdownText } from '../../hooks/useCountdownText';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useForecastHeadline } from '../../hooks/useForecastHeadline';
import { useFormat } from '../../hooks/useFormat';
import { useThemeColor } from '../../hooks/useThemeColor';
import { selectGoalSummary } from '../../store/selectors/goalSelectors';
import { ProgressRing } from '../charts/ProgressRing';
import { AppText } from '../common/AppText';
import { EmojiDisc } from '../common/EmojiDisc';
import { FactList } from '../common/FactList';
import { Column } from '../common/Layout';
import { SpringTouchable } from '../common/SpringTouchable';
import { ForecastLine } from '../forecast/ForecastLine';

interface GoalCardProps {
  goal: Goal;
  reorderHandle?: ReactNode;
  onPress: (goal: Goal) => void;
}

export const GoalCard = memo(function GoalCard({
  goal,
  reorderHandle,
  onPress,
}: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const isLargeText = useIsLargeText();
  const color = useThemeColor(goal.colorIndex);
  const summary = useAppSelector((state) => selectGoalSummary(state, goal));
  const headline = useForecastHeadline(goal);
  const countdown = useCountdownText(goal, summary);
  const balance = formatMoney(summary.balance, goal.currency);
  const target = formatMoney(goal.targetMinor, goal.currency);
  const remaining = formatMoney(summary.remaining, goal.currency);
  const percent = formatPercent(summary.progressPercent);
  const label = t('goals.cardLabel', {
    name: goal.name,
    percent,
    balance,
    target,
    remaining,
    countdown,
  });

  return (
    <View style={styles.container}>
      <SpringTouchable
        label={headline ? `${label}, ${headline.text}` : label}
        onPress={() => onPress(goal)}
        style={styles.card}
      >
        <View style={styles.stripe(color)} />
        <Column gap="md" style={styles.content}>
          <View style={styles.section(isLargeText)}>
            <EmojiDisc emoji={goal.icon} color={color} />
            <Column isFlexible={!isLargeText} style={!isLargeText && styles.besideHandle}>
              <AppText variant="subheading">{goal.name}</AppText>
              <AppText
                variant="caption"
                tone={STATUS_TONES[summary.status]}
              >{`${countdown} · ${goal.currency}`}</AppText>
            </Column>
          </View>
          <View style={styles.section(isLargeText)}>
            <ProgressRing
              percent={summary.progressPercent}
              color={color}
              size={SIZES.cardRing}
              textVariant="subheading"
            />
            <Column isFlexible={!isLargeText} style={styles.figures(isLargeText)}>
              <FactList
                isRuled={false}
                facts={[
                  {
                    label: t('goals.balance'),
                    value: balance,
                    tone: summary.balance < 0 ? 'expense' : 'text',
                  },
                  { label: t('goals.target'), value: target },
                  { label: t('goals.remaining'), value: remaining },
                ]}
              />
            </Column>
          </View>
          {headline && <ForecastLine {...headline} />}
        </Column>
      </SpringTouchable>
      <View style={styles.handle}>{reorderHandle}</View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  container: { paddingBottom: SPACING.md },
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: theme.colors.card,
    boxShadow: SHADOWS.raised,
  },
  stripe: (backgroundColor: string) => ({ height: SIZES.stripe, backgroundColor }),
  content: { padding: SPACING.md },
  section: (isStacked: boolean) => ({
    flexDirection: isStacked ? 'column' : 'row',
    alignItems: isStacked ? 'stretch' : 'center',
    gap: SPACING.md,
  }),
  besideHandle: { paddingRight: SPACING.xl },
  figures: (isStacked: boolean) => ({
    paddingHorizontal: isStacked ? SPACING.sm : SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.row,
    backgroundColor: theme.colors.surface,
  }),
  handle: { position: 'absolute', top: SIZES.stripe + SPACING.md, right: SPACING.sm },
}));
