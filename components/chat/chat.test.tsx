import * as Notifications from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { layOutChat } from '@/components/testing/lay-out-chat';
import { EMPLOYER, NOW, pageOf, renderApp, SEEKER } from '@/components/testing/render-app';
import { CHAT, conversation, greeting } from '@/components/testing/samples';
import { askForNotificationsOnce } from '@/lib/features/notifications/permission';

const CHAT_PATH = `/chat/${CHAT}`;

const replies = {
  'GET /conversations': pageOf(conversation),
  'GET /conversations/:id': conversation,
  'GET /conversations/:id/messages': { items: [greeting], hasMore: false },
  'GET /blocks': pageOf({ id: 'block', name: 'Robin', createdAt: NOW }),
  'DELETE /blocks/:id': undefined,
  'POST /reports': { id: 'report' },
  'message:read': ({ upTo }) => ({ upTo }),
  'message:send': (sent) => ({ message: { ...greeting, id: 'm2', seq: 2, senderId: 'me', ...sent } }),
};
const push = { kind: 'message', jobId: 'job', jobTitle: 'Packer', conversationId: CHAT };

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const allowNotifications = (granted, canAskAgain = false) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
const tapFor = (userId) => ({
  notification: { request: { content: { data: { userId, path: CHAT_PATH } } } },
});

beforeEach(() => {
  AppState.currentState = 'active';
  jest.clearAllMocks();
});

test('a seeker opens a chat from the list, reads, answers and reports', async () => {
  const server = await renderApp('/seeker/chats', { as: SEEKER, replies });
  await press(/^Robin, 1 unread, Packer/, 'link');
  await layOutChat();
  expect(server.inputsOf('message:read')).toEqual([]);
  const layOut = (element, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { width: 390, height } } });
  layOut(screen.getByLabelText('Conversation'), 600);
  layOut(screen.getByText(greeting.body), 50);
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(server.inputsOf('message:read')).toEqual([{ conversationId: CHAT, upTo: 1 }]);

  await waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());
  fireEvent.changeText(screen.getByLabelText('Message'), ' Yes! ');
  await press('Send');
  await screen.findByRole('img', { name: 'Sent' });
  expect(server.inputsOf('message:send')).toMatchObject([{ conversationId: CHAT, body: 'Yes!' }]);

  await press('Chat options');
  await press('Report');
  await press('Spam or advertising', 'radio');
  await press('Send report');
  await screen.findByText(/^Thank you/);
  expect(server.inputsOf('POST /reports')).toMatchObject([
    { body: { conversationId: CHAT, reason: 'spam' } },
  ]);
});

test("an employer proposes an interview at the job's own address", async () => {
  const address = 'Ring 3, 06108 Halle';
  const server = await renderApp(CHAT_PATH, {
    as: EMPLOYER,
    replies: { ...replies, 'GET /jobs/:id': { address } },
  });
  await layOutChat();
  await act(() => jest.advanceTimersByTimeAsync(10));
  await press('Propose an interview');
  await press('10:30', 'checkbox');
  await press('Send invitation');
  await screen.findByRole('img', { name: 'Sent' });
  expect(server.inputsOf('message:send')).toMatchObject([
    { interview: { step: 'proposal', place: address, times: [expect.any(String)] } },
  ]);
});

test('a block is lifted', async () => {
  const server = await renderApp('/account/blocks', { as: SEEKER, replies });
  await press('Unblock Robin');
  await screen.findByText('Robin is no longer blocked.');
  expect(server.inputsOf('DELETE /blocks/:id')).toEqual([{ id: 'block' }]);
});

test('a push is a toast without permission and a notification with it, until sign-out', async () => {
  const server = await renderApp('/account/blocks', { as: SEEKER, replies });
  expect(server.inputsOf('PUT /push-tokens')).toEqual([
    { body: { token: expect.any(String), platform: Platform.OS } },
  ]);

  allowNotifications(false);
  await act(async () => server.emit('push:show', push));
  await screen.findByText('New message: Packer');

  allowNotifications(true);
  await act(async () => server.emit('push:show', push));
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: { title: 'New message', body: 'Packer', data: { userId: SEEKER.id, path: CHAT_PATH } },
        trigger: Platform.select({ android: { channelId: 'messages' }, ios: null }),
      },
    ],
  ]);

  await act(async () => server.endSession());
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('permission is asked for once', async () => {
  allowNotifications(false, true);
  await renderApp('/account/blocks', { as: SEEKER, replies });
  await act(async () => askForNotificationsOnce());
  await act(async () => askForNotificationsOnce());
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [EMPLOYER.id, CHAT_PATH],
  ['someone else', '/employer/jobs'],
])('a cold start by a notification for %s opens %s', async (userId, path) => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapFor(userId));
  await renderApp('/', { as: EMPLOYER, replies });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen).toHavePathname(path);
});
