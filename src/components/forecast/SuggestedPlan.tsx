import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Suggestions } from '../../domain/forecast/suggestions';
import type { RuleInput } from '../../domain/recurrence/rule';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';

interface SuggestedPlanProps {
  suggestions: Suggestions;
  currency: string;
  onSelect: (rule: RuleInput) => void;
}

export function SuggestedPlan({
  suggestions: { weekly, monthly },
  currency,
  onSelect,
}: SuggestedPlanProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const amounts = {
    weekly: formatMoney(weekly.amountMinor, currency),
    monthly: formatMoney(monthly.amountMinor, currency),
  };
  return (
    <>
      <Notice icon="bulb-outline" message={t('forecast.suggestion', amounts)} />
      <Row canWrap>
        {[weekly, monthly].map((rule) => (
          <View key={rule.frequency} style={styles.action}>
            <Button
              label={t(`forecast.setUp.${rule.frequency}`)}
              variant="plain"
              icon="repeat"
              onPress={() => onSelect(rule)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
});
