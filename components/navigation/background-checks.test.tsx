import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { fakeServer as server } from '@/components/testing/fake-server';
import { arriveAt, press, renderApp, SEEKER, wait } from '@/components/testing/render-app';
import { CHAT, everyReply } from '@/components/testing/samples';
import '@/entry';
import { ApiError } from '@/lib/api/api-error';
import { clearToken } from '@/lib/device/token-storage';

jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

// Both are there before anything is rendered.
const [taskName, wake] = defineTask.mock.lastCall;
const [, changeAppState] = AppState.addEventListener.mock.lastCall;

const offline = () => Promise.reject(new ApiError('offline'));
const at = (minute) => `2027-01-07T09:${minute}:00.000Z`;
const message = { kind: 'message', jobId: 'job', jobTitle: 'Packer', conversationId: CHAT, at: at(10) };
const decline = (minute) => ({
  ...message,
  kind: 'decline',
  jobId: `job ${minute}`,
  conversationId: null,
  at: at(minute),
});

async function useAndClose() {
  await renderApp('/seeker/applications', { as: SEEKER });
  await wait(2000);
  screen.unmount();
}

async function notificationsAfterWaking(...items) {
  Notifications.scheduleNotificationAsync.mockClear();
  server.replies['GET /me/unseen'] = { items };
  expect(await wake()).toBe(BackgroundTaskResult.Success);
  return Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
}

beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue({ granted: true }));

test('the system may wake the app only while someone is signed in', async () => {
  await renderApp('/seeker/applications', { as: SEEKER });
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(unregisterTaskAsync).not.toHaveBeenCalled();

  await act(async () => server.endSession());
  await arriveAt('/welcome');
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  expect(await notificationsAfterWaking(message)).toEqual([]);
  expect(server.inputsOf('GET /me/unseen')).toEqual([]);
});

test('a closed app tells of each event once, and of five at most', async () => {
  await useAndClose();
  expect(await notificationsAfterWaking(message)).toMatchObject([
    { title: 'New message', body: 'Packer', data: { userId: SEEKER.id, path: `/chat/${CHAT}` } },
  ]);
  expect(await notificationsAfterWaking(message)).toEqual([]);
  expect(await notificationsAfterWaking({ ...message, at: at(11) })).toHaveLength(1);
  expect(await notificationsAfterWaking(...[27, 26, 25, 24, 23, 22, 21].map(decline))).toHaveLength(5);
});

test('what came while the app was open is not told again', async () => {
  await renderApp('/seeker/applications', {
    as: SEEKER,
    replies: { 'GET /me/unseen': { items: [message] } },
  });
  await act(async () => changeAppState('background'));
  screen.unmount();
  expect(await notificationsAfterWaking(decline(20), message)).toMatchObject([
    { data: { path: '/seeker/applications' } },
  ]);
});

test('a failed check is made up for by the next', async () => {
  await useAndClose();
  server.replies['GET /me/unseen'] = offline;
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
  expect(await notificationsAfterWaking(message)).toHaveLength(1);
});

test('nothing is shown or kept for a user who signs out during the check', async () => {
  await useAndClose();
  Notifications.scheduleNotificationAsync.mockClear();
  server.replies['GET /me/unseen'] = () => clearToken().then(() => ({ items: [message] }));
  await wake();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(String(await AsyncStorage.getAllKeys())).not.toContain('notified');
});

test('a closed app sends the swipe that was made offline, also without leave to notify', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await renderApp('/seeker/discover', { as: SEEKER, replies: { ...everyReply, 'POST /swipes': offline } });
  await screen.findByText('Loader');
  await press(/^Apply/);
  await wait(2000);
  screen.unmount();

  Object.assign(server, { calls: [], replies: { 'POST /swipes': ({ body }) => body } });
  expect(await notificationsAfterWaking(message)).toEqual([]);
  expect(server.inputsOf('POST /swipes')).toMatchObject([{ body: { jobId: 'Loader', direction: 'right' } }]);
});

test('a closed app speaks the language that its user chose', async () => {
  await useAndClose();
  await AsyncStorage.mergeItem('preferences', JSON.stringify({ state: { locale: 'de' } }));
  expect(await notificationsAfterWaking(message)).toMatchObject([{ title: 'Neue Nachricht' }]);
});
