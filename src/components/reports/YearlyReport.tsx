import type { ReactElement } from 'react';

import { getYear } from '../../domain/days';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectYearReport } from '../../store/selectors/reportSelectors';
import { Deferred } from '../common/Deferred';
import { TotalsStrip } from '../periods/TotalsStrip';
import { BalanceChart } from './BalanceChart';
import { EmptyPeriod } from './EmptyPeriod';
import { FlowChart } from './FlowChart';
import type { ReportProps } from './types';

export function YearlyReport({ scope, range, onOpenRecords }: ReportProps): ReactElement {
  const report = useAppSelector((state) => selectYearReport(state, scope, getYear(range.from)));
  if (report.totals.recordCount === 0) return <EmptyPeriod />;
  return (
    <>
      <TotalsStrip totals={report.totals} currency={scope.currency} />
      <FlowChart
        unit="month"
        buckets={report.months}
        currency={scope.currency}
        onOpenRecords={onOpenRecords}
      />
      <Deferred>
        <BalanceChart report={report} scope={scope} />
      </Deferred>
    </>
  );
}
