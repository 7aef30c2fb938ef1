import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import type { UnseenEvent } from '@/domain/events';
import { createClient } from '@/lib/api/create-client';
import { serverUrl } from '@/lib/core/config';
import { reportCrash } from '@/lib/core/crash-reports';
import { notifier } from '@/lib/device/notifications';
import { restoreLanguage } from '@/lib/features/account/language';
import { sendOutboxInBackground } from '@/lib/features/session/background';
import { loadCredentials } from '@/lib/features/session/credentials';
import { accountKey } from '@/stores/account-storage';
import { type Credentials, useAuth } from '@/stores/auth';
import { notificationOf } from './pushes';

const TASK = 'check-server';
// The least that Android allows. The system decides when the task really runs.
const MINUTES_BETWEEN_RUNS = 15;
const NOTIFICATIONS_PER_RUN = 5;

/** The unseen events that no earlier call has given, newest first. */
async function takeNewEvents({ id, userId, token }: Credentials): Promise<UnseenEvent[]> {
  const { items } = await createClient(serverUrl(), token)('GET /me/unseen');
  if ((await loadCredentials())?.id !== id) return [];

  const key = accountKey(userId, 'notified-until');
  const notifiedUntil = (await AsyncStorage.getItem(key)) ?? '';
  const events = items.filter(({ at }) => at > notifiedUntil);
  if (events[0]) await AsyncStorage.setItem(key, events[0].at);
  return events;
}

async function notifyOfNewEvents(credentials: Credentials): Promise<void> {
  if ((await notifier.permission()) !== 'granted') return;
  const events = await takeNewEvents(credentials);
  for (const event of events.slice(0, NOTIFICATIONS_PER_RUN).reverse()) {
    await notifier.show(notificationOf(credentials.userId, event));
  }
}

async function checkServer(): Promise<BackgroundTaskResult> {
  const credentials = await loadCredentials();
  if (!credentials) return BackgroundTaskResult.Success;
  await restoreLanguage();
  const outcomes = await Promise.allSettled([
    sendOutboxInBackground(credentials),
    notifyOfNewEvents(credentials),
  ]);
  const failed = outcomes.some(({ status }) => status === 'rejected');
  return failed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
}

/** While someone is signed in, lets the system wake the closed app to send the outbox and tell of news. */
export function startBackgroundChecks(): void {
  defineTask(TASK, checkServer);

  useAuth.subscribe(({ credentials }, previous) => {
    if (credentials === previous.credentials) return;
    if (credentials) registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch(reportCrash);
    else unregisterTaskAsync(TASK).catch(reportCrash);
  });

  // The open app has told of all that came so far. If this fails, the user merely hears of it again.
  AppState.addEventListener('change', (state) => {
    const { credentials } = useAuth.getState();
    if (state === 'background' && credentials) takeNewEvents(credentials).catch(() => {});
  });
}
