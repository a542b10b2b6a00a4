import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { CurrencyDialog } from '../../components/common/CurrencyDialog';
import { ListRow, SwitchRow } from '../../components/common/ListRow';
import { useDialogs } from '../../hooks/useDialogs';
import { useSetting } from '../../hooks/useSetting';
import type { AppNavigation } from '../routes';

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { showOptions } = useDialogs();
  const defaultCurrency = useSetting('defaultCurrency');
  const weekStart = useSetting('weekStart');
  const showFutureRecurring = useSetting('showFutureRecurring');
  const [isCurrencyDialogOpen, setIsCurrencyDialogOpen] = useState(false);
  const weekStartOptions = [
    { value: 1, label: t('settings.weekStarts.monday') },
    { value: 0, label: t('settings.weekStarts.sunday') },
  ] as const;

  return (
    <Card title={t('settings.general')}>
      <View>
        <ListRow
          icon="cash-outline"
          title={t('settings.defaultCurrency')}
          description={t('settings.defaultCurrencyHint')}
          value={defaultCurrency.value}
          onPress={() => setIsCurrencyDialogOpen(true)}
        />
        <ListRow
          icon="calendar-outline"
          title={t('settings.weekStart')}
          value={weekStartOptions.find(({ value }) => value === weekStart.value)?.label}
          onPress={() =>
            showOptions({ ...weekStart, title: t('settings.weekStart'), options: weekStartOptions })
          }
        />
        <SwitchRow
          {...showFutureRecurring}
          icon="repeat"
          title={t('settings.showFutureRecurring')}
          description={t('settings.showFutureRecurringHint')}
        />
        <ListRow
          icon="pricetags-outline"
          title={t('categories.title')}
          description={t('categories.settingsHint')}
          onPress={() => navigation.navigate('Categories')}
        />
      </View>
      {isCurrencyDialogOpen && (
        <CurrencyDialog
          {...defaultCurrency}
          title={t('settings.defaultCurrency')}
          onClose={() => setIsCurrencyDialogOpen(false)}
        />
      )}
    </Card>
  );
}
