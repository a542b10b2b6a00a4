import { addDays } from 'date-fns/addDays';

import { portableServices } from '../device/portableServices';
import type { Services } from '../src/services/types';
import { devStore, updateDevState } from './devState';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFiles } from './standIns/browserFiles';
import { getBrowserLocale } from './standIns/browserLocale';

const { storage } = portableServices;

export const devServices: Omit<Services, 'textScale'> = {
  ...portableServices,
  storage: {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem: (key, value) =>
      devStore.getState().shouldFailWrites
        ? Promise.reject(new Error(`Write of ${key} rejected: shouldFailWrites is set`))
        : storage.setItem(key, value),
  },
  files: browserFiles,
  locale: getBrowserLocale(),
  DatePicker: BrowserDatePicker,
  getCurrentTime: () => addDays(Date.now(), devStore.getState().dayOffset).getTime(),
  writeWidgetSnapshot: async (widgetSnapshot) => updateDevState({ widgetSnapshot }),
  // A browser has no haptics, splash screen or native UI, and cannot detect a screen reader.
  playHaptic: () => undefined,
  applyAppearance: () => undefined,
  hideSplashScreen: () => undefined,
  isScreenReaderEnabled: async () => false,
};
