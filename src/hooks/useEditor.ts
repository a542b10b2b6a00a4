import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';

import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';
import { useDialogs } from './useDialogs';

export interface Editor<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  hasSaveFailed: boolean;
  /** Leaves the screen once `thunk` succeeds, by default going back. Repeated calls are ignored. */
  commitAndClose: <Result>(
    thunk: AppThunk<Promise<Result>>,
    closeScreen?: (result: Result) => void,
  ) => Promise<void>;
}

/** Form state, validation, saving and the discard prompt for an editor screen. */
export function useEditor<Values extends FieldValues>(
  schema: AnyObjectSchema,
  defaultValues: Values,
): Editor<Values> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const statusRef = useRef<'editing' | 'saving' | 'saved'>('editing');
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values>,
  });

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    // The pending save closes the screen when it succeeds.
    if (statusRef.current === 'saving') return;
    const canLeave =
      statusRef.current === 'saved' ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  const commitAndClose: Editor<Values>['commitAndClose'] = async (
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

  return { form, hasSaveFailed, commitAndClose };
}
