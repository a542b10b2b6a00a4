// Arabic, Persian, Devanagari, Bengali, Thai, Tibetan and Myanmar.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040];

const ASCII_REPLACEMENTS = new Map<string, string>([
  ['\u066b', '.'], // Arabic decimal separator
  ['\u066c', "'"], // Arabic thousands separator
  ['\u2019', "'"], // Swiss group separator
  ['\u2212', '-'], // Minus sign
  ['\u2013', '-'], // En dash
  ['\u200e', ''], // Left-to-right mark
  ['\u200f', ''], // Right-to-left mark
  ['\u061c', ''], // Arabic letter mark
  ...ZERO_CODE_POINTS.flatMap((zero) =>
    Array.from(
      { length: 10 },
      (_, digit) => [String.fromCharCode(zero + digit), String(digit)] as const,
    ),
  ),
]);

/** Converts the digits, signs, separators and spaces in `text` to ASCII. */
export function normalizeNumerals(text: string): string {
  return text.replace(
    /[^ -~]/g,
    (character) => ASCII_REPLACEMENTS.get(character) ?? character.normalize('NFKC'),
  );
}

// More than any currency has, and fewer than floating-point noise reaches.
const FLOAT_DECIMALS = 4;

/** Returns decimal text for an amount that another app stored as a float. */
export function removeFloatNoise(amount: number): string {
  return amount.toFixed(FLOAT_DECIMALS);
}
