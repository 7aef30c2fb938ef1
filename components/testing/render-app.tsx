import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { randomUUID } from 'node:crypto';
import * as passkeys from 'react-native-passkeys';
import { useToasts } from '@/lib/device/toast';
import { clearToken, storeToken } from '@/lib/device/token-storage';
import { useAuth } from '@/stores/auth';
import { usePreferences } from '@/stores/preferences';
import { useWantedScreen } from '@/stores/wanted-screen';
import { fakeServer } from './fake-server';

export const NOW = '2027-01-07T09:00:00.000Z';

export const pageOf = (...items) => ({ items, nextCursor: null });

const user = {
  authId: 'auth',
  locale: 'en',
  notifyApplications: true,
  notifyMessages: true,
  notifyByEmail: true,
  createdAt: NOW,
  profile: null,
  company: null,
};
const place = { placeLabel: 'Leipzig', lat: 51.34, lng: 12.375 };

export const SEEKER = {
  ...user,
  id: 'seeker',
  role: 'seeker',
  email: 'seeker@example.org',
  profile: {
    ...place,
    userId: 'seeker',
    firstName: 'Mira',
    skills: ['forklift', 'order-picking', 'packing'],
    areas: ['logistics'],
    jobType: 'both',
    radiusKm: 25,
    paused: false,
    updatedAt: NOW,
  },
};

export const EMPLOYER = {
  ...user,
  id: 'employer',
  role: 'employer',
  email: 'employer@example.org',
  company: {
    ...place,
    id: 'company',
    ownerUserId: 'employer',
    name: 'Auenlager GmbH',
    description: '',
    logoUrl: null,
    branches: [],
    address: 'Markt 1, 04109 Leipzig',
  },
};

export function tokenOf({ id, role }) {
  const claims = { sub: id, sid: randomUUID(), role, iat: Date.now() / 1000 };
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.unsigned`;
}

afterEach(async () => {
  await cleanupAsync();
  await act(() => jest.runOnlyPendingTimersAsync());
  await clearToken();
  useAuth.setState(useAuth.getInitialState());
  useWantedScreen.setState({ wanted: null });
  useToasts.setState({ toasts: [] });
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
});

/** Cold-starts the whole app on a path, signed in if `as` is given, and gives the fake server. */
export async function renderApp(path, { as, replies } = {}) {
  Object.assign(fakeServer, {
    calls: [],
    sockets: [],
    replies: {
      'GET /me': as,
      'GET /me/badges': { unreadMessages: 0, applications: 0 },
      'GET /conversations': pageOf(),
      'GET /applications': pageOf(),
      'GET /saved-jobs': pageOf(),
      'PUT /push-tokens': undefined,
      'POST /auth/revoke': undefined,
      'POST /auth/account-status': { deleted: false },
      ...replies,
    },
  });
  if (as) await storeToken(tokenOf(as));
  SplashScreen.hide.mockClear();
  renderRouter('./app', { initialUrl: path });
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  return fakeServer;
}

/** Presses the last control of that name, which is a dialog's when one is open. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export const arriveAt = (path) => waitFor(() => expect(screen).toHavePathname(path));

/** From Welcome, with a passkey. */
export async function signInAs(user) {
  Object.assign(fakeServer.replies, {
    'GET /me': user,
    'POST /auth/passkey/options': { options: {} },
    'POST /auth/passkey/verify': { token: tokenOf(user), user },
  });
  passkeys.get.mockResolvedValueOnce({ response: {} });
  await press('Use a passkey');
}

/** Closes the app and starts it again with what the device has stored. */
export async function restartApp(path, replies) {
  await cleanupAsync();
  return renderApp(path, { replies: { 'GET /me': fakeServer.replies['GET /me'], ...replies } });
}

/** In steps, since React renders only at the end of an `act`. */
export async function wait(ms) {
  for (let left = ms; left > 0; left -= 50)
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 50)));
}

/** All keys and values on the device, once the cache has been saved. */
export async function storedText() {
  await wait(2000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
