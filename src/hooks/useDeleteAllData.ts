import { useTranslation } from 'react-i18next';

import { deleteAllData } from '../store/thunks/storageThunks';
import { useCommit } from './useCommit';
import { useDialogs } from './useDialogs';
import { useToast } from './useToast';

/** Returns a handler that deletes all data after two confirmations. */
export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const commit = useCommit();
  const showToast = useToast();

  return async () => {
    const isConfirmed =
      (await requestConfirmation({
        title: t('settings.deleteAllTitle'),
        message: t('settings.deleteAllMessage'),
        confirmLabel: t('settings.deleteAll'),
        isDestructive: true,
      })) &&
      (await requestConfirmation({
        title: t('settings.deleteAllAgainTitle'),
        message: t('settings.deleteAllAgainMessage'),
        confirmLabel: t('settings.deleteAllConfirm'),
        isDestructive: true,
        isCancelFirst: true,
      }));
    if (isConfirmed)
      await commit(deleteAllData(), () => showToast({ message: t('settings.deleteAllDone') }));
  };
}
