import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '../../domain/collections';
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

  return (
    <FieldFrame label={t('rules.weekdays')} errorCode={errorCode}>
      <TilePicker
        label={t('rules.weekdays')}
        options={listWeekdays(weekStart).map((weekday) => ({
          value: weekday,
          label: formatWeekday(weekday, locale, 'weekdayShort'),
        }))}
        selectedValues={value}
        onPress={(weekday) => onChange(toggleItem(value, weekday))}
        columnCount={4}
        isMultiSelect
      />
    </FieldFrame>
  );
}
