export type ColorScheme = 'light' | 'dark';

export const ROLE_COLORS = {
  light: {
    page: '#FFFFFF',
    surface: '#F8F9FA',
    card: '#FFFFFF',
    divider: '#E9ECEF',
    inputBorder: '#868E96',
    text: '#212529',
    muted: '#5C636A',
    saving: '#1B7332',
    expense: '#C02434',
    warning: '#875F00',
  },
  dark: {
    page: '#121212',
    surface: '#1E1E1E',
    card: '#2D2D2D',
    divider: '#404040',
    inputBorder: '#868E96',
    // Must differ from the light page colour: Unistyles restyles natively, and React later skips a
    // colour that equals the one it rendered under the previous theme.
    text: '#FEFEFE',
    muted: '#B4BAC0',
    saving: '#6FD58A',
    expense: '#FF98A0',
    warning: '#F2C94C',
  },
} as const;

/** The ten themes, which are also the ten goal colours. Stored data holds their indexes. */
export const THEME_COLORS = [
  { name: 'forest', light: '#276B4A', dark: '#6FCF97' },
  { name: 'teal', light: '#0B6B70', dark: '#5ED3CF' },
  { name: 'ocean', light: '#145FA8', dark: '#7DB9F5' },
  { name: 'indigo', light: '#4A4FB8', dark: '#A9AEFA' },
  { name: 'violet', light: '#7440AE', dark: '#CBA6F5' },
  { name: 'berry', light: '#A32A78', dark: '#F29AD0' },
  { name: 'rose', light: '#B42846', dark: '#FA9AAC' },
  { name: 'ember', light: '#A8430F', dark: '#FFA477' },
  { name: 'honey', light: '#7F5C00', dark: '#EBC55A' },
  { name: 'slate', light: '#4A5866', dark: '#B1BFCC' },
] as const;

/** Mid-tones that reach 3:1 against both the light and the dark card. */
export const CATEGORY_COLORS = {
  orange: '#E8642C',
  red: '#E5565C',
  pink: '#DB5C9E',
  purple: '#A56EDB',
  indigo: '#7480EA',
  blue: '#3590DE',
  teal: '#179E9B',
  green: '#35A05E',
  olive: '#85962B',
  gold: '#BD8610',
  brown: '#AD7E5C',
  gray: '#868E96',
} as const;

export function getThemeColor(colorIndex: number, scheme: ColorScheme): `#${string}` {
  return (THEME_COLORS[colorIndex] ?? THEME_COLORS[0])[scheme];
}

/** Returns `colorHex` at 12.5 % opacity. */
export function getTint(colorHex: string): string {
  return `${colorHex}20`;
}
