import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import type { AppData } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCommit } from '../../hooks/useCommit';
import { useProgress } from '../../hooks/useProgress';
import { useToast } from '../../hooks/useToast';
import { replaceAllData } from '../../store/thunks/storageThunks';
import type { AppNavigation } from '../routes';

interface RestoreDoneScreenProps {
  replacedData: AppData;
}

export function RestoreDoneScreen({ replacedData }: RestoreDoneScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const commit = useCommit();
  const showToast = useToast();
  const { progress, runWithProgress } = useProgress();
  useAnnouncement(t('restore.doneTitle'));

  function showGoals(): void {
    navigation.popTo('Tabs', { screen: 'Goals' });
  }

  function undoRestore(): Promise<void> {
    return commit(replaceAllData(replacedData), () => {
      showToast({ message: t('restore.undone') });
      showGoals();
    });
  }

  return (
    <Screen title={t('restore.title')}>
      <ScrollContent>
        <EmptyState emoji="✅" title={t('restore.doneTitle')} message={t('restore.doneMessage')} />
        {/* Not in the footer, where a second tap on Restore would dismiss the chance to undo. */}
        <Button label={t('common.done')} onPress={showGoals} />
        <Button
          label={t('restore.undo')}
          variant="tinted"
          onPress={() => runWithProgress(undoRestore)}
        />
        <ProgressBar progress={progress} />
      </ScrollContent>
    </Screen>
  );
}
