import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { getMonthRange, getYear, listMonthsOfYear } from '../../domain/days';
import { getYearRange } from '../../domain/reports/periods';
import type { Day, Month } from '../../domain/types';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TilePicker } from '../common/TilePicker';
import { PeriodPager } from '../periods/PeriodPager';

interface MonthDialogProps {
  month: Month;
  /** Receives the first day of the chosen month. */
  onSelect: (day: Day) => void;
  onClose: () => void;
}

export function MonthDialog({ month, onSelect, onClose }: MonthDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [year, setYear] = useState(getYear(month));
  const firstDays = listMonthsOfYear(year).map((option) => getMonthRange(option).from);

  function selectMonth(firstDay: Day): void {
    onClose();
    onSelect(firstDay);
  }

  return (
    <Dialog title={t('calendar.chooseMonth')} onDismiss={onClose}>
      <PeriodPager
        unit="year"
        range={getYearRange(year)}
        onChange={(day) => setYear(getYear(day))}
      />
      <ScrollView alwaysBounceVertical={false}>
        <TilePicker
          label={t('calendar.chooseMonth')}
          options={firstDays.map((day) => ({ value: day, label: formatDay(day, 'monthShort') }))}
          selectedValues={[getMonthRange(month).from]}
          onPress={selectMonth}
          columnCount={4}
        />
      </ScrollView>
      <Button label={t('common.cancel')} variant="tinted" onPress={onClose} />
    </Dialog>
  );
}
