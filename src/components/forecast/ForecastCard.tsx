import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import type { Forecast } from '../../domain/forecast/forecast';
import { formatForecastSummary } from '../../domain/forecast/formatForecast';
import { suggestRules } from '../../domain/forecast/suggestions';
import type { RuleInput } from '../../domain/recurrence/rule';
import type { Goal } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useThemeColor } from '../../hooks/useThemeColor';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectForecastSeries } from '../../store/selectors/forecastSelectors';
import { ChartCard } from '../charts/ChartCard';
import type { LegendItem } from '../charts/Legend';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ForecastChart } from './ForecastChart';
import { SuggestedPlan } from './SuggestedPlan';

interface ForecastCardProps {
  goal: Goal;
  forecast: Forecast;
  onSelectPlan: (rule: RuleInput) => void;
}

export function ForecastCard({ goal, forecast, onSelectPlan }: ForecastCardProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { colors } = useUnistyles().theme;
  const color = useThemeColor(goal.colorIndex);
  const series = useAppSelector((state) => selectForecastSeries(state, goal, forecast));
  const suggestions = suggestRules(goal, forecast, useAppSelector(selectToday));
  const summary = formatForecastSummary(forecast, t, locale);
  const plan = suggestions && (
    <SuggestedPlan suggestions={suggestions} currency={goal.currency} onSelect={onSelectPlan} />
  );

  if (forecast.basis === 'none') {
    return (
      <Card title={t('forecast.title')}>
        <AppText variant="caption" tone="muted">
          {summary}
        </AppText>
        {plan}
      </Card>
    );
  }

  const legendItems: LegendItem[] = [
    { label: t('forecast.soFar'), color, marker: 'horizontalLine' },
    { label: t('forecast.projection'), color, marker: 'smallDot' },
    { label: t('goals.target'), color: colors.text, marker: 'horizontalLine' },
  ];
  if (series.goalDateIndex !== null)
    legendItems.push({
      label: t('goalDetail.goalDate'),
      color: colors.muted,
      marker: 'verticalLine',
    });

  return (
    <ChartCard
      title={t('forecast.title')}
      summary={summary}
      legendItems={legendItems}
      footer={plan}
    >
      <ForecastChart goal={goal} series={series} color={color} />
    </ChartCard>
  );
}
