import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';

import type { Services } from '../src/services/types';

/** The real services that also run in a browser, so the dev entry uses them too. */
export const portableServices = {
  storage: AsyncStorage,
  createId: randomUUID,
  readClipboardText: () => getStringAsync(),
  openUrl: async (url) => {
    // Android matches URL schemes case-sensitively.
    await openBrowserAsync(url.replace(/^https?/i, (scheme) => scheme.toLowerCase()));
  },
} satisfies Partial<Services>;
