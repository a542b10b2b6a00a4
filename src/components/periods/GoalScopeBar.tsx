import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { GoalScope } from '../../domain/reports/goalScope';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectGoalScopes } from '../../store/selectors/reportSelectors';
import { goalScopeSelected } from '../../store/slices/goalScopeSlice';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { SelectField } from '../common/SelectField';

interface GoalScopeBarProps {
  scope: GoalScope;
  onShowToday: () => void;
}

export function GoalScopeBar({ scope, onShowToday }: GoalScopeBarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scopes = useAppSelector(selectGoalScopes);
  const hasMixedCurrencies = scopes.some(({ currency }) => currency !== scope.currency);

  function getScopeLabel({ goal, currency }: GoalScope): string {
    if (goal) return goal.archived ? t('periods.archivedGoal', { name: goal.name }) : goal.name;
    return hasMixedCurrencies ? t('periods.allGoalsIn', { currency }) : t('periods.allGoals');
  }

  return (
    <Row canWrap>
      <View style={styles.select}>
        <SelectField
          label={t('records.goal')}
          isLabelHidden
          options={scopes.map((option) => ({
            value: option.key,
            label: getScopeLabel(option),
            emoji: option.goal?.icon ?? '🗂️',
          }))}
          value={scope.key}
          onChange={(key) => dispatch(goalScopeSelected(key))}
        />
      </View>
      <Button label={t('common.today')} variant="tinted" onPress={onShowToday} />
    </Row>
  );
}

const styles = StyleSheet.create({
  select: { flexGrow: 1, flexBasis: '60%' },
});
