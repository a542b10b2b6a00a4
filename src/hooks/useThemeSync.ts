import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { ROLE_COLORS, type ColorScheme } from '../constants/colors';
import { selectSettings } from '../store/selectors/baseSelectors';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Applies the theme settings to Unistyles and to native UI. Returns the scheme in use. */
export function useThemeSync(): ColorScheme {
  const { applyAppearance } = useServices();
  const { appearance, themeIndex } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(`${scheme}${themeIndex}`);
    applyAppearance(appearance, ROLE_COLORS[scheme].page);
  }, [appearance, applyAppearance, scheme, themeIndex]);

  return scheme;
}
