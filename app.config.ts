import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { colors } from './components/shared/theme/colors.js';

const appId = process.env.APP_ID ?? 'de.kannwas.app';
const domain = process.env.APP_DOMAIN;
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const purposes = {
  de: {
    NSLocationWhenInUseUsageDescription: 'Kannwas nutzt deinen Standort, um Jobs in deiner Nähe zu finden.',
    NSMicrophoneUsageDescription: 'Kannwas nutzt das Mikrofon, damit du sprechen kannst, statt zu tippen.',
    NSSpeechRecognitionUsageDescription: 'Kannwas macht aus deinen gesprochenen Antworten Text.',
    NSPhotoLibraryUsageDescription: 'Kannwas öffnet deine Fotos, damit du ein Firmenlogo wählen kannst.',
  },
  en: {
    NSLocationWhenInUseUsageDescription: 'Kannwas uses your location to find jobs near you.',
    NSMicrophoneUsageDescription: 'Kannwas uses the microphone so that you can speak instead of typing.',
    NSSpeechRecognitionUsageDescription: 'Kannwas turns your spoken answers into text.',
    NSPhotoLibraryUsageDescription: 'Kannwas opens your photos so that you can choose a company logo.',
  },
};

const config: ExpoConfig = {
  name: 'Kannwas',
  slug: 'kannwas',
  scheme: 'kannwas',
  version: '1.0.0',
  userInterfaceStyle: 'light',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  locales: { de: { ios: purposes.de }, en: { ios: purposes.en } },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: domain ? [`webcredentials:${domain}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP reaches only the local network, where a development server is.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      ...purposes.en,
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: colors.action,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: colors.surface },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.page }],
    ['expo-localization', { supportedLocales: Object.keys(purposes) }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['expo-image-picker', { cameraPermission: false }],
    'expo-speech-recognition',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.action }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    sentryDsn: process.env.SENTRY_DSN,
    hasAndroidMapsKey: Boolean(mapsKey),
  },
};

// expo-notifications claims Apple's push service, and all notifications here are local.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
