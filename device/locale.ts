import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../src/services/types';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode }] = getLocales();
  return { languageTag, currencyCode };
}
