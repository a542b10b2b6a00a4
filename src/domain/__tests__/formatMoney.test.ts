import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { t } from '../../../test/translate';
import { MAX_AMOUNT_MINOR } from '../../constants/limits';
import { createI18n } from '../../locales/createI18n';
import { formatCompactAmount } from '../money/formatCompact';
import { formatMoney, getDecimalMark } from '../money/formatMoney';
import { parseAmount } from '../money/parseAmount';

test.each([
  [123_456_700, 'INR', 'en-IN', '₹12,34,567.00'],
  [123_456, 'EUR', 'de-DE', '1.234,56\u00a0€'],
  [1234, 'IQD', 'en-US', 'IQD\u00a01.234'],
  [-0, 'USD', 'en-US', '$0.00'],
  [-5, 'USD', 'en-US', '-$0.05'],
  [9_007_199_254_740_991, 'USD', 'en-US', '$90,071,992,547,409.91'],
])('formats %d %s in %s as %s', (minor, currency, locale, expected) => {
  expect(formatMoney(minor, currency, locale)).toBe(expected);
});

test('formats a total beyond 2^53 exactly', () => {
  expect(formatMoney(-123_456_789_012_345_678_901n, 'USD', 'en-US')).toBe(
    '-$1,234,567,890,123,456,789.01',
  );
});

test('a formatted amount parses back to itself', () => {
  const localeArbitrary = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'ja-JP',
    'ar-EG',
    'sv-SE',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
      localeArbitrary,
      (minor, currency, locale) => {
        const text = formatMoney(minor, currency, locale);
        expect(parseAmount(text, { currency, decimalMark: getDecimalMark(locale) })).toEqual({
          minor,
        });
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test.each([
  [850, 'USD', '8.5'],
  [16_240, 'USD', '162'],
  [-123_456, 'USD', '\u22121.2K'],
  [99_995_000, 'USD', '1M'],
  [2_500_000_000, 'JPY', '2.5B'],
])('abbreviates %d %s as %s', (minor, currency, expected) => {
  expect(formatCompactAmount(minor, currency, t, 'en-US')).toBe(expected);
});

test('text keeps English plurals while its numbers follow the locale', () => {
  expect(createI18n('ja-JP').t('records.count', { count: 1 })).toBe('1 record');
  expect(createI18n('de-DE').t('records.count', { count: 1200 })).toBe('1.200 records');
});
