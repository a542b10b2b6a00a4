import '../src/constants/configureUnistyles';

import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';

import type { Services } from '../src/services/types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { files } from './files';
import { playHaptic } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { getDeviceLocale } from './locale';
import { portableServices } from './portableServices';
import { writeWidgetSnapshot } from './widgets/writeWidgetSnapshot';

export const phoneServices: Services = {
  ...portableServices,
  files,
  playHaptic,
  writeWidgetSnapshot,
  locale: getDeviceLocale(),
  textScale: 1,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  getCurrentTime: () => Date.now(),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  hideSplashScreen: hide,
  applyAppearance: (appearance, backgroundColor) => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
};
