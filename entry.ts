import 'expo-router/entry';
import { startBackgroundChecks } from '@/lib/features/notifications/background-checks';
import { startAtHome } from '@/lib/web-app/start-at-home';

void startAtHome();

// Not in a layout: when the system wakes a closed app, it runs this file and renders nothing.
startBackgroundChecks();
