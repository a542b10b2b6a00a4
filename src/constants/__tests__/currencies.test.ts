import { searchCurrencies } from '../../domain/money/searchCurrencies';
import { CURRENCIES } from '../currencies';

// Stored amounts depend on these. A change needs a migration, and no code may be removed.
const CODES_BY_DECIMALS = {
  0: `BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF`,
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
    CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD
    GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL
    MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN
    PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP
    SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: `BHD IQD JOD KWD LYD OMR TND`,
};

test('every shipped currency keeps its decimals', () => {
  const expected = Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimals)]),
  );
  expect(Object.fromEntries(CURRENCIES.map(({ code, decimals }) => [code, decimals]))).toEqual(
    Object.fromEntries(expected),
  );
});

test.each([
  ['yen', 'JPY'],
  ['eur', 'EUR'],
  ['€', 'EUR'],
  ['', 'USD'],
])('searching for "%s" lists %s first', (query, expected) => {
  expect(searchCurrencies(query, 'USD')[0]).toBe(expected);
});
