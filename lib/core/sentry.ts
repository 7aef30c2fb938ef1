import { captureException, type ErrorEvent, init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { buildSettings } from './config';
import { withDebugIds } from './debug-ids';

/** Names what may leave and not what may not: an error's message can quote whatever a user typed. */
function anonymous(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
  } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism,
        stacktrace,
      })),
    },
  };
}

init({
  dsn: buildSettings.sentryDsn,
  sendDefaultPii: false,
  sendClientReports: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  // Breadcrumbs hold URLs, console text and the labels of what was tapped.
  maxBreadcrumbs: 0,
  beforeSend: Platform.OS === 'web' ? (event) => withDebugIds(event).then(anonymous) : anonymous,
  // What the native SDKs report by themselves does not pass through beforeSend, and names the installation.
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
});

export { captureException };
