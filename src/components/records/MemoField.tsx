import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../constants/tokens';
import { parseMemo } from '../../domain/records/memoLinks';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { useFieldBinding } from '../common/FormField';
import { TextField } from '../common/TextField';
import { MemoLink } from './MemoLink';

/** Edits `memo` in the enclosing form. */
export function MemoField(): ReactElement {
  const binding = useFieldBinding<{ memo: string }, 'memo'>('memo');
  const { t } = useTranslation();
  const { readClipboardText } = useServices();
  const showToast = useToast();

  async function pasteText(): Promise<void> {
    const text = await readClipboardText().catch(() => '');
    if (text === '') showToast({ message: t('records.nothingToPaste') });
    else
      binding.onChange(
        /\S$/.test(binding.value) ? `${binding.value} ${text}` : binding.value + text,
      );
  }

  return (
    <View>
      <TextField
        {...binding}
        label={t('records.memo')}
        placeholder={t('records.memoPlaceholder')}
        multiline
        labelAction={
          <View style={styles.paste}>
            <Button
              label={t('records.paste')}
              icon="clipboard-outline"
              variant="plain"
              onPress={pasteText}
            />
          </View>
        }
      />
      {parseMemo(binding.value).urls.map((url) => (
        <MemoLink key={url} url={url} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paste: { marginVertical: -SPACING.sm },
});
