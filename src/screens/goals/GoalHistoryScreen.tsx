import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { RecordList } from '../../components/records/RecordList';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectGoalHistory } from '../../store/selectors/recordSelectors';
import { useOpenRecord } from '../records/useOpenRecord';
import { useSearchAction } from '../search/useSearchAction';
import type { GoalRouteProps } from '../withGoal';

export function GoalHistoryScreen({ goal }: GoalRouteProps<'GoalHistory'>): ReactElement {
  const { t } = useTranslation();
  const searchAction = useSearchAction(goal.id);
  const openRecord = useOpenRecord();
  const records = useAppSelector((state) => selectGoalHistory(state, goal.id));

  return (
    <Screen title={t('goalDetail.history')} actions={[searchAction]}>
      <RecordList
        records={records}
        onOpenRecord={openRecord}
        ListEmptyComponent={
          <EmptyState
            emoji={goal.icon}
            title={t('goalDetail.noRecords')}
            message={t('goalDetail.noRecordsMessage')}
          />
        }
      />
    </Screen>
  );
}
