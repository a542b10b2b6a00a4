import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDeleteAllData } from '../../hooks/useDeleteAllData';
import { useToast } from '../../hooks/useToast';
import { shareRawData } from '../../store/thunks/storageThunks';

interface UnreadableDataScreenProps {
  reason: 'unreadable' | 'newerFormat';
  onRetry: () => void;
  onRestore: () => void;
}

export function UnreadableDataScreen({
  reason,
  onRetry,
  onRestore,
}: UnreadableDataScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const deleteAllData = useDeleteAllData();

  return (
    <Screen title={t('common.appName')} level="root">
      <ScrollContent>
        <EmptyState
          emoji="🗂️"
          title={t(`recovery.${reason}.title`)}
          message={t(`recovery.${reason}.message`)}
        />
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        <Button
          label={t('recovery.shareRawData')}
          variant="tinted"
          onPress={() =>
            dispatch(shareRawData()).catch(() => showToast({ message: t('recovery.shareFailed') }))
          }
        />
        <Button label={t('restore.title')} variant="tinted" onPress={onRestore} />
        <Button
          label={t('recovery.startAfresh')}
          variant="plain"
          tone="expense"
          onPress={deleteAllData}
        />
      </ScrollContent>
    </Screen>
  );
}
