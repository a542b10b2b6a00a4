import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_FILTERS, searchRecords } from '../../domain/search/searchRecords';
import type { GoalRecord } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectData } from '../../store/selectors/baseSelectors';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { SearchTermsContext } from '../records/HighlightedText';
import { RecordList } from '../records/RecordList';
import { ResultSummary } from '../records/ResultSummary';
import { SearchFilterBar } from './SearchFilterBar';

interface SearchResultsProps {
  query: string;
  initialGoalId?: string;
  onOpenRecord: (record: GoalRecord) => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  initialGoalId,
  onOpenRecord,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const data = useAppSelector(selectData);
  const [filters, setFilters] = useState({ ...NO_FILTERS, goalId: initialGoalId ?? null });
  const { terms, records, nets } = useMemo(
    () => searchRecords(data, query, filters),
    [data, filters, query],
  );
  const hasFilters = Object.values(filters).some((filter) => filter !== null);

  return (
    <SearchTermsContext value={terms}>
      <RecordList
        records={records}
        scrollResetKey={query}
        showsGoal={filters.goalId === null && data.goals.length > 1}
        onOpenRecord={onOpenRecord}
        ListHeaderComponent={
          <Column gap="md">
            <SearchFilterBar value={filters} onChange={setFilters} />
            <ResultSummary recordCount={records.length} nets={nets} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            emoji="🔍"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
            action={
              hasFilters
                ? { label: t('search.clearFilters'), onPress: () => setFilters(NO_FILTERS) }
                : undefined
            }
          />
        }
      />
    </SearchTermsContext>
  );
});
