import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';

const BUNDLE_ID = 'app.tuckaway';
const BRAND_COLOR = '#276B4A';
const WIDGET_DESCRIPTION = 'See how close you are to a goal.';

// A development build loads its JavaScript from Metro, so it keeps the network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'CHANGE_WIFI_MULTICAST_STATE'];
// The last three come from WorkManager, which the Android widget library depends on.
const OTHER_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'RECEIVE_BOOT_COMPLETED',
  'FOREGROUND_SERVICE',
];

const androidWidgetDefaults = {
  description: WIDGET_DESCRIPTION,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: ['400Regular', '600SemiBold', '700Bold'].map(
    (weight) => `./node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf` as const,
  ),
  widgets: [
    {
      ...androidWidgetDefaults,
      name: 'SmallGoalWidget',
      label: 'Goal (small)',
      minWidth: '110dp',
      minHeight: '140dp',
      targetCellWidth: 2,
    },
    {
      ...androidWidgetDefaults,
      name: 'MediumGoalWidget',
      label: 'Goal (medium)',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Tuckaway',
  slug: 'tuckaway',
  scheme: 'tuckaway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage excludes its data from the phone's backup by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      ...(isDevelopmentBuild ? [] : NETWORK_PERMISSIONS),
      ...OTHER_PERMISSIONS,
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    './plugins/withAsyncStorageSize',
    // Mods run in reverse order, so this must be listed before expo-widgets.
    './plugins/withoutPushEntitlement',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_ID}.widgets`,
        groupIdentifier: `group.${BUNDLE_ID}`,
        widgets: [
          {
            name: 'GoalWidget',
            displayName: 'Goal',
            description: WIDGET_DESCRIPTION,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    ['react-native-android-widget', androidWidgets],
    // The text is English, so the layout is not mirrored.
    ['expo-localization', { supportsRTL: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#121212' },
      },
    ],
  ],
};

export default config;
