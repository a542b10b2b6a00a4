import { scaleLinear, type ScaleLinear } from 'd3-scale';

export interface AxisLabel {
  /** The label's position, in data points. */
  index: number;
  text: string;
}

export interface ChartScales {
  /** Maps a point's index to its centre. */
  x: ScaleLinear<number, number>;
  /** Maps minor units to a height. */
  y: ScaleLinear<number, number>;
}

interface AxisInput {
  width: number;
  height: number;
  fontSize: number;
  pointCount: number;
  values: number[];
  xLabels: AxisLabel[];
  formatValue: (value: number) => string;
}

export interface AxisLayout extends ChartScales {
  valueTicks: { value: number; text: string }[];
  xTicks: { center: number; text: string }[];
  totalHeight: number;
}

export const LABEL_GAP = 6;
const TICK_SPACING_IN_LINES = 3.5;
const FIRST_WIDE_CHARACTER = '\u1100';

/** SVG text cannot be measured before it is drawn, so this is an upper estimate. */
function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text).reduce(
    (width, character) => width + fontSize * (character >= FIRST_WIDE_CHARACTER ? 1 : 0.66),
    0,
  );
}

/** Keeps every nth label, with the smallest n at which none overlap. */
function fitLabels(
  labels: AxisLabel[],
  x: ChartScales['x'],
  { width, fontSize }: AxisInput,
): AxisLayout['xTicks'] {
  const boxes = labels.map(({ index, text }) => {
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    return { text, halfWidth, center: Math.min(Math.max(x(index), halfWidth), width - halfWidth) };
  });
  for (let stride = 1; stride < boxes.length; stride += 1) {
    const kept = boxes.filter((_, index) => index % stride === 0);
    const hasOverlap = kept.some((box, index) => {
      const next = kept[index + 1];
      return (
        next !== undefined && box.center + box.halfWidth + LABEL_GAP > next.center - next.halfWidth
      );
    });
    if (!hasOverlap) return kept;
  }
  return boxes.slice(0, 1);
}

export function computeAxisLayout(input: AxisInput): AxisLayout {
  const { width, height, fontSize, pointCount, values } = input;
  const tickCount = Math.floor(height / (fontSize * TICK_SPACING_IN_LINES));
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(minValue === 0 ? 1 : 0, ...values);
  const y = scaleLinear([minValue, maxValue], [height, fontSize]).nice(tickCount);
  const valueTicks = y
    .ticks(tickCount)
    .filter(Number.isInteger)
    .map((value) => ({ value, text: input.formatValue(value) }));

  const axisWidth =
    Math.max(...valueTicks.map(({ text }) => estimateTextWidth(text, fontSize))) + 2 * LABEL_GAP;
  const x = scaleLinear([-0.5, pointCount - 0.5], [axisWidth, width - LABEL_GAP]).clamp(true);
  return {
    x,
    y,
    valueTicks,
    xTicks: fitLabels(input.xLabels, x, input),
    totalHeight: height + 2 * fontSize + LABEL_GAP,
  };
}
