import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { FONT_FAMILIES, MAX_FONT_SIZES, SIZES, TYPE_SCALE } from '../../constants/tokens';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { computeAxisLayout, LABEL_GAP, type AxisLabel, type ChartScales } from './axisLayout';
import { TouchSurface } from './TouchSurface';

interface AxisChartProps {
  currency: string;
  pointCount: number;
  /** Every amount that must fit on the value axis, in minor units. */
  values: number[];
  xLabels: AxisLabel[];
  isSmall?: boolean;
  /** Receives the index of the point nearest to a touch. */
  onSelect?: (index: number) => void;
  children: (scales: ChartScales) => ReactNode;
}

/** Draws the grid and both axes. `children` draws the data. */
export function AxisChart({
  currency,
  pointCount,
  values,
  xLabels,
  isSmall = false,
  onSelect,
  children,
}: AxisChartProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const { formatCompactAmount } = useFormat();
  const [width, setWidth] = useState(0);
  const fontSize = Math.min(TYPE_SCALE.small.size * useFontScale(), MAX_FONT_SIZES.cell);
  const height = isSmall ? SIZES.smallChartPlot : SIZES.chartPlot;
  const { x, y, valueTicks, xTicks, totalHeight } = computeAxisLayout({
    width,
    height,
    fontSize,
    pointCount,
    values,
    xLabels,
    formatValue: (value) => formatCompactAmount(value, currency),
  });
  const [plotLeft = 0] = x.range();
  const labelProps = { fill: colors.muted, fontFamily: FONT_FAMILIES.regular, fontSize };

  return (
    <View
      style={{ height: totalHeight }}
      onLayout={({ nativeEvent }) => setWidth((current) => nativeEvent.layout.width || current)}
    >
      {width > 0 && (
        <TouchSurface
          onTouch={(touchX) => onSelect?.(Math.min(Math.round(x.invert(touchX)), pointCount - 1))}
        >
          <Svg width={width} height={totalHeight}>
            {valueTicks.map(({ value, text }, index) => (
              <Fragment key={index}>
                <Line
                  x1={plotLeft}
                  x2={width}
                  y1={y(value)}
                  y2={y(value)}
                  stroke={value === 0 ? colors.inputBorder : colors.divider}
                  strokeDasharray={value === 0 ? undefined : [4, 4]}
                />
                <Text
                  {...labelProps}
                  x={plotLeft - LABEL_GAP}
                  y={y(value) + fontSize / 3}
                  textAnchor="end"
                >
                  {text}
                </Text>
              </Fragment>
            ))}
            {xTicks.map(({ center, text }, index) => (
              <Text
                key={index}
                {...labelProps}
                x={center}
                y={totalHeight - fontSize / 2}
                textAnchor="middle"
              >
                {text}
              </Text>
            ))}
            {children({ x, y })}
          </Svg>
        </TouchSurface>
      )}
    </View>
  );
}
