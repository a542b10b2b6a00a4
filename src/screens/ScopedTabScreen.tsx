import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/common/EmptyState';
import { ScrollContent } from '../components/common/ScrollContent';
import type { GoalScope } from '../domain/reports/goalScope';
import { useAppSelector } from '../hooks/useAppStore';
import { selectGoalScope } from '../store/selectors/reportSelectors';
import type { AppNavigation, TabParamList } from './routes';
import { TabScreen } from './TabScreen';

export interface ScopedContentProps {
  scope: GoalScope;
}

interface ScopedTabScreenProps {
  name: keyof TabParamList;
  emptyEmoji: string;
  Content: ComponentType<ScopedContentProps>;
}

/** A tab that shows the selected goal scope, or a prompt to create a goal when there is none. */
export function ScopedTabScreen({ name, emptyEmoji, Content }: ScopedTabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const scope = useAppSelector(selectGoalScope);
  return (
    <TabScreen name={name}>
      {scope ? (
        <Content scope={scope} />
      ) : (
        <ScrollContent>
          <EmptyState
            emoji={emptyEmoji}
            title={t('goals.emptyTitle')}
            message={t('periods.noGoalsMessage')}
            action={{
              label: t('goals.emptyAction'),
              onPress: () => navigation.navigate('GoalEditor', {}),
            }}
          />
        </ScrollContent>
      )}
    </TabScreen>
  );
}
