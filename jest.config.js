const TIME_ZONES = ['America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'];

// Packages that ship ES modules or uncompiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-',
  'internmap',
  '@exodus/bytes',
];

const common = {
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-[a-z]+/plugin/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
};

function createLogicProject(displayName, testMatch, timeZone) {
  return {
    ...common,
    displayName,
    testMatch,
    transform: { '\\.m?[jt]s$': 'babel-jest' },
    testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    setupFiles: ['<rootDir>/test/setup/hermesIntl.js'],
  };
}

function createPlatformProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: ['**/__tests__/*.test.tsx', `**/__tests__/${platform}/*.test.tsx`],
    setupFiles: ['<rootDir>/test/setup/hermesIntl.js', '<rootDir>/test/setup/nativeModules.js'],
  };
}

module.exports = {
  // The default would leave a two-core machine with one worker.
  maxWorkers: '100%',
  testTimeout: 180_000,
  projects: [
    createLogicProject('logic', ['**/__tests__/*.test.ts'], 'UTC'),
    ...TIME_ZONES.map((timeZone) =>
      createLogicProject(timeZone, ['**/__tests__/*.dates.test.ts'], timeZone),
    ),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
