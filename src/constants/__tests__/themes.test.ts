import { CATEGORY_COLORS, ROLE_COLORS } from '../colors';
import { THEMES } from '../themes';

const AA_TEXT_CONTRAST = 4.5;
const AA_GRAPHIC_CONTRAST = 3;

function parseChannels(hex) {
  return hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
}

/** Returns the WCAG relative luminance of `hex` drawn over the opaque `backdropHex`. */
function getLuminance(hex, backdropHex = hex) {
  const [red, green, blue, alpha = 1] = parseChannels(hex);
  const backdrop = parseChannels(backdropHex);
  return [red, green, blue]
    .map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + channel * [0.2126, 0.7152, 0.0722][index], 0);
}

function getContrast(foreground, background, backdrop) {
  const luminances = [getLuminance(foreground), getLuminance(background, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))('theme %s', (_name, { colors, tints }) => {
  const backgrounds = [colors.page, colors.surface, colors.card];
  const textColors = [
    colors.text,
    colors.muted,
    colors.accent,
    colors.saving,
    colors.expense,
    colors.warning,
  ];

  test('text meets AA on every background', () => {
    const contrasts = backgrounds.flatMap((background) =>
      textColors.map((color) => getContrast(color, background)),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
  });

  test('text meets AA on its own tint', () => {
    const contrasts = backgrounds.flatMap((background) =>
      Object.entries(tints).map(([tone, tint]) => getContrast(colors[tone], tint, background)),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
  });
});

test.each(Object.entries(CATEGORY_COLORS))(
  'the category colour %s is visible on both cards',
  (_name, color) => {
    expect(getContrast(color, ROLE_COLORS.light.card)).toBeGreaterThanOrEqual(AA_GRAPHIC_CONTRAST);
    expect(getContrast(color, ROLE_COLORS.dark.card)).toBeGreaterThanOrEqual(AA_GRAPHIC_CONTRAST);
  },
);

test('no colour has one role in light and another in dark', () => {
  const collisions = Object.entries(ROLE_COLORS.light).filter(([lightRole, color]) =>
    Object.entries(ROLE_COLORS.dark).some(
      ([darkRole, darkColor]) => darkRole !== lightRole && darkColor === color,
    ),
  );
  expect(collisions).toEqual([]);
});
