import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { SIZES } from '../../constants/tokens';
import type { GoalScope } from '../../domain/reports/goalScope';
import type { YearReport } from '../../domain/reports/yearReport';
import { useChartSelection } from '../../hooks/useChartSelection';
import { useFormat } from '../../hooks/useFormat';
import { AxisChart } from '../charts/AxisChart';
import { ChartCard } from '../charts/ChartCard';
import type { LegendItem } from '../charts/Legend';
import { SeriesLine } from '../charts/SeriesLine';
import { TargetLine } from '../charts/TargetLine';

interface BalanceChartProps {
  report: YearReport;
  scope: GoalScope;
}

// The left edge of January, half a step before its point.
const OPENING_INDEX = -0.5;

export function BalanceChart({
  report: { months, balances, openingBalance },
  scope: { currency, goal },
}: BalanceChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const { formatDay, formatMoney, formatPeriod } = useFormat();
  const { selectedIndex, selectIndex } = useChartSelection(balances);
  const markedIndex = selectedIndex ?? balances.length - 1;
  const markedBalance = balances[markedIndex] ?? openingBalance;
  const selectedMonth = selectedIndex === null ? undefined : months[selectedIndex];
  const points = [
    { index: OPENING_INDEX, value: Number(openingBalance) },
    ...balances.map((balance, index) => ({ index, value: Number(balance) })),
  ];

  const legendItems: LegendItem[] = [{ label: t('reports.monthEndBalance'), color: colors.accent }];
  if (goal) {
    const label = t('common.labelledValue', {
      label: t('goals.target'),
      value: formatMoney(goal.targetMinor, currency),
    });
    legendItems.push({ label, color: colors.text, marker: 'horizontalLine' });
  }

  return (
    <ChartCard
      title={t('reports.balanceTitle')}
      summary={t('reports.balanceSummary', {
        opening: formatMoney(openingBalance, currency),
        closing: formatMoney(balances.at(-1) ?? openingBalance, currency),
      })}
      legendItems={legendItems}
      selection={
        selectedMonth && {
          label: formatPeriod('month', selectedMonth.range),
          value: formatMoney(markedBalance, currency),
        }
      }
    >
      <AxisChart
        currency={currency}
        pointCount={months.length}
        values={[...points.map(({ value }) => value), goal?.targetMinor ?? 0]}
        xLabels={months.map(({ range }, index) => ({
          index,
          text: formatDay(range.from, 'monthShort'),
        }))}
        onSelect={selectIndex}
      >
        {(scales) => (
          <>
            {goal && (
              <TargetLine scales={scales} targetMinor={goal.targetMinor} color={colors.text} />
            )}
            <SeriesLine scales={scales} points={points} color={colors.accent} variant="actual" />
            <Circle
              cx={scales.x(markedIndex)}
              cy={scales.y(Number(markedBalance))}
              r={SIZES.dot / 2}
              fill={colors.accent}
            />
          </>
        )}
      </AxisChart>
    </ChartCard>
  );
}
