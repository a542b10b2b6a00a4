import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { CurrencyDialog } from '../../components/common/CurrencyDialog';
import { ListRow } from '../../components/common/ListRow';
import { useSetting } from '../../hooks/useSetting';

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const defaultCurrency = useSetting('defaultCurrency');
  const [isCurrencyDialogOpen, setIsCurrencyDialogOpen] = useState(false);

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
