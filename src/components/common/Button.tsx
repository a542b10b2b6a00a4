import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringTouchable } from './SpringTouchable';

type ButtonTone = 'accent' | 'expense';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: ButtonTone;
  icon?: IconName;
  disabled?: boolean;
  maxFontSize?: number;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  disabled,
  maxFontSize,
}: ButtonProps): ReactElement {
  const contentTone = variant === 'filled' ? 'page' : tone;
  return (
    <SpringTouchable
      label={label}
      onPress={() => void onPress()}
      disabled={disabled}
      style={styles.button(variant, tone)}
    >
      {icon && <Icon name={icon} tone={contentTone} isSmall />}
      <AppText
        variant={variant === 'plain' ? 'label' : 'bodyStrong'}
        tone={contentTone}
        align="center"
        maxFontSize={maxFontSize}
      >
        {label}
      </AppText>
    </SpringTouchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (variant: NonNullable<ButtonProps['variant']>, tone: ButtonTone) => ({
    minHeight: variant === 'plain' ? SIZES.touchTarget : SIZES.input,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: variant === 'plain' ? SPACING.sm : SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: {
      filled: theme.colors[tone],
      tinted: theme.tints[tone],
      plain: 'transparent',
    }[variant],
  }),
}));
