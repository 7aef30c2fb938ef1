import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const PURPOSES = [
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
// expo-dev-client adds this one, and a build phase of its own strips it from release builds.
const DEV_CLIENT_PURPOSE = 'NSLocalNetworkUsageDescription';

let config;

beforeAll(async () => {
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      API_URL: 'https://kannwas.example',
      APP_DOMAIN: 'kannwas.example',
      APP_ID: 'example.kannwas',
      GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
      SENTRY_DSN: 'https://key@sentry.example/1',
    },
  });
  config = JSON.parse(stdout);
});

test('iOS asks only for location in use, dictation and photos', () => {
  const { infoPlist } = config._internal.modResults.ios;
  const asked = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_PURPOSE,
  );

  expect(asked.sort()).toEqual(PURPOSES);
  expect(infoPlist).toMatchObject(config.locales.en.ios);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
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
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('the environment names the app, its server and its services', () => {
  expect(config.ios).toMatchObject({
    bundleIdentifier: 'example.kannwas',
    associatedDomains: ['webcredentials:kannwas.example'],
  });
  expect(config.android.package).toBe('example.kannwas');
  expect(config.extra).toMatchObject({
    apiUrl: 'https://kannwas.example',
    sentryDsn: 'https://key@sentry.example/1',
    hasAndroidMapsKey: true,
  });
});
