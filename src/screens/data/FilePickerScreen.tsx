import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorNotice } from '../../components/common/Notice';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { formatFileError } from '../../domain/files/FileError';
import { readFileText } from '../../domain/files/fileText';
import type { Task } from '../../domain/task';
import { useProgress } from '../../hooks/useProgress';
import { useServices } from '../../hooks/useServices';
import { runTask, type ProgressListener } from '../../store/runTask';

interface FilePickerScreenProps<Content> {
  title: string;
  intro: { emoji: string; title: string; message: string };
  parseText: (text: string) => Task<Content>;
  onParsed: (content: Content) => void;
}

export function FilePickerScreen<Content>({
  title,
  intro,
  parseText,
  onParsed,
}: FilePickerScreenProps<Content>): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { progress, runWithProgress } = useProgress();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickAndParse(onProgress: ProgressListener): Promise<void> {
    setErrorMessage(undefined);
    try {
      const file = await files.pickFile();
      if (file) onParsed(await runTask(parseText(await readFileText(file)), onProgress));
    } catch (error) {
      setErrorMessage(formatFileError(error, t));
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <ProgressBar progress={progress} />
          <Button label={t('data.chooseFile')} onPress={() => runWithProgress(pickAndParse)} />
        </>
      }
    >
      {/* The key returns the content to its top, where the error is. */}
      <ScrollContent key={errorMessage}>
        {errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
        <EmptyState {...intro} />
      </ScrollContent>
    </Screen>
  );
}
