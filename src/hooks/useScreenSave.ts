import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';
import { useDialogs } from './useDialogs';

export interface ScreenSave {
  hasSaveFailed: boolean;
  /** Leaves the screen once `thunk` succeeds, by default going back. Repeated calls are ignored. */
  commitAndClose: <Result>(
    thunk: AppThunk<Promise<Result>>,
    closeScreen?: (result: Result) => void,
  ) => Promise<void>;
}

/** Saves a screen's one change, and asks before unsaved changes are discarded. */
export function useScreenSave(hasUnsavedChanges: boolean): ScreenSave {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const statusRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  function confirmDiscard(): Promise<boolean | undefined> {
    return requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    // The screen must stay to report the outcome of a pending save.
    if (statusRef.current === 'saving') return;
    if (statusRef.current === 'saved' || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const commitAndClose: ScreenSave['commitAndClose'] = async (
    thunk,
    closeScreen = () => navigation.goBack(),
  ) => {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'saving';
    setHasSaveFailed(false);
    await dispatch(thunk).then(
      (result) => {
        statusRef.current = 'saved';
        if (navigation.isFocused()) closeScreen(result);
      },
      () => {
        statusRef.current = 'editing';
        setHasSaveFailed(true);
      },
    );
  };

  return { hasSaveFailed, commitAndClose };
}
