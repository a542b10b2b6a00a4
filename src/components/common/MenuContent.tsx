import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { MenuItem } from '../../hooks/useDialogs';
import { Button } from './Button';
import { MenuRow } from './MenuRow';

interface MenuContentProps {
  items: MenuItem[];
  /** `item` is undefined when the user cancels. */
  onAnswer: (item?: MenuItem) => void;
}

export function MenuContent({ items, onAnswer }: MenuContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView alwaysBounceVertical={false}>
        {items.map((item, index) => (
          <MenuRow key={index} {...item} onPress={() => onAnswer(item)} />
        ))}
      </ScrollView>
      <Button label={t('common.cancel')} variant="tinted" onPress={() => onAnswer()} />
    </>
  );
}
