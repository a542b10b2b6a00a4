import { useMemo, type ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { RecordList } from '../../components/records/RecordList';
import { ResultSummary } from '../../components/records/ResultSummary';
import { EmptyPeriod } from '../../components/reports/EmptyPeriod';
import { sumSignedAmounts } from '../../domain/records/balances';
import { isSpending } from '../../domain/reports/categoryBreakdown';
import { listPeriodRecords } from '../../domain/records/recordQueries';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { selectCategory, selectRecords } from '../../store/selectors/baseSelectors';
import { selectGoalScope } from '../../store/selectors/reportSelectors';
import { useOpenRecord } from '../records/useOpenRecord';
import type { RouteProps } from '../routes';

export function PeriodRecordsScreen({ route }: RouteProps<'PeriodRecords'>): ReactElement | null {
  const { unit, range, categoryId } = route.params;
  const period = useFormat().formatPeriod(unit, range);
  const openRecord = useOpenRecord();
  const scope = useAppSelector(selectGoalScope);
  const allRecords = useAppSelector(selectRecords);
  const category = useAppSelector((state) => selectCategory(state, categoryId));
  const records = useMemo(
    () =>
      (scope ? listPeriodRecords(allRecords, scope.goalIds, range) : [])
        .filter((record) => !categoryId || (isSpending(record) && record.categoryId === categoryId))
        .reverse(),
    [allRecords, categoryId, range, scope],
  );
  if (!scope) return null;

  return (
    <Screen title={category ? `${category.name} · ${period}` : period}>
      <RecordList
        records={records}
        showsGoal={scope.goalIds.size > 1}
        onOpenRecord={openRecord}
        ListHeaderComponent={
          <ResultSummary
            recordCount={records.length}
            nets={[{ currency: scope.currency, total: sumSignedAmounts(records) }]}
          />
        }
        ListEmptyComponent={EmptyPeriod}
      />
    </Screen>
  );
}
