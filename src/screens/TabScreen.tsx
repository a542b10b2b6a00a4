import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import type { TabParamList } from './routes';
import { useSearchAction } from './search/useSearchAction';

interface TabScreenProps {
  name: keyof TabParamList;
  children: ReactNode;
}

export function TabScreen({ name, children }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const searchAction = useSearchAction();
  return (
    <Screen title={t(`tabs.${name}`)} level="tab" actions={[searchAction]}>
      {children}
    </Screen>
  );
}
