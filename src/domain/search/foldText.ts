const NON_ASCII_PATTERN = /[^\t-~]/;

// Accents, Hebrew and Arabic vowel points, and variation selectors. Marks that distinguish
// letters, such as Indic vowel signs and kana voicing, are kept.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;

// Characters that Unicode does not decompose, including the quotes that phone keyboards insert.
const REPLACEMENTS: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case, accents and character width. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}

/** Splits `query` into folded words. */
export function splitTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
