import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_FONT_SIZES, SPACING } from '../../constants/tokens';
import { getAdjacentDays, type PeriodUnit } from '../../domain/reports/periods';
import type { Day, DayRange } from '../../domain/types';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface PeriodPagerProps {
  unit: Exclude<PeriodUnit, 'day'>;
  range: DayRange;
  /** Receives a day in the period to show. */
  onChange: (day: Day) => void;
  titleAction?: { label: string; onPress: () => void };
}

export function PeriodPager({
  unit,
  range,
  onChange,
  titleAction,
}: PeriodPagerProps): ReactElement {
  const { t } = useTranslation();
  const title = useFormat().formatPeriod(unit, range);
  const { previousDay, nextDay } = getAdjacentDays(range);
  const titleText = (
    <AppText
      variant="subheading"
      align="center"
      accessibilityLiveRegion="polite"
      maxFontSize={MAX_FONT_SIZES.amount}
    >
      {title}
    </AppText>
  );

  return (
    <Row justify="space-between">
      <IconButton
        label={t(`periods.previous.${unit}`)}
        icon="chevron-back"
        isTinted
        disabled={!previousDay}
        onPress={() => previousDay && onChange(previousDay)}
      />
      {titleAction ? (
        <Touchable
          label={`${title}, ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.title}
        >
          {titleText}
          <Icon name="chevron-down" tone="muted" isSmall />
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton
        label={t(`periods.next.${unit}`)}
        icon="chevron-forward"
        isTinted
        disabled={!nextDay}
        onPress={() => nextDay && onChange(nextDay)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
