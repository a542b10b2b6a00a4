import type { ReactElement } from 'react';

import { getMonth } from '../../domain/days';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCategories } from '../../store/selectors/baseSelectors';
import { selectMonthReport } from '../../store/selectors/reportSelectors';
import { Deferred } from '../common/Deferred';
import { TotalsStrip } from '../periods/TotalsStrip';
import { CategoryChart } from './CategoryChart';
import { EmptyPeriod } from './EmptyPeriod';
import { FlowChart } from './FlowChart';
import type { ReportProps } from './types';

export function MonthlyReport({ scope, range, onOpenRecords }: ReportProps): ReactElement {
  const report = useAppSelector((state) => selectMonthReport(state, scope, getMonth(range.from)));
  const categories = useAppSelector(selectCategories);
  if (report.totals.recordCount === 0) return <EmptyPeriod />;
  return (
    <>
      <TotalsStrip totals={report.totals} currency={scope.currency} />
      <FlowChart
        unit="day"
        buckets={report.days}
        currency={scope.currency}
        onOpenRecords={onOpenRecords}
      />
      <Deferred>
        <CategoryChart
          categories={categories}
          report={report}
          currency={scope.currency}
          onOpenRecords={onOpenRecords}
        />
      </Deferred>
    </>
  );
}
