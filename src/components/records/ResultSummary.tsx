import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';
import type { CurrencyTotal } from '../../domain/goals/goalSummary';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

interface ResultSummaryProps {
  recordCount: number;
  nets: CurrencyTotal[];
}

export function ResultSummary({ recordCount, nets }: ResultSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormat();
  if (recordCount === 0) return null;
  const amount = nets.map(({ total, currency }) => formatSignedMoney(total, currency)).join(' · ');

  return (
    <Row role="status" canWrap justify="space-between" style={styles.summary}>
      <AppText variant="caption" tone="muted">
        {t('records.count', { count: recordCount })}
      </AppText>
      <AppText variant="label">{t('search.net', { amount })}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.sm },
});
