import { getThemeColor, getTint, ROLE_COLORS, THEME_COLORS, type ColorScheme } from './colors';

export type Tone = 'text' | 'muted' | 'accent' | 'saving' | 'expense' | 'warning';

export interface AppTheme {
  colors: Record<keyof typeof ROLE_COLORS.light | 'accent', string>;
  tints: Record<Exclude<Tone, 'text'>, string>;
  isDark: boolean;
}

export type ThemeName = `${ColorScheme}${number}`;

function createTheme(scheme: ColorScheme, themeIndex: number): AppTheme {
  const colors = { ...ROLE_COLORS[scheme], accent: getThemeColor(themeIndex, scheme) };
  return {
    colors,
    tints: {
      accent: getTint(colors.accent),
      saving: getTint(colors.saving),
      expense: getTint(colors.expense),
      warning: getTint(colors.warning),
      muted: colors.surface,
    },
    isDark: scheme === 'dark',
  };
}

export const THEMES: Record<ThemeName, AppTheme> = Object.fromEntries(
  (['light', 'dark'] as const).flatMap((scheme) =>
    THEME_COLORS.map((_, themeIndex) => [
      `${scheme}${themeIndex}`,
      createTheme(scheme, themeIndex),
    ]),
  ),
);

export const APPEARANCES = ['system', 'light', 'dark'] as const;
