import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthOverview } from '../../components/calendar/MonthOverview';
import { AppText } from '../../components/common/AppText';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { RowSurface } from '../../components/common/RowSurface';
import { EntryRow } from '../../components/records/EntryRow';
import { RecordList } from '../../components/records/RecordList';
import { getMonth } from '../../domain/days';
import { getCalendarDay } from '../../domain/reports/calendarMonth';
import { listPeriodRecords } from '../../domain/records/recordQueries';
import type { Day } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import { selectRecords, selectToday } from '../../store/selectors/baseSelectors';
import { selectCalendarMonth } from '../../store/selectors/reportSelectors';
import { useOpenRecord } from '../records/useOpenRecord';
import type { AppNavigation } from '../routes';
import { ScopedTabScreen, type ScopedContentProps } from '../ScopedTabScreen';

function CalendarContent({ scope }: ScopedContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const openRecord = useOpenRecord();
  const today = useAppSelector(selectToday);
  // Null follows today across midnight.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const day = chosenDay ?? today;

  const month = useAppSelector((state) => selectCalendarMonth(state, scope, getMonth(day)));
  const allRecords = useAppSelector(selectRecords);
  const records = useMemo(
    () => listPeriodRecords(allRecords, scope.goalIds, { from: day, to: day }).reverse(),
    [allRecords, day, scope],
  );
  // The grid responds before the day's rows are rendered.
  const deferredRecords = useNextFrameValue(records, []);
  const selectedDay = getCalendarDay(month, day);
  const [defaultGoalId] = scope.goalIds;

  return (
    <>
      <RecordList
        records={deferredRecords}
        showsGoal={scope.goalIds.size > 1}
        onOpenRecord={openRecord}
        ListHeaderComponent={
          <MonthOverview
            scope={scope}
            month={month}
            selectedDay={selectedDay}
            onSelectDay={setChosenDay}
          />
        }
        ListEmptyComponent={
          records.length + selectedDay.upcomingRules.length === 0 ? (
            <AppText tone="muted">{t('calendar.emptyDay')}</AppText>
          ) : null
        }
        ListFooterComponent={
          <View>
            {selectedDay.upcomingRules.map((rule) => (
              <RowSurface key={rule.id}>
                <EntryRow
                  entry={rule}
                  amountCaption={t('calendar.upcoming')}
                  showsGoal={scope.goalIds.size > 1}
                  isMuted
                  onPress={() =>
                    navigation.navigate('RuleEditor', { goalId: rule.goalId, ruleId: rule.id })
                  }
                />
              </RowSurface>
            ))}
          </View>
        }
      />
      {defaultGoalId !== undefined && (
        <FloatingAddButton
          label={t('calendar.addRecord', { date: formatDay(day) })}
          onPress={() => navigation.navigate('RecordEditor', { goalId: defaultGoalId, date: day })}
        />
      )}
    </>
  );
}

export function CalendarScreen(): ReactElement {
  return <ScopedTabScreen name="Calendar" emptyEmoji="🗓️" Content={CalendarContent} />;
}
