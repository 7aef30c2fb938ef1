import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withAppBuildGradle,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { colors } from './components/shared/theme/colors.js';
import appLinks from './domain/app-links.json';
import manifest from './package.json';

// Xcode and Gradle bundle a release with the first, and `expo run` does it ahead of them.
const RELEASE_COMMAND = / export:embed .*--dev[ =]false| run\b.*--(configuration|variant)[ =]release/i;

function readApiUrl(): URL | undefined {
  const isRelease = RELEASE_COMMAND.test(process.argv.join(' '));
  if (isRelease && ['.env.production', '.env.production.local'].some((file) => existsSync(file))) {
    throw new Error('Put the settings in .env. The native step that embeds them reads no .env.production.');
  }
  const address = process.env.API_URL?.trim() ?? '';
  if (address.startsWith('https://') && URL.canParse(address)) return new URL(address);
  if (!address && !isRelease) return undefined;
  throw new Error("API_URL must be the server's https:// address. Put it in .env: see docs/stores.md.");
}

const apiUrl = readApiUrl();
const appId = process.env.APP_ID ?? 'de.kannwas.app';
const domain = process.env.APP_DOMAIN ?? apiUrl?.hostname;
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const sentry = {
  organization: process.env.SENTRY_ORG,
  project: process.env.SENTRY_PROJECT,
  url: process.env.SENTRY_URL,
};

const linkPaths = [
  ...appLinks.screenPrefixes.map((pathPrefix) => ({ pathPrefix })),
  // Just an id, since the poster below it belongs in the browser.
  { pathPattern: appLinks.jobPagePrefix + '.'.repeat(36) },
];

/** expo-calendar ends the app at launch if one of these four is missing. Only iOS 16 and older ever shows the first. */
function calendarPurposes(events: string, reminders: string): Record<string, string> {
  return {
    NSCalendarsUsageDescription: events,
    NSCalendarsFullAccessUsageDescription: events,
    NSRemindersUsageDescription: reminders,
    NSRemindersFullAccessUsageDescription: reminders,
  };
}

// The app never opens the camera, but the App Store refuses the image picker's code without a text for it.
const purposes = {
  de: {
    NSLocationWhenInUseUsageDescription: 'Kannwas nutzt deinen Standort, um Jobs in deiner Nähe zu finden.',
    NSMicrophoneUsageDescription: 'Kannwas nutzt das Mikrofon, damit du sprechen kannst, statt zu tippen.',
    NSSpeechRecognitionUsageDescription: 'Kannwas macht aus deinen gesprochenen Antworten Text.',
    NSPhotoLibraryUsageDescription: 'Kannwas öffnet deine Fotos, damit du ein Firmenlogo wählen kannst.',
    NSCameraUsageDescription: 'Kannwas nutzt die Kamera nur, wenn du dein Firmenlogo fotografierst.',
    ...calendarPurposes(
      'Kannwas öffnet deinen Kalender, damit du ein Vorstellungsgespräch eintragen kannst.',
      'Kannwas trägt nur Vorstellungsgespräche in deinen Kalender ein und liest deine Erinnerungen nicht.',
    ),
  },
  en: {
    NSLocationWhenInUseUsageDescription: 'Kannwas uses your location to find jobs near you.',
    NSMicrophoneUsageDescription: 'Kannwas uses the microphone so that you can speak instead of typing.',
    NSSpeechRecognitionUsageDescription: 'Kannwas turns your spoken answers into text.',
    NSPhotoLibraryUsageDescription: 'Kannwas opens your photos so that you can choose a company logo.',
    NSCameraUsageDescription: 'Kannwas uses the camera only if you take a photo of your company logo.',
    ...calendarPurposes(
      'Kannwas opens your calendar so that you can add an interview.',
      'Kannwas only adds interviews to your calendar and does not read your reminders.',
    ),
  },
};

const config: ExpoConfig = {
  name: 'Kannwas',
  slug: 'kannwas',
  scheme: 'kannwas',
  version: manifest.version,
  userInterfaceStyle: 'light',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  locales: { de: { ios: purposes.de }, en: { ios: purposes.en } },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    associatedDomains: domain ? [`webcredentials:${domain}`, `applinks:${domain}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP reaches only the local network, where a development server is.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocationDefaultAccuracyReduced: true,
      ...purposes.en,
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    intentFilters: domain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: linkPaths.map((path) => ({ scheme: 'https', host: domain, ...path })),
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.action,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: colors.surface },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.page }],
    // The direction follows the language chosen in the app, not the system's.
    ['expo-localization', { supportedLocales: Object.keys(purposes), supportsRTL: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    'expo-image-picker',
    'expo-calendar',
    'expo-background-task',
    'expo-speech-recognition',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.action }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: {
    apiUrl: apiUrl?.origin,
    sentryDsn: process.env.SENTRY_DSN,
    hasAndroidMapsKey: Boolean(mapsKey),
  },
};

// This plugin uploads source maps during a native build, and fails the build if it cannot.
if (sentry.project) config.plugins?.push(['@sentry/react-native/expo', sentry]);

/** expo-notifications claims Apple's push service, and all notifications here are local. */
const withoutPushService: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

/** expo-task-manager also claims `fetch`, and App Review refuses a background mode that is not used. */
const withBackgroundProcessingOnly: ConfigPlugin = (app) =>
  withInfoPlist(app, (project) => {
    project.modResults.UIBackgroundModes = ['processing'];
    return project;
  });

const RELEASE_SIGNING = `
def hasUploadKey = project.hasProperty('KANNWAS_UPLOAD_STORE_FILE')
android {
    signingConfigs {
        release {
            if (hasUploadKey) {
                storeFile file(KANNWAS_UPLOAD_STORE_FILE)
                storePassword KANNWAS_UPLOAD_STORE_PASSWORD
                keyAlias KANNWAS_UPLOAD_KEY_ALIAS
                keyPassword KANNWAS_UPLOAD_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (!hasUploadKey) throw new GradleException('A release needs KANNWAS_UPLOAD_STORE_FILE: see docs/stores.md.')
    }
}
`;

/** Expo's template signs a release with the public debug key. */
const withReleaseSigning: ConfigPlugin = (app) =>
  withAppBuildGradle(app, (project) => {
    if (!project.modResults.contents.includes(RELEASE_SIGNING))
      project.modResults.contents += RELEASE_SIGNING;
    return project;
  });

export default withReleaseSigning(withBackgroundProcessingOnly(withoutPushService(config)));
