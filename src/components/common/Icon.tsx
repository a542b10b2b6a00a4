import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { Tone } from '../../constants/themes';
import { SIZES } from '../../constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone | 'page';
  isSmall?: boolean;
}

export function Icon({ name, tone = 'text', isSmall = false }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={isSmall ? SIZES.smallIcon : SIZES.icon}
      color={theme.colors[tone]}
    />
  );
}
