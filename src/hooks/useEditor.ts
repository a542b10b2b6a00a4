import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { useScreenSave, type ScreenSave } from './useScreenSave';

export interface Editor<Values extends FieldValues> extends ScreenSave {
  form: UseFormReturn<Values>;
}

export function useEditor<Values extends FieldValues>(
  schema: AnyObjectSchema,
  defaultValues: Values,
): Editor<Values> {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values>,
  });
  return { form, ...useScreenSave(form.formState.isDirty) };
}
