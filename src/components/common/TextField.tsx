import type { ReactElement } from 'react';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

type TextFieldProps = InputProps & Pick<FieldFrameProps, 'labelAction' | 'currency'>;

export function TextField({ labelAction, currency, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <FieldFrame
      label={inputProps.label}
      labelAction={labelAction}
      errorCode={inputProps.errorCode}
      currency={currency}
    >
      <Input {...inputProps} />
    </FieldFrame>
  );
}
