import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_FONT_SIZES, RADII, SIZES, SPACING } from '../../constants/tokens';
import type { MenuItem } from '../../hooks/useDialogs';
import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function MenuRow({
  label,
  icon,
  emoji,
  isSelected = false,
  onPress,
}: MenuItem): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      label={isSelected ? t('common.selected', { label }) : label}
      onPress={onPress}
      style={styles.row(isSelected)}
    >
      {icon && <Icon name={icon} tone="accent" />}
      {emoji !== undefined && <Emoji emoji={emoji} />}
      <AppText maxFontSize={MAX_FONT_SIZES.paragraph} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isSelected: boolean) => ({
    minHeight: SIZES.input,
    padding: SPACING.sm,
    gap: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: isSelected ? theme.tints.accent : 'transparent',
  }),
  label: { flex: 1 },
}));
