import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from './FieldFrame';
import type { FieldBinding } from './FormField';
import { TilePicker } from './TilePicker';

interface EmojiFieldProps extends FieldBinding<string> {
  emojis: readonly string[];
}

export function EmojiField({ emojis, value, onChange }: EmojiFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('common.icon')}>
      <TilePicker
        label={t('common.icon')}
        options={emojis.map((emoji) => ({ value: emoji, label: emoji, emoji }))}
        selectedValues={[value]}
        onPress={onChange}
        columnCount={6}
        isEmojiOnly
      />
    </FieldFrame>
  );
}
