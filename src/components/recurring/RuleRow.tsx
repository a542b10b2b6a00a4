import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDERS, SPACING } from '../../constants/tokens';
import { formatSchedule } from '../../domain/recurrence/formatSchedule';
import { listNextDays } from '../../domain/recurrence/rule';
import type { Day, RecurringRule } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { selectToday, selectWeekStart } from '../../store/selectors/baseSelectors';
import { restoreOccurrence, skipOccurrence } from '../../store/thunks/ruleThunks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { RowSurface } from '../common/RowSurface';
import { EntryRow } from '../records/EntryRow';

interface RuleRowProps {
  rule: RecurringRule;
  isGoalArchived: boolean;
  onPress: () => void;
}

export function RuleRow({ rule, isGoalArchived, onPress }: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, locale } = useFormat();
  const commit = useCommit();
  const showToast = useToast();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const isPaused = !rule.active || isGoalArchived;
  const nextDay = isPaused ? undefined : listNextDays(rule, today, 1)[0];

  function skipDay(day: Day): void {
    void commit(skipOccurrence(rule.id, day), () =>
      showToast({
        message: t('rules.skipped', { date: formatDay(day) }),
        action: { label: t('common.undo'), onPress: () => commit(restoreOccurrence(rule.id, day)) },
      }),
    );
  }

  return (
    <RowSurface>
      <EntryRow entry={rule} isMuted={!nextDay} onPress={onPress} />
      <Row canWrap justify="space-between" style={styles.schedule}>
        <View style={styles.scheduleText}>
          <AppText variant="label">{formatSchedule(rule, weekStart, t, locale)}</AppText>
          <AppText variant="caption" tone="muted">
            {nextDay
              ? t('rules.next', { date: formatDay(nextDay, 'weekdayMedium') })
              : t(isPaused ? 'rules.paused' : 'rules.ended')}
          </AppText>
        </View>
        {nextDay && (
          <Button label={t('rules.skipNext')} variant="plain" onPress={() => skipDay(nextDay)} />
        )}
      </Row>
    </RowSurface>
  );
}

const styles = StyleSheet.create((theme) => ({
  schedule: {
    paddingVertical: SPACING.sm,
    borderTopWidth: BORDERS.rule,
    borderTopColor: theme.colors.divider,
  },
  scheduleText: { maxWidth: '100%' },
}));
