import { weakMapMemoize } from 'reselect';

import { CURRENCIES, getCurrency } from '../../constants/currencies';

// Common spellings that the ISO 4217 list does not carry.
const EXTRA_LABELS: Record<string, string[]> = {
  CHF: ['Fr', 'SFr'],
  CNY: ['元', 'RMB', '¥'],
  INR: ['Rs', '₹'],
  JPY: ['円'],
  KRW: ['원'],
};

function normalizeLabel(label: string): string {
  return label.normalize('NFKC').replace(/[.\s]/g, '').toUpperCase();
}

const getLabels = weakMapMemoize((code: string): Set<string> => {
  const { symbol, symbolNative } = getCurrency(code);
  const region = code.slice(0, 2);
  // For AUD these are A$, AU$, AUD$, $AU and $AUD.
  const qualifiedSymbols = [
    ...[code.charAt(0), region, code].map((prefix) => prefix + symbolNative),
    ...[region, code].map((suffix) => symbolNative + suffix),
  ];
  const labels = [code, symbol, symbolNative, ...qualifiedSymbols, ...(EXTRA_LABELS[code] ?? [])];
  return new Set(labels.map(normalizeLabel));
});

/** Reports whether `label` is a code or symbol of `currency`. */
export function isLabelOfCurrency(label: string, currency: string): boolean {
  return getLabels(currency).has(normalizeLabel(label));
}

/** A single letter is excluded, because the "k" of "5k" does not mean kyat. */
export function isLabelOfAnyCurrency(label: string): boolean {
  const normalized = normalizeLabel(label);
  return (
    !/^[A-Z]$/.test(normalized) && CURRENCIES.some(({ code }) => getLabels(code).has(normalized))
  );
}
