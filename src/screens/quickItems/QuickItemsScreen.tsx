import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { Column, Row } from '../../components/common/Layout';
import { RowSurface } from '../../components/common/RowSurface';
import { Screen } from '../../components/common/Screen';
import { SortableList } from '../../components/common/SortableList';
import { EntryRow } from '../../components/records/EntryRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCommit } from '../../hooks/useCommit';
import { useIsLargeText } from '../../hooks/useFontScale';
import { selectGoalQuickItems } from '../../store/selectors/recordSelectors';
import { reorderQuickItems } from '../../store/thunks/quickItemThunks';
import type { GoalRouteProps } from '../withGoal';

export function QuickItemsScreen({ goal, navigation }: GoalRouteProps<'QuickItems'>): ReactElement {
  const { t } = useTranslation();
  const commit = useCommit();
  const isLargeText = useIsLargeText();
  const quickItems = useAppSelector((state) => selectGoalQuickItems(state, goal.id));

  function openEditor(quickItemId?: string): void {
    navigation.navigate('QuickItemEditor', { goalId: goal.id, quickItemId });
  }
  const addAction = { label: t('quickItems.add'), onPress: openEditor };

  return (
    <Screen title={t('quickItems.title')}>
      <SortableList
        items={quickItems}
        getName={({ label }) => label}
        onReorder={(orderedIds) => commit(reorderQuickItems(orderedIds))}
        renderItem={(item, handle) => (
          <RowSurface>
            <Row gap="xs" canWrap={isLargeText}>
              <Column isFlexible={!isLargeText} style={isLargeText && { width: '100%' }}>
                <EntryRow
                  entry={{ ...item, memo: item.label }}
                  onPress={() => openEditor(item.id)}
                />
              </Column>
              {handle}
            </Row>
          </RowSurface>
        )}
        ListEmptyComponent={
          <EmptyState
            emoji="⚡"
            title={t('quickItems.emptyTitle')}
            message={t('quickItems.emptyMessage')}
            action={addAction}
          />
        }
      />
      {quickItems.length > 0 && <FloatingAddButton {...addAction} />}
    </Screen>
  );
}
