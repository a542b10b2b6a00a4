import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';
import { useToast } from './useToast';

type Commit = <Result>(
  thunk: AppThunk<Promise<Result>>,
  onSuccess?: (result: Result) => void,
) => Promise<void>;

/** Dispatches a data change made outside a form. A failure shows a toast that offers a retry. */
export function useCommit(): Commit {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback<Commit>(
    (thunk, onSuccess) => {
      function attemptCommit(): Promise<void> {
        return dispatch(thunk).then(onSuccess, () =>
          showToast({
            message: t('common.saveFailed'),
            action: { label: t('common.tryAgain'), onPress: attemptCommit },
          }),
        );
      }
      return attemptCommit();
    },
    [dispatch, showToast, t],
  );
}
