import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { ForecastSeries } from '../../domain/forecast/forecastSeries';
import type { Goal } from '../../domain/types';
import { useFormat } from '../../hooks/useFormat';
import { AxisChart } from '../charts/AxisChart';
import { SeriesLine } from '../charts/SeriesLine';
import { TargetLine } from '../charts/TargetLine';

interface ForecastChartProps {
  goal: Goal;
  series: ForecastSeries;
  color: string;
}

// Longer spans are labelled by month.
const MAX_DAY_LABEL_SPAN = 120;

export function ForecastChart({ goal, series, color }: ForecastChartProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const { formatDay } = useFormat();
  const { range, lastIndex, goalDateIndex, actual, projected } = series;
  const labelFormat = lastIndex > MAX_DAY_LABEL_SPAN ? 'monthYearShort' : 'monthDay';

  return (
    <AxisChart
      isSmall
      currency={goal.currency}
      pointCount={lastIndex + 1}
      values={[goal.targetMinor, ...[...actual, ...projected].map(({ value }) => value)]}
      xLabels={[
        { index: 0, text: formatDay(range.from, labelFormat) },
        { index: lastIndex, text: formatDay(range.to, labelFormat) },
      ]}
    >
      {(scales) => (
        <>
          <TargetLine scales={scales} targetMinor={goal.targetMinor} color={colors.text} />
          {goalDateIndex !== null && (
            <SeriesLine
              scales={scales}
              points={scales.y.domain().map((value) => ({ index: goalDateIndex, value }))}
              color={colors.muted}
              variant="reference"
            />
          )}
          <SeriesLine scales={scales} points={actual} color={color} variant="actual" />
          <SeriesLine scales={scales} points={projected} color={color} variant="projected" />
        </>
      )}
    </AxisChart>
  );
}
