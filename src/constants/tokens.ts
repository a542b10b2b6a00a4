export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADII = { control: 8, row: 12, card: 16, pill: 20, circle: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  input: 48,
  header: 56,
  floatingButton: 56,
  icon: 24,
  smallIcon: 18,
  disc: 40,
  largeDisc: 80,
  dot: 10,
  smallDot: 6,
  stripe: 4,
  cardRing: 92,
  detailRing: 132,
  chartPlot: 220,
  smallChartPlot: 140,
  /** Clears the floating button. */
  bottomClearance: 88,
} as const;

export const BORDERS = { rule: 1, selected: 2 } as const;

export const OPACITY = { pressed: 0.65, disabled: 0.4 } as const;

export const SHADOWS = {
  row: '0px 1px 2px rgba(0, 0, 0, 0.05)',
  chart: '0px 2px 4px rgba(0, 0, 0, 0.1)',
  raised: '0px 4px 8px rgba(0, 0, 0, 0.15)',
} as const;

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.5)';

export const DURATIONS_MS = { fade: 300, ringSweep: 600, toast: 5000 } as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE_SCALE = {
  display: { size: 28, weight: 'bold' },
  title: { size: 24, weight: 'bold' },
  heading: { size: 20, weight: 'semibold' },
  subheading: { size: 18, weight: 'semibold' },
  body: { size: 16, weight: 'regular' },
  bodyStrong: { size: 16, weight: 'semibold' },
  label: { size: 14, weight: 'semibold' },
  caption: { size: 14, weight: 'regular' },
  small: { size: 12, weight: 'regular' },
  smallStrong: { size: 12, weight: 'semibold' },
} as const;

export const LINE_HEIGHT_RATIO = 1.35;

/** Limits of scaled text, so that figures and fixed-width controls still fit a 320-point screen. */
export const MAX_FONT_SIZES = {
  text: 40,
  amount: 30,
  paragraph: 26,
  header: 22,
  cell: 20,
  compact: 15,
} as const;
