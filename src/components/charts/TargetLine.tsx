import type { ReactElement } from 'react';

import type { ChartScales } from './axisLayout';
import { SeriesLine } from './SeriesLine';

interface TargetLineProps {
  scales: ChartScales;
  targetMinor: number;
  color: string;
}

export function TargetLine({ scales, targetMinor, color }: TargetLineProps): ReactElement {
  const points = scales.x.domain().map((index) => ({ index, value: targetMinor }));
  return <SeriesLine scales={scales} points={points} color={color} variant="reference" />;
}
