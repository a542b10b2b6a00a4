import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseImportSource, type ImportSource } from '../../domain/files/import/importSource';
import { suggestDefaultGoalId } from '../../domain/files/import/suggestGoal';
import { scaleProgress, type Task } from '../../domain/task';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { selectData, selectToday } from '../../store/selectors/baseSelectors';
import { FilePickerScreen } from './FilePickerScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';

interface ParsedFile {
  source: ImportSource;
  initialGoalId: string | null;
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const data = useAppSelector(selectData);
  const today = useAppSelector(selectToday);
  const [file, setFile] = useState<ParsedFile>();
  if (file) return <ImportPreviewScreen {...file} onChooseAnother={() => setFile(undefined)} />;

  function* parseFile(text: string): Task<ParsedFile> {
    const source = yield* parseImportSource(text, locale);
    const initialGoalId = yield* scaleProgress(
      suggestDefaultGoalId(source, data, { locale, today }),
      1,
      1,
    );
    return { source, initialGoalId };
  }

  return (
    <FilePickerScreen
      title={t('importing.title')}
      intro={{
        emoji: '📥',
        title: t('importing.introTitle'),
        message: t('importing.introMessage'),
      }}
      parseText={parseFile}
      onParsed={setFile}
    />
  );
}
