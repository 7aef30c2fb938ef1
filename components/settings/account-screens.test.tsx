import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import * as passkeys from 'react-native-passkeys';
import { arriveAt, EMPLOYER, NOW, press, renderApp, SEEKER, tokenOf } from '@/components/testing/render-app';
import { ApiError } from '@/lib/api/api-error';
import { buildSettings, serverUrl } from '@/lib/core/config';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ exists: true, delete: () => mockFiles.clear() })),
  File: jest.fn((_directory, uri) => ({ uri, create: () => {}, write: (text) => mockFiles.set(uri, text) })),
}));

test('a token that outlived a reinstall is dropped', async () => {
  await SecureStore.setItemAsync('token', tokenOf(SEEKER));
  await renderApp('/');
  await arriveAt('/welcome');
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});

test.each([SEEKER, EMPLOYER])('the $role shares their data, and signing out erases the file', async (as) => {
  const replies = { 'GET /me/export': '{"account":{}}', 'POST /auth/sign-out': undefined };
  await renderApp(`/${as.role}/settings`, { as, replies });
  await press(/Download my data/);
  await waitFor(() => expect(mockFiles.get('kannwas-my-data.json')).toBe('{"account":{}}'));
  expect(shareAsync).toHaveBeenLastCalledWith('kannwas-my-data.json', { mimeType: 'application/json' });

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await arriveAt('/welcome');
  await waitFor(() => expect(mockFiles.size).toBe(0));
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account:'))).toEqual([]);
});

test.each([SEEKER, EMPLOYER])('a $role who has not finished onboarding exports and deletes', async (user) => {
  const replies = { 'GET /me/export': '{"user":{}}', 'DELETE /me': undefined };
  const server = await renderApp(`/${user.role}/onboarding`, {
    as: { ...user, profile: null, company: null },
    replies,
  });
  await press('Account');
  await press(/Download my data/);
  await waitFor(() => expect(mockFiles.get('kannwas-my-data.json')).toBe('{"user":{}}'));

  await press('Delete account');
  await screen.findByText(/start again with the same address at once/);
  await press('Delete for good');
  await arriveAt('/welcome');
  expect(server.inputsOf('DELETE /me')).toHaveLength(1);
});

test.each([true, false])('signing out everywhere removes passkeys: %s', async (removePasskeys) => {
  const replies = { 'POST /auth/sign-out-everywhere': undefined };
  const server = await renderApp('/seeker/settings', { as: SEEKER, replies });
  await press('Sign out everywhere');
  if (removePasskeys) await press('Remove all passkeys too', 'checkbox');
  await press('Sign out everywhere');
  await arriveAt('/welcome');
  expect(server.inputsOf('POST /auth/sign-out-everywhere')).toEqual([{ body: { removePasskeys } }]);
});

test.each([
  { localeChosen: true, shown: 'Überall abmelden' },
  { localeChosen: false, shown: 'Sign out everywhere' },
])(
  'an English device leaves a German account as it is, and shows $shown',
  async ({ localeChosen, shown }) => {
    const server = await renderApp('/seeker/settings', { as: { ...SEEKER, locale: 'de', localeChosen } });
    await act(async () => server.emit('connect'));
    expect(await screen.findByText(shown)).toBeTruthy();
    expect(server.inputsOf('PATCH /me')).toEqual([]);
  },
);

test('a language chosen offline reaches the account later, and gives way to a newer choice', async () => {
  const account = { ...SEEKER, localeChosen: true };
  const offline = { 'PATCH /me': () => Promise.reject(new ApiError('offline')) };
  await renderApp('/seeker/settings', { as: account, replies: offline });
  await press('Deutsch', 'radio');
  await cleanupAsync();

  const replies = {
    'GET /me': () => ({ ...account }),
    'PATCH /me': ({ body }) => Object.assign(account, body),
  };
  const server = await renderApp('/seeker/settings', { as: account, replies });
  await screen.findByText('Überall abmelden');
  await waitFor(() => expect(account.locale).toBe('de'));

  account.locale = 'en';
  await act(async () => server.emit('data:stale', { topic: 'account' }));
  await screen.findByText('Sign out everywhere');
  expect(account.locale).toBe('en');
});

test('an old session is asked for a code before it adds a passkey', async () => {
  const server = await renderApp('/account/passkeys', {
    as: SEEKER,
    replies: {
      'GET /me/passkeys': { items: [] },
      'POST /me/passkeys/options': () =>
        server.inputsOf('POST /auth/confirm').length
          ? { options: {} }
          : Promise.reject(new ApiError('sign_in_too_old')),
      'POST /auth/code': undefined,
      'POST /auth/confirm': undefined,
      'POST /me/passkeys': {},
    },
  });
  passkeys.create.mockResolvedValueOnce({ id: 'key' });
  await press('Add a passkey');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');
  await screen.findByText('Passkey added');
  expect(server.inputsOf('POST /auth/confirm')).toEqual([{ body: { code: '123456' } }]);
});

test.each([
  [{ code: 'Passkey Create', message: 'DomError: InvalidStateError - Excluded' }, /already has a passkey/],
  [
    { code: 'ERR_UNKNOWN', message: '(com.apple.AuthenticationServices.AuthorizationError error 1006.)' },
    /already has a passkey/,
  ],
  [{ code: 'ERR_BIOMETRIC' }, /needs Face ID or Touch ID/],
])('a passkey that fails with %j says why', async (failure, text) => {
  const replies = { 'GET /me/passkeys': { items: [] }, 'POST /me/passkeys/options': { options: {} } };
  await renderApp('/account/passkeys', { as: SEEKER, replies });
  passkeys.create.mockRejectedValueOnce(Object.assign(new Error(), failure));
  await press('Add a passkey');
  expect(await screen.findByText(text)).toBeTruthy();
});

test('a toggle that cannot be saved springs back', async () => {
  const replies = { 'PATCH /me': () => Promise.reject(new ApiError('unavailable')) };
  await renderApp('/seeker/settings', { as: SEEKER, replies });
  await press(/New messages/, 'switch');
  expect(await screen.findByText(/cannot be reached/)).toBeTruthy();
  await waitFor(() => expect(screen.getByRole('switch', { name: /New messages/ })).toBeChecked());
});

test('passkeys are listed, and a device without them says so', async () => {
  passkeys.isSupported.mockReturnValue(false);
  const items = [{ id: 'p', name: 'Pixel 9', createdAt: NOW, lastUsedAt: null }];
  await renderApp('/account/passkeys', { as: SEEKER, replies: { 'GET /me/passkeys': { items } } });
  expect(await screen.findByText('Pixel 9')).toBeTruthy();
  expect(screen.getByText('This device cannot create passkeys.')).toBeTruthy();
});

test.each(['privacy', 'terms', 'imprint', 'delete-account'])('/legal/%s names the operator', async (page) => {
  const operator = { name: 'Betrieb GmbH', address: 'Weg 1', email: 'post@example.org' };
  await renderApp(`/legal/${page}`, { replies: { 'GET /operator': operator } });
  expect(await screen.findByText('post@example.org')).toBeTruthy();
});

test('a link from a mail turns mails off', async () => {
  const server = await renderApp('/unsubscribe?token=abc', {
    replies: { 'POST /mail/unsubscribe': undefined },
  });
  await press('Turn off e-mails');
  await screen.findByText('E-mails are turned off');
  expect(server.inputsOf('POST /mail/unsubscribe')).toEqual([{ query: { token: 'abc' } }]);
});

test.each(['http://kannwas.example', undefined])('a release refuses %s as its server', (apiUrl) => {
  const replaced = jest.replaceProperty(buildSettings, 'apiUrl', apiUrl);
  expect(serverUrl).toThrow('https://');
  replaced.restore();
});
