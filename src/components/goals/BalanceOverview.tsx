import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SIZES } from '../../constants/tokens';
import type { Goal } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useThemeColor } from '../../hooks/useThemeColor';
import { selectFutureNet, selectGoalSummary } from '../../store/selectors/goalSelectors';
import { ProgressRing } from '../charts/ProgressRing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MilestoneChips } from './MilestoneChips';

interface BalanceOverviewProps {
  goal: Goal;
}

export function BalanceOverview({ goal }: BalanceOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const color = useThemeColor(goal.colorIndex);
  const { balance, progressPercent } = useAppSelector((state) => selectGoalSummary(state, goal));
  const futureNet = useAppSelector((state) => selectFutureNet(state, goal));

  return (
    <Card>
      <ProgressRing
        percent={progressPercent}
        color={color}
        size={SIZES.detailRing}
        textVariant="title"
      />
      <View accessible>
        <AppText variant="caption" tone="muted" align="center">
          {t('goals.balance')}
        </AppText>
        <AppText variant="display" tone={balance < 0 ? 'expense' : 'text'} align="center" isNumeric>
          {formatMoney(balance, goal.currency)}
        </AppText>
        <AppText variant="caption" tone="muted" align="center">
          {t('goalDetail.ofTarget', { target: formatMoney(goal.targetMinor, goal.currency) })}
        </AppText>
        {futureNet !== 0 && (
          <AppText variant="caption" tone="muted" align="center">
            {t('goalDetail.datedLater', { amount: formatMoney(futureNet, goal.currency) })}
          </AppText>
        )}
      </View>
      <MilestoneChips progressPercent={progressPercent} color={color} />
    </Card>
  );
}
