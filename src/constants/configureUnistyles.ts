import { StyleSheet } from 'react-native-unistyles';

import { THEMES, type AppTheme, type ThemeName } from './themes';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    [themeName: ThemeName]: AppTheme;
  }
}

// Must run before any module calls StyleSheet.create.
StyleSheet.configure({ themes: THEMES, settings: { initialTheme: 'light0' } });
