import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { ROLE_COLORS } from '../constants/colors';
import { useAppStore } from '../hooks/useAppStore';
import { useThemeSync } from '../hooks/useThemeSync';
import { createLinking } from './linking';

export function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const scheme = useThemeSync();
  const linking = useMemo(() => createLinking(store), [store]);
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: ROLE_COLORS[scheme].page },
    }),
    [scheme],
  );

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
