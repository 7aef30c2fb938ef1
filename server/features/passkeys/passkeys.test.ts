import { verifyRegistrationResponse } from '@simplewebauthn/server';
import { expect, test, vi } from 'vitest';
import { letTimePass } from '@/server/testing/background';
import { createClient } from '@/server/testing/client';
import { fromOwnNetwork, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { addPasskey, createAuthenticator, signInWithPasskey } from './testing/authenticator';

vi.mock('@simplewebauthn/server', { spy: true });

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID = { origin: `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}` };
const REFUSED = { status: 400, code: 'passkey_refused' };
const UNKNOWN = { status: 400, code: 'passkey_unknown' };
const TOO_OLD = { status: 403, code: 'sign_in_too_old' };

const server = testServer({
  APPLE_APP_ID: 'TEAM123456.example.kannwas',
  ANDROID_PACKAGE: 'example.kannwas',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
});

test('a passkey is added, signs in without an address, and stops working once removed', async () => {
  const user = await signIn(server, 'seeker');
  const { device, body: passkey } = await addPasskey(user);
  expect(await user.items('/me/passkeys')).toEqual([{ ...passkey, name: 'My phone', lastUsedAt: null }]);

  const { body } = await signInWithPasskey(server, device);
  expect(await createClient(server.url, body.token).ok('GET /me')).toMatchObject({ id: user.id });
  expect(await user.items('/me/passkeys')).toMatchObject([{ lastUsedAt: expect.any(String) }]);

  await user.ok(`DELETE /me/passkeys/${passkey.id}`);
  expect(await signInWithPasskey(server, device)).toMatchObject(UNKNOWN);
});

test('an older session adds a passkey only after a new code, whatever other sessions do', async () => {
  const user = await signIn(server, 'seeker');
  server.advance({ minutes: 14 });
  const early = createAuthenticator().create(await user.ok('POST /me/passkeys/options'));
  server.advance({ minutes: 1 });
  await user.ok('POST /auth/refresh');
  await signIn(server, 'seeker', user.email);
  expect(await user.call('POST /me/passkeys/options')).toMatchObject(TOO_OLD);
  expect(await user.call('POST /me/passkeys', { ...early, name: 'Key' })).toMatchObject(TOO_OLD);

  const stranger = await signIn(server, 'seeker');
  for (const { email } of [user, stranger]) await server.nobody.ok('POST /auth/code', { email });
  const confirm = ({ email }) => user.call('POST /auth/confirm', { code: server.codeFor(email) });
  expect(await confirm(stranger)).toMatchObject({ code: 'wrong_code' });
  expect(await user.call('POST /me/passkeys/options')).toMatchObject(TOO_OLD);
  expect(await confirm(user)).toMatchObject({ status: 204 });
  expect(await addPasskey(user)).toMatchObject({ status: 200 });
});

test('the owner is mailed of each new passkey, even with notification mails off', async () => {
  const user = await signIn(server, 'seeker');
  await user.ok('PATCH /me', { notifyByEmail: false });
  await Promise.all([addPasskey(user), addPasskey(user)]);
  await letTimePass(server, { seconds: 1 });
  const mail = {
    subject: 'A new passkey for your account',
    text: expect.stringContaining('/account/passkeys'),
  };
  expect(server.mail.sent.filter(({ to }) => to === user.email).slice(1)).toMatchObject([mail, mail]);
});

test("signing out everywhere removes the user's passkeys if asked to", async () => {
  const [user, other] = [await signIn(server, 'seeker'), await signIn(server, 'seeker')];
  const [own, foreign] = [await addPasskey(user), await addPasskey(other)];
  await user.ok('POST /auth/sign-out-everywhere');
  const { token } = (await signInWithPasskey(server, own.device)).body;

  await createClient(server.url, token).ok('POST /auth/sign-out-everywhere', { removePasskeys: true });
  expect(await signInWithPasskey(server, own.device)).toMatchObject(UNKNOWN);
  expect(await signInWithPasskey(server, foreign.device)).toMatchObject({ status: 200 });
});

test('the options ask for a discoverable, verified credential that the device does not hold yet', async () => {
  const user = await signIn(server, 'employer');
  const { device } = await addPasskey(user);
  expect((await user.ok('POST /me/passkeys/options')).options).toMatchObject({
    rp: { id: 'localhost' },
    attestation: 'none',
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    excludeCredentials: [{ id: device.id.toString('base64url') }],
  });
  const { options } = await server.nobody.ok('POST /auth/passkey/options');
  expect(options.userVerification).toBe('required');
  expect(options.allowCredentials).toBeUndefined();
});

test("the Android app's origin is accepted", async () => {
  const { device } = await addPasskey(await signIn(server, 'seeker'), undefined, ANDROID);
  expect(await signInWithPasskey(server, device, ANDROID)).toMatchObject({ status: 200 });
});

test.each([
  { verified: false },
  { origin: 'https://kannwas.example' },
  { origin: 'android:apk-key-hash:another' },
  { rpId: 'kannwas.example' },
])('an answer with %o adds no passkey and signs nobody in', async (bent) => {
  const user = await signIn(server, 'seeker');
  expect(await addPasskey(user, undefined, bent)).toMatchObject(REFUSED);
  const { device } = await addPasskey(user);
  expect(await signInWithPasskey(server, device, bent)).toMatchObject(REFUSED);
});

test.each(['packed', 'android-key'])(
  'certificates in a %s attestation are refused unread',
  async (format) => {
    vi.mocked(verifyRegistrationResponse).mockClear();
    const user = await signIn(server, 'seeker');
    expect(
      await addPasskey(user, undefined, { format, statement: [['x5c', [new Uint8Array(8)]]] }),
    ).toMatchObject(REFUSED);
    await addPasskey(user);
    expect(verifyRegistrationResponse).toHaveBeenCalledOnce();
  },
);

test('another key under a known credential id neither signs in nor replaces the passkey', async () => {
  const user = await signIn(server, 'seeker');
  const { device } = await addPasskey(user);
  const impostor = createAuthenticator(device.id);
  expect(await signInWithPasskey(server, impostor)).toMatchObject(REFUSED);
  expect(await addPasskey(await signIn(server, 'seeker'), impostor)).toMatchObject(REFUSED);
  expect((await signInWithPasskey(server, device)).body.user.id).toBe(user.id);
});

test('a counter that does not rise gives a cloned key away', async () => {
  const { device } = await addPasskey(await signIn(server, 'seeker'));
  expect(await signInWithPasskey(server, device, { counter: 7 })).toMatchObject({ status: 200 });
  expect(await signInWithPasskey(server, device, { counter: 7 })).toMatchObject(REFUSED);
});

test('a challenge works once, and for five minutes', async () => {
  const { device } = await addPasskey(await signIn(server, 'seeker'));
  const newChallenge = () => server.nobody.ok('POST /auth/passkey/options');
  const answer = (challenge, bent?) =>
    server.nobody.call('POST /auth/passkey/verify', device.get(challenge, bent));

  const replayed = await newChallenge();
  const replays = await Promise.all([1, 2, 3].map(() => answer(replayed)));
  expect(replays.map(({ status }) => status).sort()).toEqual([200, 400, 400]);

  const failed = await newChallenge();
  await answer(failed, { verified: false });
  expect(await answer(failed)).toMatchObject(REFUSED);

  const old = await newChallenge();
  server.advance({ minutes: 5 });
  expect(await answer(old)).toMatchObject(REFUSED);
});

test('a challenge serves only the user who asked for it', async () => {
  const [asker, other] = [await signIn(server, 'seeker'), await signIn(server, 'seeker')];
  const answer = {
    ...createAuthenticator().create(await asker.ok('POST /me/passkeys/options')),
    name: 'Key',
  };
  expect(await other.call('POST /me/passkeys', answer)).toMatchObject(REFUSED);
  expect(await asker.call('POST /me/passkeys', answer)).toMatchObject({ status: 200 });
});

test('a user holds twenty passkeys at most', async () => {
  const user = await signIn(server, 'seeker');
  const early = createAuthenticator().create(await user.ok('POST /me/passkeys/options'));
  await Promise.all(Array.from({ length: 20 }, () => addPasskey(user)));
  const full = { status: 400, body: { error: { fields: { passkeys: 'too_many:20' } } } };
  expect(await user.call('POST /me/passkeys/options')).toMatchObject(full);
  expect(await user.call('POST /me/passkeys', { ...early, name: 'Key' })).toMatchObject(full);
});

test("both public routes count against the network's sign-in limit", async () => {
  const network = fromOwnNetwork();
  await server.rows('delete from rate_limits');
  const challenge = await server.nobody.ok('POST /auth/passkey/options', undefined, network);
  await server.rows('update rate_limits set points = 600');
  const limited = { status: 429, code: 'rate_limited' };
  expect(await server.nobody.call('POST /auth/passkey/options', undefined, network)).toMatchObject(limited);
  const answer = createAuthenticator().get(challenge);
  expect(await server.nobody.call('POST /auth/passkey/verify', answer, network)).toMatchObject(limited);
});

test('the association files name the configured apps', async () => {
  expect(await server.nobody.ok('GET /.well-known/apple-app-site-association')).toMatchObject({
    webcredentials: { apps: ['TEAM123456.example.kannwas'] },
  });
  expect(await server.nobody.ok('GET /.well-known/assetlinks.json')).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'example.kannwas',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
