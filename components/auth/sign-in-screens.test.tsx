import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import * as passkeys from 'react-native-passkeys';
import { arriveAt, press, renderApp, SEEKER, tokenOf } from '@/components/testing/render-app';
import { ApiError } from '@/lib/api/api-error';
import { forgetPendingSignIn } from '@/stores/pending-sign-in';

const EMAIL = 'mira@example.org';

const signedIn = () => ({ token: tokenOf(SEEKER), user: SEEKER });
const replies = { 'POST /auth/code': undefined, 'POST /auth/verify': signedIn };
const refusal = (code, details?) => () => Promise.reject(new ApiError(code, details));
const storedTexts = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function askForCode() {
  await type('E-mail address', ' Mira@Example.org ');
  await press('Send code');
}

/** Leaves the storage as it is, and nothing in memory. */
async function closeApp() {
  await cleanupAsync();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await act(async () => forgetPendingSignIn());
  await AsyncStorage.multiSet(stored);
}

beforeEach(forgetPendingSignIn);

test('sign-up names the role and lets it be switched, and the token goes to the keychain', async () => {
  const server = await renderApp('/', { replies });
  await press(/I'm hiring/);
  await screen.findByText('Employer account');
  await press('Switch');
  await askForCode();
  await screen.findByText('Job seeker account');
  await type('Code', '123456');

  await arriveAt('/seeker/discover');
  expect(server.inputsOf('POST /auth/verify')).toEqual([
    { body: { email: EMAIL, code: '123456', role: 'seeker' } },
  ]);
  expect(await SecureStore.getItemAsync('token')).toMatch(/^e30\./);
});

test('the code step outlives a restart, with its role, and is forgotten after the sign-in', async () => {
  await renderApp('/sign-in?role=seeker', { replies });
  await askForCode();
  await closeApp();

  const server = await renderApp('/', { replies });
  await type('Code', '123456');
  await arriveAt('/seeker/discover');
  expect(server.inputsOf('POST /auth/code')).toEqual([]);
  expect(server.inputsOf('POST /auth/verify')).toMatchObject([{ body: { email: EMAIL, role: 'seeker' } }]);
  expect(await AsyncStorage.getItem('pending-sign-in')).not.toContain(EMAIL);
});

test('once the code has expired, a restart opens Welcome and forgets the address', async () => {
  await renderApp('/sign-in', { replies });
  await askForCode();
  await closeApp();
  expect(await storedTexts()).toContain(EMAIL);

  const { state, version } = JSON.parse(await AsyncStorage.getItem('pending-sign-in'));
  state.pending.expiresAt -= 11 * 60_000;
  await AsyncStorage.setItem('pending-sign-in', JSON.stringify({ state, version }));
  await renderApp('/');
  await arriveAt('/welcome');
  expect(await storedTexts()).not.toContain(EMAIL);
});

test('a typo is sent once however it is submitted, and a code that got no answer is sent again', async () => {
  const server = await renderApp('/sign-in', {
    replies: { ...replies, 'POST /auth/verify': refusal('wrong_code') },
  });
  await askForCode();
  await type('Code', '111111');
  await press('Sign in');
  await type('Code', '111 111');
  await screen.findByText('The code is wrong or has expired.');

  server.replies['POST /auth/verify'] = refusal('offline');
  await type('Code', '123456');
  await screen.findByText(/This needs a connection/);
  server.replies['POST /auth/verify'] = signedIn;
  await press('Sign in');
  await arriveAt('/seeker/discover');
  expect(server.inputsOf('POST /auth/verify').map(({ body }) => body.code)).toEqual([
    '111111',
    '123456',
    '123456',
  ]);
});

test.each([
  ['code_locked', 20, 'Too many wrong codes. Try again in a minute.'],
  ['code_locked', 899, 'Too many wrong codes. Try again in 15 minutes.'],
  ['wrong_code', 86_400, 'The code is wrong or has expired. Try again in 24 hours.'],
  ['account_deleted', 29.5 * 86_400, 'This account has been deleted. Try again in 30 days.'],
])('%s for %i s says how long it lasts', async (code, retryAfterSeconds, text) => {
  await renderApp('/sign-in', {
    replies: { ...replies, 'POST /auth/verify': refusal(code, { retryAfterSeconds }) },
  });
  await askForCode();
  await type('Code', '123456');
  expect(await screen.findByText(text)).toBeTruthy();
});

test('a refused address is to be checked, and a late mail leaves room for its code and for another', async () => {
  const server = await renderApp('/sign-in', { replies: { 'POST /auth/code': refusal('address_refused') } });
  await askForCode();
  await screen.findByText(/Check the address/);

  server.replies['POST /auth/code'] = refusal('mail_delayed');
  await press('Send code');
  await screen.findByText(/The e-mail to mira@example.org is delayed/);
  expect(screen.getByLabelText('Code')).toBeTruthy();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled());
});

test.each([
  [{ code: 'Passkey Get', message: 'NoCredentials' }, /There is no passkey for Kannwas on this device/],
  [{ code: 'Passkey Get', message: 'UserCancelled' }, /No passkey on this device\?/],
  [{ code: 'ERR_USER_CANCELLED' }, /No passkey on this device\?/],
  [{ code: 'ERR_BIOMETRIC' }, /needs Face ID or Touch ID/],
])(
  'a passkey sheet that ends in %j points to the code, and a confirmed one signs in',
  async (failure, text) => {
    const server = await renderApp('/welcome', {
      replies: {
        'POST /auth/passkey/options': { challengeId: 'c', options: {} },
        'POST /auth/passkey/verify': signedIn,
      },
    });
    passkeys.get
      .mockRejectedValueOnce(Object.assign(new Error(), failure))
      .mockResolvedValueOnce({ id: 'key' });
    await press('Use a passkey');
    await screen.findByText(text);

    await press('Use a passkey');
    await arriveAt('/seeker/discover');
    expect(server.inputsOf('POST /auth/passkey/verify')).toEqual([
      { body: { challengeId: 'c', credential: { id: 'key' } } },
    ]);
  },
);
