import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const PURPOSES = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
// expo-dev-client adds this one, and a build phase of its own strips it from release builds.
const DEV_CLIENT_PURPOSE = 'NSLocalNetworkUsageDescription';

let config;

const expo = (command, settings) =>
  promisify(execFile)('npx', ['expo', ...command.split(' ')], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings },
  });

beforeAll(async () => {
  const { stdout } = await expo('config --type introspect --json', {
    API_URL: 'https://kannwas.example/',
    APP_ID: 'example.kannwas',
    BUILD_NUMBER: '7',
    GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
    SENTRY_DSN: 'https://key@sentry.example/1',
  });
  config = JSON.parse(stdout);
});

test.each([
  ['ios', ''],
  ['android', 'http://kannwas.example'],
])('the step that bundles a release for %s fails with API_URL=%s', async (platform, API_URL) => {
  const bundle = `export:embed --platform ${platform} --dev false --bundle-output .cache/release.js`;
  await expect(expo(bundle, { API_URL })).rejects.toThrow("API_URL must be the server's https:// address");
});

test('without a Sentry project, a build uploads nothing', () => {
  expect(JSON.stringify(config.plugins)).not.toContain('sentry');
});

test('iOS has each text that its libraries need, an approximate location and one background mode', () => {
  const { infoPlist } = config._internal.modResults.ios;
  const asked = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_PURPOSE,
  );

  expect(asked.sort()).toEqual(PURPOSES);
  expect(infoPlist).toMatchObject(config.locales.en.ios);
  expect(infoPlist).toMatchObject({
    NSLocationDefaultAccuracyReduced: true,
    UIBackgroundModes: ['processing'],
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  });
});

test('iOS claims no push service', () => {
  expect(Object.keys(config._internal.modResults.ios.entitlements)).toEqual([
    'com.apple.developer.associated-domains',
  ]);
});

test('a release allows no plain HTTP to the internet', () => {
  const { ios, android } = config._internal.modResults;
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(android.manifest.manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

test.each(PURPOSES)('%s is worded in German and in English', (purpose) => {
  expect(config.locales.de.ios[purpose]).toMatch(/\b(du|deinen?)\b/);
  expect(config.locales.en.ios[purpose]).toMatch(/\byour?\b/);
});

test('Android keeps the permissions in use and removes what libraries add', () => {
  const entries = config._internal.modResults.android.manifest.manifest['uses-permission'];
  const named = (removed) =>
    entries
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  expect(named(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(named(true)).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test("Android verifies the site's links to screens and job pages", () => {
  const [activity] = config._internal.modResults.android.manifest.manifest.application[0].activity;
  const verified = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify'] === 'true');
  expect(
    verified.data.map(
      ({ $ }) =>
        `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix'] ?? $['android:pathPattern'].replace(/\.{36}$/, '')}`,
    ),
  ).toEqual(
    ['chat', 'seeker', 'employer', 'account', 'j'].map((folder) => `https://kannwas.example/${folder}/`),
  );
});

test('the environment names the app, its server and its services', () => {
  expect(config.ios).toMatchObject({
    bundleIdentifier: 'example.kannwas',
    buildNumber: '7',
    associatedDomains: ['webcredentials:kannwas.example', 'applinks:kannwas.example'],
  });
  expect(config.android).toMatchObject({ package: 'example.kannwas', versionCode: 7 });
  expect(config.extra).toMatchObject({
    apiUrl: 'https://kannwas.example',
    sentryDsn: 'https://key@sentry.example/1',
    hasAndroidMapsKey: true,
  });
});
