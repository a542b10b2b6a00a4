import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDERS, RADII, SIZES, SPACING } from '../../constants/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

export interface LegendItem {
  label: string;
  color: string;
  marker?: keyof typeof MARKER_SIZES;
  /** Makes the item a full-width row that opens its records. */
  detail?: { amount: string; percent: string; onPress: () => void };
}

interface LegendProps {
  items: LegendItem[];
}

const MARKER_SIZES = {
  dot: { width: SIZES.dot, height: SIZES.dot },
  smallDot: { width: SPACING.xs, height: SPACING.xs },
  horizontalLine: { width: SPACING.md, height: BORDERS.selected },
  verticalLine: { width: BORDERS.selected, height: SPACING.md },
};

function LegendEntry({ label, color, marker = 'dot', detail }: LegendItem): ReactElement {
  const name = (
    <Row style={styles.part}>
      <View
        style={{ ...MARKER_SIZES[marker], borderRadius: RADII.circle, backgroundColor: color }}
      />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
  if (!detail) return name;

  return (
    <Touchable
      label={`${label}, ${detail.amount}, ${detail.percent}`}
      onPress={detail.onPress}
      style={styles.detailRow}
    >
      <Row canWrap justify="space-between">
        {name}
        <Row canWrap justify="space-between" style={styles.part}>
          <AppText variant="label" isNumeric>
            {detail.amount}
          </AppText>
          <AppText variant="caption" tone="muted" align="right" isNumeric style={styles.percent}>
            {detail.percent}
          </AppText>
        </Row>
      </Row>
    </Touchable>
  );
}

export function Legend({ items }: LegendProps): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map((item, index) => (
        <LegendEntry key={index} {...item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  detailRow: {
    width: '100%',
    justifyContent: 'center',
    borderBottomWidth: BORDERS.rule,
    borderBottomColor: theme.colors.divider,
  },
  part: { maxWidth: '100%' },
  percent: { minWidth: SIZES.touchTarget },
}));
