import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { toLocalDay } from '../../domain/days';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDeleteAllData } from '../../hooks/useDeleteAllData';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { useSetting } from '../../hooks/useSetting';
import { useToast } from '../../hooks/useToast';
import type { ProgressListener } from '../../store/runTask';
import { exportCsv, shareBackup } from '../../store/thunks/fileThunks';
import type { AppNavigation } from '../routes';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const deleteAllData = useDeleteAllData();
  const lastBackupAt = useSetting('lastBackupAt');
  const { progress, runWithProgress } = useProgress();

  function startSharing(shareFile: (onProgress: ProgressListener) => Promise<void>): void {
    runWithProgress(shareFile).catch(() => showToast({ message: t('recovery.shareFailed') }));
  }

  return (
    <Card title={t('data.title')}>
      <AppText variant="caption" tone="muted">
        {t('data.privacy')}
      </AppText>
      <ProgressBar progress={progress} />
      <View>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('data.backUp')}
          description={
            lastBackupAt.value === null
              ? t('data.noBackup')
              : t('data.lastBackup', { date: formatDay(toLocalDay(lastBackupAt.value)) })
          }
          onPress={() =>
            startSharing((onProgress) =>
              dispatch(shareBackup(onProgress)).then(lastBackupAt.onChange),
            )
          }
        />
        <ListRow
          icon="refresh-outline"
          title={t('restore.title')}
          description={t('restore.hint')}
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="share-outline"
          title={t('data.exportCsv')}
          description={t('data.exportHint')}
          onPress={() => startSharing((onProgress) => dispatch(exportCsv(onProgress)))}
        />
        <ListRow
          icon="download-outline"
          title={t('importing.title')}
          description={t('importing.hint')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="trash-outline"
          title={t('settings.deleteAll')}
          description={t('settings.deleteAllHint')}
          isDestructive
          onPress={deleteAllData}
        />
      </View>
    </Card>
  );
}
