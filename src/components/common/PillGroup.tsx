import type { ReactElement } from 'react';

import type { Option } from '../../hooks/useDialogs';
import type { FieldBinding } from './FormField';
import { Row } from './Layout';
import { Pill } from './Pill';

export interface PillGroupProps<Value> extends FieldBinding<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
}

export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
}: PillGroupProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} canWrap>
      {options.map((option) => (
        <Pill
          key={option.label}
          label={option.label}
          role="radio"
          aria-checked={option.value === value}
          isFilled={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
