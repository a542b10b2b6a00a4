import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';
import { getMonth, getMonthRange } from '../../domain/days';
import type { CalendarDay, CalendarMonth } from '../../domain/reports/calendarMonth';
import type { GoalScope } from '../../domain/reports/goalScope';
import type { Day } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/baseSelectors';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { SectionHeader } from '../common/SectionHeader';
import { GoalScopeBar } from '../periods/GoalScopeBar';
import { PeriodPager } from '../periods/PeriodPager';
import { TotalsStrip } from '../periods/TotalsStrip';
import { MonthDialog } from './MonthDialog';
import { MonthGrid } from './MonthGrid';

interface MonthOverviewProps {
  scope: GoalScope;
  month: CalendarMonth;
  selectedDay: CalendarDay;
  /** Null selects today. */
  onSelectDay: (day: Day | null) => void;
}

export function MonthOverview({
  scope,
  month,
  selectedDay: { day, totals },
  onSelectDay,
}: MonthOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatSavedAndSpent } = useFormat();
  const today = useAppSelector(selectToday);
  const [isMonthDialogOpen, setIsMonthDialogOpen] = useState(false);

  function showMonthOf(dayInMonth: Day): void {
    const targetMonth = getMonth(dayInMonth);
    onSelectDay(targetMonth === getMonth(today) ? null : getMonthRange(targetMonth).from);
  }

  return (
    <Column gap="sm" style={styles.overview}>
      <GoalScopeBar scope={scope} onShowToday={() => onSelectDay(null)} />
      <PeriodPager
        unit="month"
        range={getMonthRange(getMonth(day))}
        onChange={showMonthOf}
        titleAction={{
          label: t('calendar.chooseMonth'),
          onPress: () => setIsMonthDialogOpen(true),
        }}
      />
      <TotalsStrip totals={month.totals} currency={scope.currency} />
      <MonthGrid
        weeks={month.weeks}
        currency={scope.currency}
        selectedDay={day}
        onSelectDay={onSelectDay}
      />
      <Column>
        <SectionHeader title={formatDay(day, 'weekdayMedium')} />
        {totals.recordCount > 0 && (
          <AppText variant="caption" tone="muted">
            {formatSavedAndSpent(totals, scope.currency)}
          </AppText>
        )}
      </Column>
      {isMonthDialogOpen && (
        <MonthDialog
          month={getMonth(day)}
          onSelect={showMonthOf}
          onClose={() => setIsMonthDialogOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingBottom: SPACING.sm },
});
