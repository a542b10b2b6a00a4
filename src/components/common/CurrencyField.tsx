import { useState, type ReactElement } from 'react';

import { formatCurrencyName } from '../../domain/money/searchCurrencies';
import { CurrencyDialog } from './CurrencyDialog';
import type { FieldBinding } from './FormField';
import { SelectBox } from './SelectBox';

interface CurrencyFieldProps extends FieldBinding<string> {
  label: string;
}

export function CurrencyField({
  label,
  value,
  onChange,
  errorCode,
}: CurrencyFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        label={label}
        valueText={formatCurrencyName(value)}
        errorCode={errorCode}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencyDialog
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
