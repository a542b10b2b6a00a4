import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SPACING } from '../../constants/tokens';
import type { PeriodTotals } from '../../domain/reports/periodTotals';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

interface TotalsStripProps {
  totals: PeriodTotals;
  currency: string;
}

export const TOTAL_FIGURES = [
  { key: 'saved', tone: 'saving' },
  { key: 'spent', tone: 'expense' },
  { key: 'net', tone: 'text' },
] as const;

export function TotalsStrip({ totals, currency }: TotalsStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Row canWrap style={styles.strip}>
      {TOTAL_FIGURES.map(({ key, tone }) => (
        <View key={key} accessible style={styles.figure}>
          <AppText variant="small" tone="muted">
            {t(`periods.${key}`)}
          </AppText>
          <AppText variant="bodyStrong" tone={tone} isNumeric>
            {formatMoney(totals[key], currency)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { padding: SPACING.sm, borderRadius: RADII.row, backgroundColor: theme.colors.surface },
  figure: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
}));
