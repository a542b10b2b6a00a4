import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';
import type { Goal } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { selectArchivedGoals } from '../../store/selectors/goalSelectors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { GoalCard } from './GoalCard';

interface ArchivedGoalsProps {
  onOpenGoal: (goal: Goal) => void;
}

export function ArchivedGoals({ onOpenGoal }: ArchivedGoalsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const goals = useAppSelector(selectArchivedGoals);
  const [isExpanded, setIsExpanded] = useState(false);
  if (goals.length === 0) return null;

  return (
    <>
      <Touchable
        label={t('goals.archived')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} tone="muted" isSmall />
        <AppText variant="bodyStrong" tone="muted">
          {t('goals.archived')}
        </AppText>
        <AppText tone="muted">{formatNumber(goals.length)}</AppText>
      </Touchable>
      {isExpanded &&
        goals.map((goal) => <GoalCard key={goal.id} goal={goal} onPress={onOpenGoal} />)}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
});
