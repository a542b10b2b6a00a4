import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import type { Option } from '../../hooks/useDialogs';
import { FieldFrame } from './FieldFrame';
import type { FieldBinding } from './FormField';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwatchFieldProps<Value> extends FieldBinding<Value> {
  label: string;
  swatches: (Option<Value> & { color: string })[];
}

export function SwatchField<Value>({
  label,
  swatches,
  value,
  onChange,
}: SwatchFieldProps<Value>): ReactElement {
  const rowLength = Math.ceil(swatches.length / 2);
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {[swatches.slice(0, rowLength), swatches.slice(rowLength)].map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((swatch) => (
              <Touchable
                key={swatch.label}
                label={swatch.label}
                role="radio"
                aria-checked={swatch.value === value}
                onPress={() => onChange(swatch.value)}
                style={styles.swatch(swatch.color)}
              >
                {swatch.value === value && <Icon name="checkmark" tone="page" />}
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  swatch: (backgroundColor: string) => ({
    width: SIZES.touchTarget,
    backgroundColor,
    borderRadius: RADII.circle,
    alignItems: 'center',
    justifyContent: 'center',
  }),
});
