import { Platform } from 'react-native';
import { buildSettings } from './config';

export function reportCrash(error: unknown): void {
  if (!buildSettings.sentryDsn) return;
  // The app carries on whether or not Sentry can be loaded or reached.
  import('./sentry').then(({ captureException }) => captureException(error)).catch(() => {});
}

export function startCrashReports(): void {
  if (Platform.OS === 'web') {
    // A browser fetches Sentry, its heaviest script, only once there is something to report.
    window.addEventListener('error', ({ error }) => error && reportCrash(error));
    window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
  } else if (buildSettings.sentryDsn) {
    void import('./sentry');
  }
}
