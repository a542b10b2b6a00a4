// Leading apostrophes are included so that guarding is reversible for text such as '=1+1.
const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function addFormulaGuard(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
