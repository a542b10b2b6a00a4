import { CURRENCIES, getCurrency } from '../../constants/currencies';
import { foldText, splitTerms } from '../search/foldText';

export function formatCurrencyName(code: string): string {
  return `${code} · ${getCurrency(code).name}`;
}

/** Returns the matching codes. The code typed as `query`, or else `selectedCode`, is first. */
export function searchCurrencies(query: string, selectedCode: string): string[] {
  const terms = splitTerms(query);
  const codes = CURRENCIES.filter(({ code, name, symbolNative }) => {
    const text = foldText(`${code} ${name} ${symbolNative}`);
    return terms.every((term) => text.includes(term));
  }).map(({ code }) => code);

  const firstCode = [query.trim().toUpperCase(), selectedCode].find((code) => codes.includes(code));
  return firstCode ? [firstCode, ...codes.filter((code) => code !== firstCode)] : codes;
}
