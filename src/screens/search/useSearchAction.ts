import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '../../components/common/Screen';
import type { AppNavigation } from '../routes';

/** The header's search button. `goalId` presets the goal filter. */
export function useSearchAction(goalId?: string): HeaderAction {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return {
    label: t('search.title'),
    icon: 'search',
    onPress: () => navigation.navigate('Search', { goalId }),
  };
}
