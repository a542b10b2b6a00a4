import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RADII, SPACING } from '../../constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'style'> {
  isFilled: boolean;
  icon?: IconName;
}

export function Pill({ isFilled, icon, ...touchableProps }: PillProps): ReactElement {
  const tone = isFilled ? 'page' : 'text';
  return (
    <Touchable {...touchableProps} style={styles.pill(isFilled)}>
      <AppText variant="label" tone={tone} align="center">
        {touchableProps.label}
      </AppText>
      {icon && <Icon name={icon} tone={tone} isSmall />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: (isFilled: boolean) => ({
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: isFilled ? theme.colors.accent : theme.colors.surface,
  }),
}));
