import { currencies } from 'countries-list/currencies';

export interface Currency {
  code: string;
  name: string;
  symbol: string;
  symbolNative: string;
  decimals: number;
}

export const FALLBACK_CURRENCY_CODE = 'USD';

// ISO 4217 also assigns codes to funds, metals, units of account and tests.
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAD XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

export const CURRENCIES: readonly Currency[] = Object.entries(currencies)
  .filter(([code, currency]) => !currency.withdrawn && !NON_CURRENCY_CODES.has(code))
  .map(([code, currency]) => ({ code, ...currency }));

const CURRENCY_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCY_BY_CODE.get(code);
  if (!currency) throw new RangeError(`Unknown currency code: ${code}`);
  return currency;
}
