import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getThemeColor } from '../../constants/colors';
import { addMonthsToDay } from '../../domain/days';
import type { GoalFormValues } from '../../domain/goals/goalForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { useActiveScheme } from '../../hooks/useThemeColor';
import { selectToday } from '../../store/selectors/baseSelectors';
import { AppText } from '../common/AppText';
import { EmojiDisc } from '../common/EmojiDisc';
import { Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { RowSurface } from '../common/RowSurface';

interface GoalExamplesProps {
  onSelect: (prefill: Partial<GoalFormValues>) => void;
}

const EXAMPLES = [
  { key: 'emergency', icon: '☂️', colorIndex: 0, monthCount: 12 },
  { key: 'holiday', icon: '🏖️', colorIndex: 7, monthCount: 9 },
  { key: 'laptop', icon: '💻', colorIndex: 3, monthCount: 6 },
] as const;

export function GoalExamples({ onSelect }: GoalExamplesProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useActiveScheme();
  const today = useAppSelector(selectToday);

  return (
    <Column gap="sm">
      <AppText variant="label" tone="muted" align="center">
        {t('goals.examplesTitle')}
      </AppText>
      <View>
        {EXAMPLES.map(({ key, icon, colorIndex, monthCount }) => {
          const name = t(`goals.examples.${key}`);
          return (
            <RowSurface key={key}>
              <ListRow
                title={name}
                leading={<EmojiDisc emoji={icon} color={getThemeColor(colorIndex, scheme)} />}
                onPress={() =>
                  onSelect({ name, icon, colorIndex, goalDate: addMonthsToDay(today, monthCount) })
                }
              />
            </RowSurface>
          );
        })}
      </View>
    </Column>
  );
}
