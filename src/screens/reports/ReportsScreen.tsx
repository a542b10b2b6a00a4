import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/common/Layout';
import { PillGroup } from '../../components/common/PillGroup';
import { ScrollContent } from '../../components/common/ScrollContent';
import { GoalScopeBar } from '../../components/periods/GoalScopeBar';
import { PeriodPager } from '../../components/periods/PeriodPager';
import { MonthlyReport } from '../../components/reports/MonthlyReport';
import { WeeklyReport } from '../../components/reports/WeeklyReport';
import { YearlyReport } from '../../components/reports/YearlyReport';
import { containsDay, getPeriodRange } from '../../domain/reports/periods';
import type { Day } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday, selectWeekStart } from '../../store/selectors/baseSelectors';
import type { AppNavigation } from '../routes';
import { ScopedTabScreen, type ScopedContentProps } from '../ScopedTabScreen';

const REPORT_UNITS = ['month', 'year', 'week'] as const;
const REPORT_COMPONENTS = { month: MonthlyReport, year: YearlyReport, week: WeeklyReport };

function ReportsContent({ scope }: ScopedContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const [unit, setUnit] = useState<(typeof REPORT_UNITS)[number]>('month');
  // Null follows today across midnight.
  const [anchorDay, setAnchorDay] = useState<Day | null>(null);
  const range = getPeriodRange(unit, anchorDay ?? today, weekStart);
  const Report = REPORT_COMPONENTS[unit];

  function showPeriodOf(day: Day): void {
    setAnchorDay(containsDay(getPeriodRange(unit, day, weekStart), today) ? null : day);
  }

  return (
    <ScrollContent>
      <Column gap="sm">
        <GoalScopeBar scope={scope} onShowToday={() => setAnchorDay(null)} />
        <PillGroup
          label={t('reports.period')}
          options={REPORT_UNITS.map((value) => ({ value, label: t(`reports.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
        <PeriodPager unit={unit} range={range} onChange={showPeriodOf} />
      </Column>
      <Report
        scope={scope}
        range={range}
        onOpenRecords={(selection) => navigation.navigate('PeriodRecords', selection)}
      />
    </ScrollContent>
  );
}

export function ReportsScreen(): ReactElement {
  return <ScopedTabScreen name="Reports" emptyEmoji="📊" Content={ReportsContent} />;
}
