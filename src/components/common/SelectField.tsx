import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs, type Option } from '../../hooks/useDialogs';
import type { FieldBinding } from './FormField';
import { SelectBox } from './SelectBox';

interface SelectFieldProps<Value> extends FieldBinding<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option<Value>[];
}

export function SelectField<Value>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  errorCode,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { showOptions } = useDialogs();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <SelectBox
      label={label}
      isLabelHidden={isLabelHidden}
      valueText={selectedOption?.label ?? t('common.choose')}
      emoji={selectedOption?.emoji}
      errorCode={errorCode}
      onPress={() => showOptions({ title: label, options, value, onChange })}
    />
  );
}
