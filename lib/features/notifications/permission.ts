import { useEffect } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { create } from 'zustand';
import type { NotificationPermission } from '@/lib/device/notification-types';
import { notifier } from '@/lib/device/notifications';
import { usePreferences } from '@/stores/preferences';

interface PermissionControl {
  status: NotificationPermission;
  /** Asks the user. Once a phone no longer lets the app ask, it opens the app's system settings. */
  request: () => void;
}

const useStatus = create<NotificationPermission>(() => 'undetermined');

async function readStatus(): Promise<NotificationPermission> {
  useStatus.setState(await notifier.permission(), true);
  return useStatus.getState();
}

async function askIfAllowed(): Promise<void> {
  if ((await readStatus()) !== 'undetermined') return;
  await notifier.requestPermission();
  await readStatus();
}

function request(): void {
  if (useStatus.getState() === 'denied' && Platform.OS !== 'web') void Linking.openSettings();
  else void askIfAllowed();
}

/** For the moment when the user first has something to wait for. */
export function askForNotificationsOnce(): void {
  if (usePreferences.getState().askedForNotifications) return;
  usePreferences.setState({ askedForNotifications: true });
  void askIfAllowed();
}

export function useNotificationPermission(): PermissionControl {
  useEffect(() => {
    void readStatus();
    const subscription = AppState.addEventListener('change', () => void readStatus());
    return () => subscription.remove();
  }, []);
  return { status: useStatus(), request };
}
