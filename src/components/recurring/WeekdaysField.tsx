import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listWeekdays } from '../../domain/days';
import { formatWeekday } from '../../domain/formatDay';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { selectWeekStart } from '../../store/selectors/baseSelectors';
import { FieldFrame } from '../common/FieldFrame';
import type { FieldBinding } from '../common/FormField';
import { TilePicker } from '../common/TilePicker';

export function WeekdaysField({
  value,
  onChange,
  errorCode,
}: FieldBinding<number[]>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const weekStart = useAppSelector(selectWeekStart);

  function toggleWeekday(weekday: number): void {
    onChange(
      value.includes(weekday)
        ? value.filter((selected) => selected !== weekday)
        : [...value, weekday],
    );
  }

  return (
    <FieldFrame label={t('rules.weekdays')} errorCode={errorCode}>
      <TilePicker
        label={t('rules.weekdays')}
        options={listWeekdays(weekStart).map((weekday) => ({
          value: weekday,
          label: formatWeekday(weekday, locale, 'weekdayShort'),
        }))}
        selectedValues={value}
        onPress={toggleWeekday}
        columnCount={4}
        isMultiSelect
      />
    </FieldFrame>
  );
}
