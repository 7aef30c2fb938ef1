import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { layOutChat } from '@/components/testing/lay-out-chat';
import {
  arriveAt,
  EMPLOYER,
  press,
  renderApp,
  restartApp,
  SEEKER,
  signInAs,
  storedText,
  wait,
} from '@/components/testing/render-app';
import { CHAT, everyReply } from '@/components/testing/samples';
import { ApiError } from '@/lib/api/api-error';
import { showToast } from '@/lib/device/toast';
import { loadCredentials } from '@/lib/features/session/credentials';

const CHAT_PATH = `/chat/${CHAT}`;
const SIGNED_OUT = /You have been signed out/;
const failWith = (code) => () => Promise.reject(new ApiError(code));

async function signOut() {
  await press('Sign out');
  await press('Sign out');
  await arriveAt('/welcome');
}

async function typeDraftAndLoseSession(replies, as = SEEKER) {
  const server = await renderApp(CHAT_PATH, { as, replies: { ...everyReply, ...replies } });
  await layOutChat();
  await waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await act(async () => server.endSession());
  await arriveAt('/welcome');
}

describe('after the sign-in', () => {
  test.each([
    ['a dead session', SEEKER],
    ['no session', undefined],
  ])('a link opened with %s leads to its target, even past a restart', async (_, as) => {
    await renderApp(CHAT_PATH, { as, replies: { 'GET /me': failWith('unauthorized') } });
    await arriveAt('/welcome');
    await restartApp('/', everyReply);
    await signInAs(SEEKER);
    await arriveAt(CHAT_PATH);
  });

  test('a link that came while Welcome was open leads to its target', async () => {
    await renderApp('/welcome', { replies: everyReply });
    await act(async () => router.navigate('/seeker/job/Loader'));
    await arriveAt('/welcome');
    await signInAs(SEEKER);
    await arriveAt('/seeker/job/Loader');
  });

  test("another account does not land on the last one's screen", async () => {
    await typeDraftAndLoseSession();
    await signInAs({ ...SEEKER, id: 'somebody-else' });
    await arriveAt('/seeker/discover');
  });
});

test("Welcome says that a session has ended, but not after the user's own sign-out", async () => {
  const server = await renderApp('/seeker/settings', { as: SEEKER, replies: everyReply });
  await act(async () => server.endSession());
  expect(await screen.findByText(SIGNED_OUT)).toBeOnTheScreen();

  await signInAs(SEEKER);
  await signOut();
  expect(screen.queryByText(SIGNED_OUT)).toBeNull();
  await signInAs(SEEKER);
  await arriveAt('/seeker/discover');
});

test('a sign-out made offline keeps no token, and reaches the server after a restart', async () => {
  const offline = { 'POST /auth/revoke': failWith('offline') };
  const server = await renderApp('/seeker/settings', { as: SEEKER, replies: offline });
  const { id, token } = await loadCredentials();
  await signOut();
  expect(await storedText()).not.toMatch(new RegExp(`${token}|account:`));

  await restartApp('/');
  expect(await storedText()).not.toContain(id);
  expect(server.inputsOf('POST /auth/revoke')).toEqual([{ body: { sessionId: id } }]);
});

describe("an account's drafts", () => {
  test('go at once when it is deleted on another device', async () => {
    await typeDraftAndLoseSession({ 'POST /auth/account-status': { deleted: true } });
    expect(await storedText()).not.toContain('account:');
  });

  test('go when a removed member signs in again', async () => {
    await typeDraftAndLoseSession({}, EMPLOYER);
    expect(await storedText()).toContain('Half a thought');
    await signInAs({ ...EMPLOYER, company: null });
    expect(await storedText()).not.toContain('Half a thought');
  });

  test('outlive its session, and go when it is deleted later', async () => {
    await typeDraftAndLoseSession();
    expect(await storedText()).toContain('Half a thought');
    await restartApp('/', { 'POST /auth/account-status': { deleted: true } });
    expect(await storedText()).not.toContain('account:');
  });
});

test('a query that is not on the list is not stored', async () => {
  await renderApp('/account/passkeys', { as: SEEKER, replies: everyReply });
  await screen.findByText('Pixel 9');
  expect(await storedText()).toContain(SEEKER.email);
  expect(await storedText()).not.toContain('Pixel 9');
});

test("a newer server's topic loads everything again", async () => {
  const server = await renderApp('/seeker/settings', { as: SEEKER });
  await screen.findAllByText(SEEKER.email);
  server.replies['GET /me'] = { ...SEEKER, email: 'new@example.org' };
  await act(async () => server.emit('data:stale', { topic: 'saved_searches' }));
  expect(await screen.findAllByText('new@example.org')).not.toEqual([]);
});

describe('toasts', () => {
  test('show three at a time, and each gets its turn', async () => {
    await renderApp('/welcome');
    const shown = () => screen.queryAllByText(/^Toast \d/).map(({ props }) => props.children);
    await act(async () => [1, 2, 2, 3, 4].forEach((number) => showToast('info', `Toast ${number}`)));
    expect(shown()).toEqual(['Toast 1', 'Toast 2', 'Toast 3']);
    await wait(4000);
    expect(shown()).toEqual(['Toast 4']);
    await wait(4000);
    expect(shown()).toEqual([]);
  });

  test('"New message" opens the chat', async () => {
    AppState.currentState = 'active';
    const server = await renderApp('/seeker/settings', { as: SEEKER, replies: everyReply });
    const push = { kind: 'message', jobId: 'job', jobTitle: 'Packer', conversationId: CHAT };
    await act(async () => server.emit('push:show', push));
    await press('New message: Packer', 'link');
    await arriveAt(CHAT_PATH);
    expect(screen.queryByText('New message: Packer')).toBeNull();
  });
});
