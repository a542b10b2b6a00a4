import type { ReactElement } from 'react';

import { FieldFrame } from './FieldFrame';
import { PillGroup, type PillGroupProps } from './PillGroup';

export function PillField<Value>(props: PillGroupProps<Value>): ReactElement {
  return (
    <FieldFrame label={props.label}>
      <PillGroup {...props} />
    </FieldFrame>
  );
}
