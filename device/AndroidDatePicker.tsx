import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toLocalDay, toLocalNoon } from '../src/domain/days';
import type { DatePickerProps } from '../src/services/types';

/** Uses the imperative API, because the component resets the open dialog on each new callback. */
export function AndroidDatePicker({ value, onSelect, onCancel }: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      onValueChange: (_event, date) => handleSelect(toLocalDay(date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}
