import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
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

const signedIn = () => ({ token: tokenOf(SEEKER), user: SEEKER });

test('a code signs in, and the token goes to the keychain', async () => {
  const server = await renderApp('/', {
    replies: { 'POST /auth/code': undefined, 'POST /auth/verify': signedIn },
  });
  await press(/I'm looking for work/);
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), ' Mira@Example.org ');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');

  await arriveAt('/seeker/discover');
  expect(server.inputsOf('POST /auth/verify')).toEqual([
    { body: { email: 'mira@example.org', code: '123456', role: 'seeker' } },
  ]);
  expect(await SecureStore.getItemAsync('token')).toMatch(/^e30\./);
});

test('a cancelled passkey sheet is no error, and a confirmed one signs in', async () => {
  const replies = {
    'POST /auth/passkey/options': { challengeId: 'c', options: {} },
    'POST /auth/passkey/verify': signedIn,
  };
  const server = await renderApp('/welcome', { replies });
  passkeys.get.mockRejectedValueOnce(new Error('UserCancelled')).mockResolvedValueOnce({ id: 'key' });

  await press('Use a passkey');
  await waitFor(() => expect(passkeys.get).toHaveBeenCalledTimes(1));
  await screen.findByRole('button', { name: 'Use a passkey', busy: false });
  expect(screen.queryByText(/did not work/)).toBeNull();

  await press('Use a passkey');
  await arriveAt('/seeker/discover');
  expect(server.inputsOf('POST /auth/passkey/verify')).toEqual([
    { body: { challengeId: 'c', credential: { id: 'key' } } },
  ]);
});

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
