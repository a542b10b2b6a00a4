import { arc, pie } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { TouchSurface } from './TouchSurface';

interface DonutChartProps {
  slices: { value: number; color: string }[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  /** Shown in the hole. */
  children: ReactNode;
}

const RADIUS = 100;
const INNER_RADIUS = 64;
const UNSELECTED_RADIUS = 94;
const FULL_TURN = 2 * Math.PI;
const GAP_ANGLE = 0.02;

const createSlicePath = arc().cornerRadius(3);

export function DonutChart({
  slices,
  selectedIndex,
  onSelect,
  children,
}: DonutChartProps): ReactElement {
  const arcs = pie<DonutChartProps['slices'][number]>()
    .sort(null)
    .padAngle(GAP_ANGLE)
    .value(({ value }) => value)(slices);

  function selectSliceAt(x: number, y: number): void {
    // d3 measures angles clockwise from twelve o'clock.
    const angle = (Math.atan2(x - RADIUS, RADIUS - y) + FULL_TURN) % FULL_TURN;
    onSelect(arcs.findIndex(({ endAngle }) => angle <= endAngle));
  }

  return (
    <View style={styles.chart}>
      <TouchSurface onTouch={selectSliceAt}>
        <Svg
          width={2 * RADIUS}
          height={2 * RADIUS}
          viewBox={[-RADIUS, -RADIUS, 2 * RADIUS, 2 * RADIUS].join(' ')}
        >
          {arcs.map((slice, index) => {
            const outerRadius = index === selectedIndex ? RADIUS : UNSELECTED_RADIUS;
            return (
              <Path
                key={index}
                d={createSlicePath({ ...slice, innerRadius: INNER_RADIUS, outerRadius }) ?? ''}
                fill={slice.data.color}
              />
            );
          })}
        </Svg>
        <View style={styles.hole}>{children}</View>
      </TouchSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  hole: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
