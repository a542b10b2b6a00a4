import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Deferred } from '../../components/common/Deferred';
import { Column, Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ForecastCard } from '../../components/forecast/ForecastCard';
import { BalanceOverview } from '../../components/goals/BalanceOverview';
import { GoalMetrics } from '../../components/goals/GoalMetrics';
import { MilestoneBanner } from '../../components/goals/MilestoneBanner';
import { QuickItemButton } from '../../components/goals/QuickItemButton';
import { RecordRow } from '../../components/records/RecordRow';
import { MAX_FONT_SIZES } from '../../constants/tokens';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRecords, selectToday } from '../../store/selectors/baseSelectors';
import { selectForecast } from '../../store/selectors/forecastSelectors';
import { selectGoalSummary } from '../../store/selectors/goalSelectors';
import { selectGoalQuickItems, selectRecentRecords } from '../../store/selectors/recordSelectors';
import { useOpenRecord } from '../records/useOpenRecord';
import { useSearchAction } from '../search/useSearchAction';
import type { GoalRouteProps } from '../withGoal';
import { useGoalMenu } from './useGoalMenu';

export function GoalDetailScreen({ goal, navigation }: GoalRouteProps<'GoalDetail'>): ReactElement {
  const { t } = useTranslation();
  const goalId = goal.id;
  const searchAction = useSearchAction(goalId);
  const canFinish = useAppSelector(
    (state) => !goal.archived && selectGoalSummary(state, goal).status === 'reached',
  );
  const today = useAppSelector(selectToday);
  const records = useAppSelector(selectRecords);
  const forecast = useAppSelector((state) => selectForecast(state, goal));
  const menuAction = useGoalMenu(goal, canFinish);
  const openRecord = useOpenRecord();
  const quickItems = useAppSelector((state) => selectGoalQuickItems(state, goalId));
  const recentRecords = useAppSelector((state) => selectRecentRecords(state, goalId));

  return (
    <Screen
      title={goal.name}
      actions={[searchAction, menuAction]}
      footer={
        <Row>
          <Column isFlexible>
            <Button
              label={t('goalDetail.addSaving')}
              maxFontSize={MAX_FONT_SIZES.cell}
              onPress={() => navigation.navigate('RecordEditor', { goalId, type: 'saving' })}
            />
          </Column>
          <Column isFlexible>
            <Button
              label={t('goalDetail.addExpense')}
              maxFontSize={MAX_FONT_SIZES.cell}
              variant="tinted"
              tone="expense"
              onPress={() => navigation.navigate('RecordEditor', { goalId, type: 'expense' })}
            />
          </Column>
        </Row>
      }
    >
      <ScrollContent>
        {goal.archived && (
          <Notice message={t('goalDetail.archivedNotice')} icon="archive-outline" tone="muted" />
        )}
        <BalanceOverview goal={goal} />
        <Row role="group" aria-label={t('quickItems.title')} canWrap>
          {quickItems.map((item) => (
            <QuickItemButton key={item.id} item={item} currency={goal.currency} />
          ))}
          <Button
            label={t('quickItems.add')}
            icon="flash-outline"
            variant="plain"
            onPress={() => navigation.navigate('QuickItemEditor', { goalId })}
          />
        </Row>
        {canFinish && (
          <Card title={t('finishing.offerTitle')}>
            <AppText variant="caption" tone="muted">
              {t('finishing.offerMessage')}
            </AppText>
            <Button
              label={t('finishing.title')}
              variant="tinted"
              icon="trophy-outline"
              onPress={() => navigation.navigate('FinishGoal', { goalId })}
            />
          </Card>
        )}
        <GoalMetrics goal={goal} />
        <Deferred>
          {forecast && (
            <ForecastCard
              goal={goal}
              forecast={forecast}
              records={records}
              today={today}
              onSelectPlan={(prefill) => navigation.navigate('RuleEditor', { goalId, prefill })}
            />
          )}
          <Column gap="xs">
            <SectionHeader
              title={t('goalDetail.recentRecords')}
              action={
                recentRecords.length > 0 && (
                  <Button
                    label={t('goalDetail.seeAll')}
                    variant="plain"
                    onPress={() => navigation.navigate('GoalHistory', { goalId })}
                  />
                )
              }
            />
            {recentRecords.length === 0 && (
              <AppText tone="muted">{t('goalDetail.noRecordsMessage')}</AppText>
            )}
            <View>
              {recentRecords.map((record) => (
                <RecordRow key={record.id} record={record} onPress={openRecord} />
              ))}
            </View>
          </Column>
        </Deferred>
      </ScrollContent>
      <MilestoneBanner goal={goal} />
    </Screen>
  );
}
