import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { Screen } from '../../components/common/Screen';
import { LIST_CONTENT_STYLE } from '../../components/common/ScrollContent';
import { RuleRow } from '../../components/recurring/RuleRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectGoalRules } from '../../store/selectors/goalSelectors';
import type { GoalRouteProps } from '../withGoal';

export function RulesScreen({ goal, navigation }: GoalRouteProps<'Rules'>): ReactElement {
  const { t } = useTranslation();
  const rules = useAppSelector((state) => selectGoalRules(state, goal.id));

  function openEditor(ruleId?: string): void {
    navigation.navigate('RuleEditor', { goalId: goal.id, ruleId });
  }
  const addAction = { label: t('rules.add'), onPress: openEditor };

  return (
    <Screen title={t('rules.title')}>
      <FlatList
        data={rules}
        renderItem={({ item }) => (
          <RuleRow rule={item} isGoalArchived={goal.archived} onPress={() => openEditor(item.id)} />
        )}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={
          <EmptyState
            emoji="🗓️"
            title={t('rules.emptyTitle')}
            message={t('rules.emptyMessage')}
            action={addAction}
          />
        }
      />
      {rules.length > 0 && <FloatingAddButton {...addAction} />}
    </Screen>
  );
}
