import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { DatePickerDialog } from '../src/components/common/DatePickerDialog';
import { toLocalDay, toLocalNoon } from '../src/domain/days';
import type { DatePickerProps } from '../src/services/types';

// The inline calendar is 320 points wide and does not shrink.
const MIN_INLINE_WINDOW_WIDTH = 360;

/** iOS has no date dialog, only a view that reports every change. */
export function IosDatePicker({ title, value, onSelect, onCancel }: DatePickerProps): ReactElement {
  const { theme } = useUnistyles();
  const { width } = useWindowDimensions();
  const [date, setDate] = useState(() => toLocalNoon(value));
  return (
    <DatePickerDialog
      title={title}
      onConfirm={() => onSelect(toLocalDay(date))}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode="date"
        display={width >= MIN_INLINE_WINDOW_WIDTH ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        accentColor={theme.colors.accent}
        themeVariant={theme.isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
    </DatePickerDialog>
  );
}
