import 'expo-router/entry';
import { startBackgroundChecks } from '@/lib/features/notifications/background-checks';

// Not in a layout: when the system wakes a closed app, it runs this file and renders nothing.
startBackgroundChecks();
