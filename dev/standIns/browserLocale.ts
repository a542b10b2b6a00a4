import { countries, type TCountryCode } from 'countries-list';

import type { DeviceLocale } from '../../src/services/types';

/** A browser does not report a currency, so it is looked up from the language's region. */
export function getBrowserLocale(): DeviceLocale {
  // Chromium reports a POSIX locale as "en-US@posix", which Intl rejects.
  const languageTag = navigator.language.replace(/@.*/, '');
  const region = new Intl.Locale(languageTag).maximize().region as TCountryCode;
  return { languageTag, currencyCode: countries[region]?.currency[0] ?? null };
}
