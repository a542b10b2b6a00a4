import { useUnistyles } from 'react-native-unistyles';

import { getThemeColor, type ColorScheme } from '../constants/colors';

export function useActiveScheme(): ColorScheme {
  return useUnistyles().theme.isDark ? 'dark' : 'light';
}

export function useThemeColor(colorIndex: number): string {
  return getThemeColor(colorIndex, useActiveScheme());
}
