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
