import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type SearchInputProps = Pick<InputProps, 'label' | 'value' | 'onChange' | 'autoFocus'>;

export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      suffix={
        props.value !== '' && (
          <IconButton
            label={t('common.clearText')}
            icon="close-circle"
            tone="muted"
            onPress={() => props.onChange('')}
          />
        )
      }
    />
  );
}
