import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { SaveFooter } from '../../components/common/SaveFooter';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { DataCounts } from '../../components/data/DataCounts';
import { toLocalDay } from '../../domain/days';
import { parseBackup, type Backup } from '../../domain/files/backup/backupFile';
import type { AppData } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { useScreenSave } from '../../hooks/useScreenSave';
import { selectData, selectLoadStatus } from '../../store/selectors/baseSelectors';
import { replaceAllData } from '../../store/thunks/storageThunks';
import { FilePickerScreen } from './FilePickerScreen';
import { RestoreDoneScreen } from './RestoreDoneScreen';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const currentData = useAppSelector(selectData);
  const isReadable = useAppSelector(selectLoadStatus) === 'ready';
  const { progress, runWithProgress } = useProgress();
  const { hasSaveFailed, commitAndClose } = useScreenSave(progress !== null);
  const [backup, setBackup] = useState<Backup>();
  const [replacedData, setReplacedData] = useState<AppData>();

  if (replacedData) return <RestoreDoneScreen replacedData={replacedData} />;
  if (!backup) {
    const intro = {
      emoji: '🗄️',
      title: t('restore.introTitle'),
      message: t('restore.introMessage'),
    };
    return (
      <FilePickerScreen
        title={t('restore.title')}
        intro={intro}
        parseText={parseBackup}
        onParsed={setBackup}
      />
    );
  }

  return (
    <Screen
      title={t('restore.title')}
      footer={
        <SaveFooter
          label={t('restore.confirm')}
          progress={progress}
          hasSaveFailed={hasSaveFailed}
          onSave={() =>
            runWithProgress(() =>
              commitAndClose(replaceAllData(backup.data), () => setReplacedData(currentData)),
            )
          }
        />
      }
    >
      <ScrollContent>
        <DataCounts
          title={t('restore.inBackup', { date: formatDay(toLocalDay(backup.createdAt)) })}
          data={backup.data}
        />
        {isReadable ? (
          <DataCounts title={t('restore.replaced')} data={currentData} />
        ) : (
          <Notice message={t('restore.replacesUnreadable')} tone="warning" icon="warning-outline" />
        )}
        <Button
          label={t('data.chooseAnotherFile')}
          variant="plain"
          onPress={() => setBackup(undefined)}
        />
      </ScrollContent>
    </Screen>
  );
}
