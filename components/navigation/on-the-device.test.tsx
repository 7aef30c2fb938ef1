import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { AppState } from 'react-native';
import * as passkeys from 'react-native-passkeys';
import { fakeServer } from '@/components/testing/fake-server';
import { layOutChat } from '@/components/testing/lay-out-chat';
import {
  arriveAt,
  EMPLOYER,
  pageOf,
  press,
  renderApp,
  SEEKER,
  signInAs,
} from '@/components/testing/render-app';
import { APPLICANT, CHAT, conversation, everyReply, greeting } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';
import { dictate } from '@/lib/device/dictation';
import { presentPasskey } from '@/lib/device/passkeys';
import { accountKey } from '@/stores/account-storage';

const mockDeleteFiles = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: () => new Promise(() => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ exists: true, delete: mockDeleteFiles })),
  File: jest.fn(() => ({ create: () => {}, write: () => {} })),
}));

const failWith = (code) => () => Promise.reject(new ApiError(code));
const twoSeconds = () => act(() => jest.advanceTimersByTimeAsync(2000));
const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

async function storedText() {
  await twoSeconds();
  return JSON.stringify(await stored());
}

async function restartOffline(server, as) {
  await twoSeconds();
  screen.unmount();

  const endpoints = [...Object.keys(server.replies), 'GET /health'];
  await renderApp('/', {
    as,
    replies: Object.fromEntries(endpoints.map((name) => [name, failWith('offline')])),
  });
  await act(async () => server.emit('connect_error', new Error('websocket error')));
}

test('a cold start without a network shows cards, job details, applications and chats', async () => {
  const server = await renderApp('/seeker/discover', { as: SEEKER, replies: everyReply });
  await screen.findByText('Loader');
  await restartOffline(server, SEEKER);

  expect(await screen.findByText('Loader')).toBeOnTheScreen();
  expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
  for (const [path, text] of [
    ['/seeker/applications', 'Pending'],
    ['/seeker/job/Loader', /You load lorries/],
  ]) {
    await act(async () => router.navigate(path));
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  await act(async () => router.navigate(`/chat/${CHAT}`));
  await layOutChat();
  expect(screen.getByText(greeting.body)).toBeOnTheScreen();
});

describe('the device forgets', () => {
  test.each([
    ['withdrew', 'application:update', { id: APPLICANT.id, jobId: APPLICANT.jobId, status: 'withdrawn' }],
    ['deleted their account', 'data:stale', { topic: 'applications' }],
    ['left while the socket was down', 'connect', undefined],
  ])('an applicant who %s, also in a list that is not on screen', async (_, event, payload) => {
    const server = await renderApp('/employer/applicants', { as: EMPLOYER, replies: everyReply });
    await screen.findByText(APPLICANT.firstName);
    await press(/^Declined/, 'tab');
    expect(await storedText()).toContain(APPLICANT.firstName);

    await act(async () => server.emit(event, payload));
    expect(await storedText()).not.toContain(APPLICANT.firstName);
  });

  test("a deleted user's name and messages", async () => {
    const server = await renderApp('/employer/chats', { as: EMPLOYER, replies: everyReply });
    expect(await storedText()).toContain(greeting.body);

    const counterpart = { ...conversation.counterpart, name: 'Deleted user', deleted: true };
    server.replies['GET /conversations'] = pageOf({
      ...conversation,
      counterpart,
      active: false,
      lastMessage: null,
    });
    await act(async () => server.emit('conversation:ended', { conversationId: CHAT }));
    expect(await storedText()).not.toMatch(/Robin|start in May/);
  });

  test('a job that the server no longer shows', async () => {
    const server = await renderApp('/seeker/job/Loader', { as: SEEKER, replies: everyReply });
    await screen.findByText(/You load lorries/);
    expect(await storedText()).toContain('You load lorries');

    server.replies['GET /jobs/:id/detail'] = failWith('forbidden');
    await act(async () => server.emit('data:stale', { topic: 'jobs' }));
    expect(await storedText()).not.toContain('You load lorries');
  });

  test('the exported data after a 401, even if the keychain fails', async () => {
    const server = await renderApp('/seeker/settings', { as: SEEKER });
    mockDeleteFiles.mockClear();
    jest.spyOn(SecureStore, 'deleteItemAsync').mockRejectedValueOnce(new Error('Keychain locked'));
    await act(async () => server.endSession());
    await arriveAt('/welcome');
    expect(mockDeleteFiles).toHaveBeenCalled();
  });
});

describe('a switch that fails late', () => {
  async function switchOffMessages() {
    let fail;
    const slow = new Promise((_, reject) => (fail = () => reject(new ApiError('timeout'))));
    const replies = { 'PATCH /me': ({ body }) => ('notifyMessages' in body ? slow : {}) };
    await renderApp('/seeker/settings', { as: SEEKER, replies });
    await press(/New messages/, 'switch');
    return () => act(async () => fail());
  }

  test('takes back only itself', async () => {
    const fail = await switchOffMessages();
    await press(/By e-mail/, 'switch');
    await fail();
    await twoSeconds();
    expect(screen.getByRole('switch', { name: /New messages/ })).toBeChecked();
    expect(screen.getByRole('switch', { name: /By e-mail/ })).not.toBeChecked();
  });

  test('leaves the next account alone', async () => {
    const fail = await switchOffMessages();
    await act(async () => fakeServer.endSession());
    await signInAs({ ...EMPLOYER, notifyMessages: false });
    await arriveAt('/employer/jobs');
    await fail();
    await act(async () => router.navigate('/employer/settings'));
    expect(await screen.findByRole('switch', { name: /New messages/ })).not.toBeChecked();
  });
});

test('a damaged draft and a damaged outbox entry hold nothing up', async () => {
  await AsyncStorage.multiSet(
    ['outbox:1:torn', `chat-draft:${CHAT}`].map((name) => [accountKey(SEEKER.id, name), '{"ki']),
  );
  const replies = { ...everyReply, 'message:send': {} };
  const server = await renderApp(`/chat/${CHAT}`, { as: SEEKER, replies });
  await layOutChat();
  await waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());
  fireEvent.changeText(screen.getByLabelText('Message'), 'Yes');
  await press('Send');
  expect(server.inputsOf('message:send')).toMatchObject([{ body: 'Yes' }]);
});

test('a share sheet that never reports back leaves the download usable', async () => {
  await renderApp('/seeker/settings', { as: SEEKER, replies: { 'GET /me/export': '{}' } });
  await press(/Download my data/);
  await twoSeconds();
  expect(screen.getByRole('button', { name: /Download my data/ })).toBeEnabled();
});

test("closing iOS's passkey sheet is no error", async () => {
  const error = new Error('Der Vorgang konnte nicht abgeschlossen werden.');
  passkeys.get.mockRejectedValueOnce(Object.assign(error, { code: 'ERR_USER_CANCELLED' }));
  expect(await presentPasskey({})).toBe('cancelled');
});

test("dictation outlasts Android's permission dialog, and stops when the app is left", async () => {
  AppState.addEventListener.mockClear();
  const leave = () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  speech.requestPermissionsAsync.mockImplementationOnce(async () => {
    leave();
    return { granted: true };
  });
  const outcome = dictate({ locale: 'en', onTranscript: () => {}, signal: new AbortController().signal });
  await waitFor(() => expect(speech.start).toHaveBeenCalled());
  expect(speech.abort).not.toHaveBeenCalled();

  leave();
  expect(speech.abort).toHaveBeenCalled();
  speech.emit('end');
  expect(await outcome).toBe('done');
});
