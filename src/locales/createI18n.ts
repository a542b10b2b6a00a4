// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Text is English. `languageTag` decides how interpolated numbers are formatted. */
export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
