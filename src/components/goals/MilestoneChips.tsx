import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SPACING } from '../../constants/tokens';
import { MILESTONE_PERCENTS } from '../../domain/goals/milestones';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

interface MilestoneChipsProps {
  progressPercent: number;
  color: string;
}

export function MilestoneChips({ progressPercent, color }: MilestoneChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  return (
    <Row gap="xs" canWrap>
      {MILESTONE_PERCENTS.map((milestone) => {
        const isReached = progressPercent >= milestone;
        const percent = formatPercent(milestone);
        return (
          <Row
            key={milestone}
            accessible
            role="img"
            aria-label={t(isReached ? 'goalDetail.milestoneReached' : 'goalDetail.milestoneAhead', {
              percent,
            })}
            gap="xs"
            justify="center"
            style={styles.chip(isReached ? color : null)}
          >
            {isReached && <Icon name="checkmark" tone="page" isSmall />}
            <AppText variant="smallStrong" tone={isReached ? 'page' : 'muted'}>
              {percent}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (reachedColor: string | null) => ({
    flexGrow: 1,
    minHeight: SPACING.xl,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: reachedColor ?? theme.colors.surface,
  }),
}));
