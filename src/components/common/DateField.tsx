import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDay } from '../../domain/days';
import type { Day } from '../../domain/types';
import type { ValidationCode } from '../../domain/validation/checks';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { SelectBox } from './SelectBox';

interface DateFieldProps {
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  errorCode?: ValidationCode;
}

export function DateField({
  label,
  value,
  onChange,
  onClear,
  errorCode,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { DatePicker, getCurrentTime } = useServices();
  const [pickerDay, setPickerDay] = useState<Day | null>(null);

  function handleSelect(day: Day): void {
    setPickerDay(null);
    onChange(day);
  }

  return (
    <>
      <SelectBox
        label={label}
        valueText={value === null ? t('common.noDate') : formatDay(value, 'weekdayMedium')}
        icon="calendar-outline"
        errorCode={errorCode}
        onPress={() => setPickerDay(value ?? toLocalDay(getCurrentTime()))}
        onClear={value === null ? undefined : onClear}
      />
      {pickerDay !== null && (
        <DatePicker
          title={label}
          value={pickerDay}
          onSelect={handleSelect}
          onCancel={() => setPickerDay(null)}
        />
      )}
    </>
  );
}
