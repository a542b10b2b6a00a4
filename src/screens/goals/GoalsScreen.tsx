import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { Column } from '../../components/common/Layout';
import { SortableList } from '../../components/common/SortableList';
import { ArchivedGoals } from '../../components/goals/ArchivedGoals';
import { GoalCard } from '../../components/goals/GoalCard';
import { GoalExamples } from '../../components/goals/GoalExamples';
import { TotalSaved } from '../../components/goals/TotalSaved';
import type { GoalFormValues } from '../../domain/goals/goalForm';
import type { Goal } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCommit } from '../../hooks/useCommit';
import { selectGoals } from '../../store/selectors/baseSelectors';
import { selectActiveGoals } from '../../store/selectors/goalSelectors';
import { reorderGoals } from '../../store/thunks/goalThunks';
import type { TabRouteProps } from '../routes';
import { TabScreen } from '../TabScreen';

export function GoalsScreen({ navigation }: TabRouteProps<'Goals'>): ReactElement {
  const { t } = useTranslation();
  const commit = useCommit();
  const activeGoals = useAppSelector(selectActiveGoals);
  const hasGoals = useAppSelector((state) => selectGoals(state).length > 0);
  const openGoal = useCallback(
    (goal: Goal) => navigation.navigate('GoalDetail', { goalId: goal.id }),
    [navigation],
  );

  function openEditor(prefill?: Partial<GoalFormValues>): void {
    navigation.navigate('GoalEditor', { prefill });
  }

  return (
    <TabScreen name="Goals">
      <SortableList
        items={activeGoals}
        getName={({ name }) => name}
        renderItem={(goal, handle) => (
          <GoalCard goal={goal} reorderHandle={handle} onPress={openGoal} />
        )}
        onReorder={(orderedIds) => commit(reorderGoals(orderedIds))}
        ListHeaderComponent={TotalSaved}
        ListFooterComponent={<ArchivedGoals onOpenGoal={openGoal} />}
        ListEmptyComponent={
          <Column>
            <EmptyState
              emoji="🌱"
              title={t(hasGoals ? 'goals.allArchivedTitle' : 'goals.emptyTitle')}
              message={t('goals.emptyMessage')}
              action={{ label: t('goals.emptyAction'), onPress: openEditor }}
            />
            <GoalExamples onSelect={openEditor} />
            {!hasGoals && (
              <Button
                label={t('restore.title')}
                variant="plain"
                onPress={() => navigation.navigate('Restore')}
              />
            )}
          </Column>
        }
      />
      <FloatingAddButton label={t('goals.add')} onPress={openEditor} />
    </TabScreen>
  );
}
