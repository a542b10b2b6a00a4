import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getTint } from '../../constants/colors';
import { RADII, SIZES } from '../../constants/tokens';
import { Emoji } from './Emoji';

interface EmojiDiscProps {
  emoji: string;
  /** Defaults to the theme colour. */
  color?: string;
  size?: number;
}

export function EmojiDisc({ emoji, color, size = SIZES.disc }: EmojiDiscProps): ReactElement {
  return (
    <View style={styles.disc(size, color)}>
      <Emoji emoji={emoji} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  disc: (size: number, color: string | undefined) => ({
    width: size,
    height: size,
    borderRadius: RADII.circle,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color ? getTint(color) : theme.tints.accent,
  }),
}));
