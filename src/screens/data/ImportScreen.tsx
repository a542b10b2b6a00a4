import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseImportSource, type ImportSource } from '../../domain/files/import/importSource';
import { useFormat } from '../../hooks/useFormat';
import { FilePickerScreen } from './FilePickerScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [source, setSource] = useState<ImportSource>();
  if (source)
    return <ImportPreviewScreen source={source} onChooseAnother={() => setSource(undefined)} />;

  return (
    <FilePickerScreen
      title={t('importing.title')}
      intro={{
        emoji: '📥',
        title: t('importing.introTitle'),
        message: t('importing.introMessage'),
      }}
      parseText={(text) => parseImportSource(text, locale)}
      onParsed={setSource}
    />
  );
}
