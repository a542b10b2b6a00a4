import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '../../constants/themes';
import { RADII, SIZES } from '../../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  tone?: Tone | 'page';
  isTinted?: boolean;
}

export function IconButton({
  icon,
  tone,
  isTinted = false,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.button(isTinted)}>
      <Icon name={icon} tone={isTinted ? 'accent' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isTinted: boolean) => ({
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.circle,
    backgroundColor: isTinted ? theme.tints.accent : 'transparent',
  }),
}));
