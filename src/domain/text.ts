export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** `maxLength` is in code points. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

/** Two names are the same when their normalized forms are equal. */
export function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}

/** `maxLength` is in code points. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? Array.from(text).slice(0, maxLength).join('').trim() : text;
}

export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function normalizeMemo(memo: string): string {
  return normalizeLineEndings(memo).trim();
}
