import amountCases from '../../../test/cases/amounts.json';
import { getDecimalMark } from '../money/formatMoney';
import { parseAmount, parseSignedAmount } from '../money/parseAmount';

const ERROR_CODES = {
  'over the limit': 'amountOverLimit',
  'too many decimals': 'amountTooManyDecimals',
  'not above zero': 'amountNotAboveZero',
  missing: 'amountMissing',
  'not a number': 'amountNotANumber',
};

test.each(amountCases)(
  'reads $text as $currency in $locale',
  ({ locale, currency, text, minor, error }) => {
    const result = parseAmount(text, { currency, decimalMark: getDecimalMark(locale) });
    expect(result).toEqual(error ? { error: ERROR_CODES[error] } : { minor });
  },
);

test.each([
  ['(1,234.50)', 'USD', -123_450],
  ['-$5', 'USD', -500],
  ['5.00-', 'USD', -500],
  ['\u22125', 'USD', -500],
  ['US$ 5', 'USD', 500],
  ['5 usd', 'USD', 500],
  ['CHF 1’234.50', 'CHF', 123_450],
  ['Fr. 50.-', 'CHF', 5000],
  ['Rs.50', 'INR', 5000],
  ['50 kr.', 'DKK', 5000],
  ['1200円', 'JPY', 1200],
  ['-0.00', 'USD', 0],
])('reads the signed amount %s in %s', (text, currency, minor) => {
  expect(parseSignedAmount(text, { currency, decimalMark: '.' })).toEqual({ minor });
});

test.each(['5k', '1 2', '--5', '(5', '1,23,4', '5%', '1.234.5'])(
  'rejects %s as not a number',
  (text) => {
    expect(parseAmount(text, { currency: 'USD', decimalMark: '.' })).toEqual({
      error: 'amountNotANumber',
    });
  },
);

test('rejects the symbol of another currency', () => {
  expect(parseAmount('€5', { currency: 'USD', decimalMark: '.' })).toEqual({
    error: 'amountOtherCurrency',
  });
});
