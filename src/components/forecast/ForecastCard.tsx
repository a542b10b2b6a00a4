import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import type { Forecast } from '../../domain/forecast/forecast';
import { buildForecastSeries } from '../../domain/forecast/forecastSeries';
import { formatForecastSummary } from '../../domain/forecast/formatForecast';
import { suggestRules } from '../../domain/forecast/suggestions';
import type { RuleInput } from '../../domain/recurrence/rule';
import type { Day, Goal, RecordsByMonth } from '../../domain/types';
import { useFormat } from '../../hooks/useFormat';
import { useThemeColor } from '../../hooks/useThemeColor';
import { ChartCard } from '../charts/ChartCard';
import type { LegendItem } from '../charts/Legend';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ForecastChart } from './ForecastChart';
import { SuggestedPlan } from './SuggestedPlan';

interface ForecastCardProps {
  goal: Goal;
  forecast: Forecast;
  records: RecordsByMonth;
  today: Day;
  onSelectPlan: (rule: RuleInput) => void;
}

export function ForecastCard({
  goal,
  forecast,
  records,
  today,
  onSelectPlan,
}: ForecastCardProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { colors } = useUnistyles().theme;
  const color = useThemeColor(goal.colorIndex);
  const series = buildForecastSeries(goal, forecast, records, today);
  const suggestions = suggestRules(goal, forecast, today);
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
