import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { ChartScales } from './axisLayout';

interface SeriesBarsProps {
  scales: ChartScales;
  /** One value per point. Negative values hang below the axis. */
  values: number[];
  color: string;
}

const BAR_WIDTH_RATIO = 0.65;
// Keeps a small amount visible beside one that is a thousand times larger.
const MIN_BAR_HEIGHT = 2;

/** Draws all bars as one path, which is one native view instead of one per bar. */
export function SeriesBars({ scales: { x, y }, values, color }: SeriesBarsProps): ReactElement {
  const baseline = y(0);
  const path = values.map((value, index) => {
    const height = Math.max(Math.abs(y(value) - baseline), MIN_BAR_HEIGHT);
    return line()([
      [x(index), baseline],
      [x(index), baseline - Math.sign(value) * height],
    ]);
  });
  return <Path d={path.join('')} stroke={color} strokeWidth={(x(1) - x(0)) * BAR_WIDTH_RATIO} />;
}
