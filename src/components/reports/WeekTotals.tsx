import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSignPrefix } from '../../domain/money/formatMoney';
import { containsDay } from '../../domain/reports/periods';
import type { WeekReport } from '../../domain/reports/weekReport';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/baseSelectors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { TOTAL_FIGURES } from '../periods/TotalsStrip';

interface WeekTotalsProps {
  report: WeekReport;
  currency: string;
}

export function WeekTotals({ report, currency }: WeekTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const isRunning = containsDay(report.range, useAppSelector(selectToday));

  function formatChange(percent: number | null): string {
    return percent === null
      ? t('common.noValue')
      : getSignPrefix(percent) + formatPercent(Math.abs(percent));
  }

  return (
    <Card title={t(isRunning ? 'reports.weekSoFar' : 'reports.week')}>
      {TOTAL_FIGURES.map(({ key, tone }) => (
        <View key={key} accessible>
          <Row canWrap justify="space-between">
            <AppText>{t(`periods.${key}`)}</AppText>
            <AppText variant="subheading" tone={tone} isNumeric>
              {formatMoney(report.totals[key], currency)}
            </AppText>
          </Row>
          <Row canWrap justify="space-between">
            <AppText variant="small" tone="muted">
              {t('reports.change')}
            </AppText>
            <AppText variant="smallStrong" tone="muted">
              {formatChange(report.changes[key])}
            </AppText>
          </Row>
        </View>
      ))}
    </Card>
  );
}
