import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BORDERS, MAX_FONT_SIZES, SPACING } from '../../constants/tokens';
import { listWeekdays } from '../../domain/days';
import { formatWeekday } from '../../domain/formatDay';
import type { CalendarMonth } from '../../domain/reports/calendarMonth';
import type { Day } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { selectToday, selectWeekStart } from '../../store/selectors/baseSelectors';
import { AppText } from '../common/AppText';
import { DayCell } from './DayCell';

interface MonthGridProps {
  weeks: CalendarMonth['weeks'];
  currency: string;
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
}

export function MonthGrid({
  weeks,
  currency,
  selectedDay,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const { locale } = useFormat();
  const isLargeText = useIsLargeText();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekdays(weekStart).map((weekday) => (
          <AppText
            key={weekday}
            variant="smallStrong"
            tone="muted"
            align="center"
            maxFontSize={MAX_FONT_SIZES.cell}
            style={styles.cell}
          >
            {formatWeekday(weekday, locale, isLargeText ? 'weekdayNarrow' : 'weekdayShort')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map((calendarDay, columnIndex) =>
            calendarDay ? (
              <DayCell
                key={columnIndex}
                calendarDay={calendarDay}
                currency={currency}
                isToday={calendarDay.day === today}
                isSelected={calendarDay.day === selectedDay}
                showsAmounts={!isLargeText}
                onSelect={onSelectDay}
              />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Wider than the page's content, so that a day is 44 points wide on a 320-point screen.
  grid: { marginHorizontal: SPACING.xs - SPACING.md },
  week: {
    flexDirection: 'row',
    paddingVertical: BORDERS.selected,
    borderBottomWidth: BORDERS.rule,
    borderBottomColor: theme.colors.divider,
  },
  cell: { flex: 1, padding: BORDERS.rule },
}));
