import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

import type { ValidationCode } from '../../domain/validation/checks';

/** The props that connect an input to its value. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  errorCode?: ValidationCode;
  /** Lets the form focus the first invalid input. */
  inputRef?: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  children: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactElement;
}

/** Without `control`, it binds to the enclosing form. */
export function useFieldBinding<Values extends FieldValues, Name extends FieldPath<Values>>(
  name: Name,
  control?: Control<Values>,
): FieldBinding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    errorCode: fieldState.error?.message as ValidationCode | undefined,
    inputRef: field.ref,
  };
}

export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name>): ReactElement {
  return children(useFieldBinding(name, control));
}
