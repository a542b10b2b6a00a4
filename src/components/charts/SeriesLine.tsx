import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getTint } from '../../constants/colors';
import type { ChartScales } from './axisLayout';

export interface SeriesPoint {
  index: number;
  value: number;
}

interface SeriesLineProps {
  scales: ChartScales;
  points: SeriesPoint[];
  color: string;
  /** "actual" is solid over a tinted area, "projected" is dotted and "reference" is thin. */
  variant: keyof typeof STROKES;
}

const STROKES = {
  actual: { strokeWidth: 3 },
  projected: { strokeWidth: 3, strokeDasharray: [1, 6] },
  reference: { strokeWidth: 1.5 },
};

export function SeriesLine({
  scales: { x, y },
  points,
  color,
  variant,
}: SeriesLineProps): ReactElement {
  const coordinates = points.map(({ index, value }): [number, number] => [x(index), y(value)]);
  const createAreaPath = area()
    .y0(y(0))
    .y1(([, top]) => top);
  return (
    <>
      {variant === 'actual' && <Path d={createAreaPath(coordinates) ?? ''} fill={getTint(color)} />}
      <Path
        d={line()(coordinates) ?? ''}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...STROKES[variant]}
      />
    </>
  );
}
