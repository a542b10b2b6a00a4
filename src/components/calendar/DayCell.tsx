import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '../../constants/themes';
import { BORDERS, MAX_FONT_SIZES, RADII, SIZES, TYPE_SCALE } from '../../constants/tokens';
import { getDayOfMonth } from '../../domain/days';
import type { Total } from '../../domain/money/total';
import type { CalendarDay } from '../../domain/reports/calendarMonth';
import type { Day } from '../../domain/types';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DayCellProps {
  calendarDay: CalendarDay;
  currency: string;
  isToday: boolean;
  isSelected: boolean;
  /** Without room for amounts, only their signs are shown. */
  showsAmounts: boolean;
  onSelect: (day: Day) => void;
}

function getNetTone(net: Total): Tone {
  if (net === 0) return 'muted';
  return net > 0 ? 'saving' : 'expense';
}

export const DayCell = memo(function DayCell({
  calendarDay,
  currency,
  isToday,
  isSelected,
  showsAmounts,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactAmount, formatDay, formatNumber, formatSavedAndSpent } = useFormat();
  const { day, totals, upcomingRules } = calendarDay;
  const labelParts = [
    formatDay(day, 'full'),
    isToday && t('common.today'),
    totals.recordCount > 0 && formatSavedAndSpent(totals, currency),
    upcomingRules.length > 0 && t('calendar.upcomingCount', { count: upcomingRules.length }),
  ];
  const label = labelParts.filter(Boolean).join(', ');

  function renderAmount(sign: string, amount: Total, tone: Tone): ReactElement {
    return (
      <AppText
        variant="small"
        tone={isSelected ? 'page' : tone}
        maxFontSize={showsAmounts ? TYPE_SCALE.small.size : MAX_FONT_SIZES.compact}
      >
        {showsAmounts ? sign + formatCompactAmount(amount, currency) : sign}
      </AppText>
    );
  }

  return (
    <Touchable
      label={isSelected ? t('common.selected', { label }) : label}
      onPress={() => onSelect(day)}
      style={styles.cell(isToday, isSelected)}
    >
      <AppText
        variant="label"
        tone={isSelected ? 'page' : 'text'}
        maxFontSize={MAX_FONT_SIZES.cell}
      >
        {formatNumber(getDayOfMonth(day))}
      </AppText>
      {totals.saved > 0 && renderAmount('+', totals.saved, 'saving')}
      {totals.spent > 0 && renderAmount('\u2212', totals.spent, 'expense')}
      {upcomingRules.length > 0 && (
        <Icon name="repeat" tone={isSelected ? 'page' : 'muted'} isSmall />
      )}
      {totals.recordCount > 0 && (
        <View style={styles.dot(isSelected ? 'page' : getNetTone(totals.net))} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  cell: (isToday: boolean, isSelected: boolean) => {
    const unselectedColor = isToday ? theme.tints.accent : 'transparent';
    return {
      flex: 1,
      minHeight: SIZES.header,
      alignItems: 'center',
      borderRadius: RADII.control,
      borderWidth: BORDERS.rule,
      borderColor: isToday ? theme.colors.accent : 'transparent',
      backgroundColor: isSelected ? theme.colors.accent : unselectedColor,
    };
  },
  dot: (tone: Tone | 'page') => ({
    position: 'absolute',
    top: BORDERS.selected,
    right: BORDERS.selected,
    width: SIZES.smallDot,
    height: SIZES.smallDot,
    borderRadius: RADII.circle,
    backgroundColor: theme.colors[tone],
  }),
}));
