import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_FONT_SIZES, SPACING } from '../../constants/tokens';
import { formatDecimal } from '../../domain/money/formatMoney';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from './AppText';
import type { InputProps } from './Input';
import { TextField } from './TextField';

export interface AmountFieldProps extends InputProps {
  currency: string;
}

export function AmountField(props: AmountFieldProps): ReactElement {
  const { decimalMark } = useFormat();
  return (
    <TextField
      inputMode="decimal"
      placeholder={formatDecimal(0, props.currency, decimalMark)}
      suffix={
        <AppText
          variant="label"
          tone="muted"
          maxFontSize={MAX_FONT_SIZES.cell}
          style={styles.currency}
        >
          {props.currency}
        </AppText>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  currency: { flexShrink: 0, marginRight: SPACING.md },
});
