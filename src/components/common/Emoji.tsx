import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { SIZES } from '../../constants/tokens';

interface EmojiProps {
  emoji: string;
  size?: number;
}

/** A decorative emoji that keeps its size under large text. */
export function Emoji({ emoji, size = SIZES.smallIcon }: EmojiProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size }}>
      {emoji}
    </Text>
  );
}
