import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_FONT_SIZES, SPACING } from '../../constants/tokens';
import type { ValidationCode } from '../../domain/validation/checks';
import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { Touchable } from './Touchable';

interface SelectBoxProps {
  label: string;
  isLabelHidden?: boolean;
  valueText: string;
  emoji?: string;
  icon?: IconName;
  errorCode?: ValidationCode;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows its value and opens a picker when pressed. */
export function SelectBox({
  label,
  isLabelHidden,
  valueText,
  emoji,
  icon = 'chevron-down',
  errorCode,
  onPress,
  onClear,
}: SelectBoxProps): ReactElement {
  const { t } = useTranslation();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  const box = (
    <InputBox hasError={errorCode !== undefined}>
      <Touchable
        label={t('common.labelledValue', { label, value: valueText })}
        onPress={handlePress}
        style={styles.button}
      >
        {emoji !== undefined && <Emoji emoji={emoji} />}
        <AppText maxFontSize={MAX_FONT_SIZES.paragraph} style={styles.value}>
          {valueText}
        </AppText>
        {!onClear && <Icon name={icon} tone="muted" isSmall />}
      </Touchable>
      {onClear && (
        <IconButton
          label={t('common.clearField', { label })}
          icon="close-circle"
          tone="muted"
          onPress={onClear}
        />
      )}
    </InputBox>
  );
  if (isLabelHidden) return box;
  return (
    <FieldFrame label={label} errorCode={errorCode}>
      {box}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { flex: 1 },
});
