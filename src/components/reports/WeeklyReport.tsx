import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { selectCategory } from '../../store/selectors/baseSelectors';
import { selectWeekReport } from '../../store/selectors/reportSelectors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Deferred } from '../common/Deferred';
import { EmojiDisc } from '../common/EmojiDisc';
import { ListRow } from '../common/ListRow';
import { EmptyPeriod } from './EmptyPeriod';
import { FlowChart } from './FlowChart';
import type { ReportProps } from './types';
import { WeekTotals } from './WeekTotals';

export function WeeklyReport({ scope, range, onOpenRecords }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatSignedMoney } = useFormat();
  const report = useAppSelector((state) => selectWeekReport(state, scope, range.from));
  const category = useAppSelector((state) => selectCategory(state, report.topCategory?.categoryId));
  if (report.totals.recordCount === 0) return <EmptyPeriod />;
  const entryDays = report.days.filter(({ recordCount }) => recordCount > 0);

  return (
    <>
      <WeekTotals report={report} currency={scope.currency} />
      <Card title={t('reports.topCategory')}>
        {report.topCategory && category ? (
          <ListRow
            leading={<EmojiDisc emoji={category.icon} color={category.colorHex} />}
            title={category.name}
            value={formatMoney(report.topCategory.amount, scope.currency)}
            valueTone="text"
            onPress={() => onOpenRecords({ unit: 'week', range, categoryId: category.id })}
          />
        ) : (
          <AppText tone="muted">{t('reports.noExpenses')}</AppText>
        )}
      </Card>
      <Card
        title={t('reports.entryDays')}
        action={
          <AppText variant="label" tone="muted">
            {t('reports.entryDayCount', { count: entryDays.length })}
          </AppText>
        }
      >
        <View>
          {entryDays.map((day) => (
            <ListRow
              key={day.range.from}
              title={formatDay(day.range.from, 'weekdayLong')}
              description={t('records.count', { count: day.recordCount })}
              value={formatSignedMoney(day.net, scope.currency)}
              valueTone={day.net < 0 ? 'expense' : 'saving'}
              onPress={() => onOpenRecords({ unit: 'day', range: day.range })}
            />
          ))}
        </View>
      </Card>
      <Deferred>
        <FlowChart
          unit="week"
          buckets={report.trend}
          currency={scope.currency}
          onOpenRecords={onOpenRecords}
        />
      </Deferred>
    </>
  );
}
