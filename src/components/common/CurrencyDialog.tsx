import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCurrencyName, searchCurrencies } from '../../domain/money/searchCurrencies';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { MenuRow } from './MenuRow';
import { SearchInput } from './SearchInput';
import { VirtualList } from './VirtualList';

interface CurrencyDialogProps {
  title: string;
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencyDialog({
  title,
  value,
  onChange,
  onClose,
}: CurrencyDialogProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function selectCurrency(code: string): void {
    onClose();
    onChange(code);
  }

  return (
    <Dialog title={title} onDismiss={onClose} isFullHeight>
      <SearchInput label={t('common.searchCurrencies')} value={query} onChange={setQuery} />
      <VirtualList
        data={searchCurrencies(query, value)}
        keyExtractor={(code) => code}

        ListEmptyComponent={<AppText tone="muted">{t('common.noCurrencies')}</AppText>}
        renderItem={({ item: code }) => (
          <MenuRow
            label={formatCurrencyName(code)}
            isSelected={code === value}
            onPress={() => selectCurrency(code)}
          />
        )}
      />
      <Button label={t('common.cancel')} variant="tinted" onPress={onClose} />
    </Dialog>
  );
}
