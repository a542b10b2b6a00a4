import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { getDayOfMonth } from '../../domain/days';
import {
  combineTotals,
  findPeakSaving,
  type PeriodBucket,
} from '../../domain/reports/periodTotals';
import type { Day } from '../../domain/types';
import { useChartSelection } from '../../hooks/useChartSelection';
import { useFormat } from '../../hooks/useFormat';
import { AxisChart } from '../charts/AxisChart';
import { ChartCard } from '../charts/ChartCard';
import { SeriesBars } from '../charts/SeriesBars';
import type { ReportProps } from './types';

interface FlowChartProps extends Pick<ReportProps, 'onOpenRecords'> {
  /** The length of one bucket. */
  unit: 'day' | 'week' | 'month';
  buckets: PeriodBucket[];
  currency: string;
}

/** Savings rise above the axis and expenses hang below it. */
export function FlowChart({
  unit,
  buckets,
  currency,
  onOpenRecords,
}: FlowChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useUnistyles().theme;
  const { formatDay, formatMoney, formatNumber, formatPeriod, formatSavedAndSpent } = useFormat();
  const { selectedIndex, selectedItem, selectIndex } = useChartSelection(buckets);
  const savings = buckets.map(({ saved }) => Number(saved));
  const expenses = buckets.map(({ spent }) => -Number(spent));

  const totals = combineTotals(buckets);
  const peak = findPeakSaving(buckets);
  const sentences = [
    t('reports.flowSummary', {
      saved: formatMoney(totals.saved, currency),
      spent: formatMoney(totals.spent, currency),
    }),
    peak &&
      t('reports.flowPeak', {
        amount: formatMoney(peak.saved, currency),
        period: formatPeriod(unit, peak.range),
      }),
  ];

  function formatAxisLabel(day: Day): string {
    if (unit === 'day') return formatNumber(getDayOfMonth(day));
    return formatDay(day, unit === 'week' ? 'monthDay' : 'monthShort');
  }

  return (
    <ChartCard
      title={t(`reports.flowTitles.${unit}`)}
      summary={sentences.filter(Boolean).join(' ')}
      legendItems={[
        { label: t('reports.savingsLegend'), color: colors.saving },
        { label: t('reports.expensesLegend'), color: colors.expense },
      ]}
      selection={
        selectedItem && {
          label: formatPeriod(unit, selectedItem.range),
          value: formatSavedAndSpent(selectedItem, currency),
          onOpenRecords:
            selectedItem.recordCount > 0
              ? () => onOpenRecords({ unit, range: selectedItem.range })
              : undefined,
        }
      }
    >
      <AxisChart
        currency={currency}
        pointCount={buckets.length}
        values={[...savings, ...expenses]}
        xLabels={buckets.map(({ range }, index) => ({ index, text: formatAxisLabel(range.from) }))}
        isSmall={unit === 'week'}
        onSelect={selectIndex}
      >
        {({ x, y }) => (
          <>
            {selectedIndex !== null && (
              <Line
                x1={x(selectedIndex)}
                x2={x(selectedIndex)}
                y1={y.range()[0]}
                y2={y.range()[1]}
                stroke={tints.accent}
                strokeWidth={x(1) - x(0)}
              />
            )}
            <SeriesBars scales={{ x, y }} values={savings} color={colors.saving} />
            <SeriesBars scales={{ x, y }} values={expenses} color={colors.expense} />
          </>
        )}
      </AxisChart>
    </ChartCard>
  );
}
