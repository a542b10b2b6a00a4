import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SPACING } from '../../constants/tokens';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { selectTotalsSaved } from '../../store/selectors/goalSelectors';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

export function TotalSaved(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const totals = useAppSelector(selectTotalsSaved);
  if (totals.length === 0) return null;

  return (
    <View accessible style={styles.panel}>
      <AppText variant="label" tone="accent">
        {t('goals.totalSaved')}
      </AppText>
      {totals.map(({ currency, total }, index) => (
        <Row key={currency} justify="space-between" canWrap>
          <AppText variant={index === 0 ? 'display' : 'heading'} isNumeric>
            {formatMoney(total, currency)}
          </AppText>
          {totals.length > 1 && (
            <AppText variant="label" tone="accent">
              {currency}
            </AppText>
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: theme.tints.accent,
  },
}));
