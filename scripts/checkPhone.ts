import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

const CONFIG_PATHS = ['package.json', 'app.config.ts', 'assets', 'plugins'];
// WorkManager is a Maven dependency, so its manifest is not under node_modules.
const WORK_MANAGER_PERMISSIONS = [
  'WAKE_LOCK',
  'ACCESS_NETWORK_STATE',
  'RECEIVE_BOOT_COMPLETED',
  'FOREGROUND_SERVICE',
];

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'tuckaway-'));

function runExpo(parameters: string[], cwd: string): void {
  const env = {
    ...process.env,
    APP_VARIANT: '',
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...parameters], {
    cwd,
    env,
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

function readGenerated(relativePath: string): string {
  return readFileSync(path.join(scratchDirectory, relativePath), 'utf8');
}

function listPermissions(manifest: string, { isRemoved }: { isRemoved: boolean }): string[] {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="[^"]*\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name = '']) => name);
}

function listLibraryPermissions(): string[] {
  const packagePaths = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);
  return packagePaths
    .filter((packagePath) => packagePath !== '')
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) =>
      listPermissions(readFileSync(manifestPath, 'utf8'), { isRemoved: false }),
    );
}

after(() => rmSync(scratchDirectory, { recursive: true }));

describe('exported bundles', () => {
  before(() => {
    // The Hermes compiler has no build for Linux on Arm.
    const outputDirectory = path.join(scratchDirectory, 'dist');
    runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory], '.');
  });

  for (const platform of ['ios', 'android']) {
    test(`${platform} holds the app and its widget, and no development or test code`, () => {
      const directory = `dist/_expo/static/js/${platform}`;
      const mapName = readdirSync(path.join(scratchDirectory, directory)).find((name) =>
        name.endsWith('.map'),
      );
      const sources: string[] = JSON.parse(readGenerated(`${directory}/${mapName}`)).sources;
      const projectSources = sources.filter((source) => !source.includes('node_modules'));

      assert(projectSources.some((source) => source.endsWith('App.tsx')));
      assert(projectSources.some((source) => source.includes(`writeWidgetSnapshot.${platform}`)));
      assert.deepEqual(
        projectSources.filter((source) =>
          /(^|[\\/])(dev|test|e2e|bench|scripts|__tests__)[\\/]/.test(source),
        ),
        [],
      );
    });
  }
});

describe('generated projects', () => {
  const readManifest = (): string => readGenerated('android/app/src/main/AndroidManifest.xml');
  const readInfoPlist = (): string => readGenerated('ios/Tuckaway/Info.plist');
  const readEntitlements = (target: string): string =>
    readGenerated(`ios/${target}/${target}.entitlements`);

  before(() => {
    for (const configPath of CONFIG_PATHS)
      cpSync(configPath, path.join(scratchDirectory, configPath), { recursive: true });
    symlinkSync(
      path.resolve('node_modules'),
      path.join(scratchDirectory, 'node_modules'),
      'junction',
    );
    runExpo(['prebuild', '--no-install'], scratchDirectory);
  });

  test('iOS has the widget extension in both sizes', () => {
    assert.match(
      readGenerated('ios/Tuckaway.xcodeproj/project.pbxproj'),
      /com\.apple\.product-type\.app-extension/,
    );
    assert.match(
      readGenerated('ios/ExpoWidgetsTarget/GoalWidget.swift'),
      /\.systemSmall, \.systemMedium/,
    );
  });

  test('the app and the extension share an app group', () => {
    for (const target of ['Tuckaway', 'ExpoWidgetsTarget'])
      assert.match(readEntitlements(target), /group\.app\.tuckaway/);
  });

  test('Android has both widget receivers, with a periodic update', () => {
    for (const name of ['SmallGoalWidget', 'MediumGoalWidget']) {
      assert.match(readManifest(), new RegExp(`<receiver android:name="[^"]*${name}"`));
      assert.match(
        readGenerated(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
        /updatePeriodMillis="1800000"/,
      );
    }
  });

  test('both platforms register the URL scheme', () => {
    assert.match(readInfoPlist(), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>tuckaway</);
    assert.match(readManifest(), /android:scheme="tuckaway"/);
  });

  test('both storage options are set', () => {
    assert.match(readInfoPlist(), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
    assert.match(readGenerated('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('Android leaves no permission unblocked', () => {
    const blocked = listPermissions(readManifest(), { isRemoved: true });
    const requested = [
      ...listPermissions(readManifest(), { isRemoved: false }),
      ...listLibraryPermissions(),
      ...WORK_MANAGER_PERMISSIONS,
    ];
    assert(
      requested.includes('INTERNET'),
      'The scan did not find the permission that expo-file-system requests',
    );
    assert.deepEqual(
      requested.filter((name) => !blocked.includes(name)),
      [],
    );
  });

  test('iOS has no push entitlement', () => {
    assert.doesNotMatch(readEntitlements('Tuckaway'), /aps-environment/);
  });

  test("iOS has only the development client's permission, which release builds strip", () => {
    assert.deepEqual(readInfoPlist().match(/\w+UsageDescription/g), [
      'NSLocalNetworkUsageDescription',
    ]);
    assert.match(
      readGenerated('ios/Tuckaway.xcodeproj/project.pbxproj'),
      /Strip Local Network Keys for Release/,
    );
  });
});
