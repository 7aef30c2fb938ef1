import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface BuildSettings {
  apiUrl?: string;
  sentryDsn?: string;
  hasAndroidMapsKey?: boolean;
}

export const buildSettings: BuildSettings = Constants.expoConfig?.extra ?? {};

/** The address that the app's code came from: its web page, or Expo's development server. A release has none. */
function loadedFrom(): URL | undefined {
  if (Platform.OS === 'web') return new URL(window.location.href);
  const host = Constants.expoConfig?.hostUri;
  return host ? new URL(`http://${host}`) : undefined;
}

export function serverUrl(): string {
  // A page can call only the server that it came from.
  const apiUrl = Platform.OS === 'web' ? undefined : buildSettings.apiUrl;
  const source = loadedFrom();
  if (!apiUrl && source) {
    const port = process.env.EXPO_PUBLIC_API_PORT;
    return port ? `${source.protocol}//${source.hostname}:${port}` : source.origin;
  }
  if (!apiUrl?.startsWith('https://')) throw new Error('This build needs an https:// address in API_URL.');
  return new URL(apiUrl).origin;
}

export function logoUri(logoUrl: string | null): string | undefined {
  return logoUrl ? serverUrl() + logoUrl : undefined;
}
