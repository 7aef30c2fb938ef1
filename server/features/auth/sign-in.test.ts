import { expect, test } from 'vitest';
import { addPasskey, signInWithPasskey } from '@/server/features/passkeys/testing/authenticator';
import { tablesHolding } from '@/server/testing/database-dump';
import { aProfile, fromOwnNetwork, newAddress, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();
const WRONG = { status: 400, code: 'wrong_code' };
const LOCKED = { status: 429, code: 'code_locked' };

const ask = (email, locale?, network = fromOwnNetwork()) =>
  server.nobody.call('POST /auth/code', { email, locale }, network);
const verify = (email, fields = {}) =>
  server.nobody.call('POST /auth/verify', { email, code: server.codeFor(email), role: 'seeker', ...fields });
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const guess = (email, count) =>
  times(count, () => verify(email, { code: server.codeFor(email) === '000000' ? '000001' : '000000' }));
const minutesToWait = ({ headers }) => Math.ceil(Number(headers.get('retry-after')) / 60);

async function addressWithCode() {
  const email = newAddress();
  await ask(email);
  return email;
}

test('an address and a code work as people type them, and the role never changes', async () => {
  const { id } = await signIn(server, 'employer', 'jo@müller.example');
  await ask('  JO@Müller.Example ');
  const code = server.codeFor('jo@müller.example').replace(/^.../, ' $& ');
  expect((await verify('Jo@MÜLLER.example', { code, role: 'seeker' })).body.user).toMatchObject({
    id,
    role: 'employer',
  });
});

test('an address and its punycode are one account, with one code, one lock and one bar', async () => {
  const [umlaut, punycode] = ['a@müller.example', 'a@xn--mller-kva.example'];
  const user = await signIn(server, 'seeker', umlaut);
  await ask(punycode);
  expect(await ask(umlaut)).toMatchObject({ code: 'resend_too_soon' });
  const withPunycode = () => verify(punycode, { code: server.codeFor(umlaut) });
  expect((await withPunycode()).body.user).toMatchObject({ id: user.id, email: umlaut });

  await user.ok('PUT /me/profile', aProfile());
  await user.ok('DELETE /me');
  await ask(punycode);
  expect(await withPunycode()).toMatchObject({ code: 'account_deleted' });
  await guess(umlaut, 5);
  expect(await withPunycode()).toMatchObject(LOCKED);
});

test('accounts and bars that lie under the punycode are found, and twins each keep their own', async () => {
  const enter = async (email) => {
    await ask(email);
    return verify(email, { code: server.codeFor(email.replace('xn--mller-kva', 'müller')) });
  };
  const store = async (email) => {
    const { id } = await signIn(server, 'seeker');
    await server.rows('update users set email = $1 where id = $2', [email, id]);
    return id;
  };
  const first = await store('b@xn--mller-kva.example');
  expect((await enter('b@müller.example')).body.user.id).toBe(first);
  const twin = await store('b@müller.example');
  expect((await enter('b@müller.example')).body.user.id).toBe(twin);
  expect((await enter('b@xn--mller-kva.example')).body.user.id).toBe(first);

  await server.rows(`insert into deleted_addresses values ($1, now() + interval '9 days')`, [
    server.ctx.keys.hash('address', 'c@xn--mller-kva.example'),
  ]);
  expect(await enter('c@müller.example')).toMatchObject({ code: 'account_deleted' });
});

test('an address that looks like an encoded word is none', async () => {
  expect((await ask('=?utf-8?q?mira?=@kannwas.example')).body.error.fields).toEqual({ email: 'email' });
});

test('known and unknown addresses get the same answers', async () => {
  for (const email of [(await signIn(server, 'seeker')).email, newAddress()]) {
    expect(await guess(email, 1)).toMatchObject([WRONG]);
    expect(await ask(email)).toMatchObject({ status: 204 });
    expect(await guess(email, 1)).toMatchObject([WRONG]);
  }
});

test('a new address without a role is asked for one, and its code stays valid', async () => {
  const email = await addressWithCode();
  expect(await verify(email, { role: undefined })).toMatchObject({ status: 400, code: 'role_required' });
  expect((await verify(email, { role: 'employer' })).body.user).toMatchObject({ email, role: 'employer' });
});

test('a code works once, and neither it nor a new address is stored in the clear', async () => {
  const email = await addressWithCode();
  expect(await tablesHolding(server, email)).toEqual([]);
  expect(await tablesHolding(server, server.codeFor(email))).not.toContain('sign_in_codes');
  const answers = await times(3, () => verify(email));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a code is valid for ten minutes', async () => {
  const [prompt, late] = [await addressWithCode(), await addressWithCode()];
  server.advance({ minutes: 9, seconds: 30 });
  expect(await verify(prompt)).toMatchObject({ status: 200 });
  server.advance({ seconds: 30 });
  expect(await verify(late)).toMatchObject(WRONG);
});

test('a resend waits a minute while an unused code is out, and replaces that code', async () => {
  const email = newAddress();
  const answers = await times(3, () => ask(email));
  expect(answers.map(({ code }) => code).sort()).toEqual(['resend_too_soon', 'resend_too_soon', undefined]);
  const code = server.codeFor(email);

  server.advance({ seconds: 60 });
  await ask(email);
  expect(await verify(email, { code })).toMatchObject(WRONG);
  expect(await verify(email)).toMatchObject({ status: 200 });
  expect(await ask(email)).toMatchObject({ status: 204 });
});

test('five wrong tries, counted across resends and in parallel, lock codes for 15 minutes', async () => {
  const email = await addressWithCode();
  await guess(email, 2);
  server.advance({ seconds: 60 });
  await ask(email);
  expect((await guess(email, 50)).filter(({ code }) => code === 'wrong_code')).toHaveLength(3);

  const rightCode = await verify(email);
  expect(rightCode).toMatchObject(LOCKED);
  expect(minutesToWait(rightCode)).toBe(15);
  expect(await ask(email)).toMatchObject(LOCKED);

  server.advance({ minutes: 15 });
  await ask(email);
  expect(await verify(email)).toMatchObject({ status: 200 });
});

test('the wrong try that starts a lock says how long it lasts', async () => {
  const email = await addressWithCode();
  expect((await guess(email, 4)).map(minutesToWait)).toEqual([0, 0, 0, 0]);
  expect((await guess(email, 1)).map(minutesToWait)).toEqual([15]);
});

test('twenty wrong tries lock codes for the day, but neither passkeys nor live sessions', async () => {
  const user = await signIn(server, 'seeker');
  const { device } = await addPasskey(user);
  for (let round = 0; round < 4; round++) {
    server.advance({ minutes: 15 });
    await ask(user.email);
    await guess(user.email, 5);
  }
  expect(minutesToWait(await ask(user.email))).toBe(24 * 60);
  expect(await user.call('GET /me')).toMatchObject({ status: 200 });
  expect(await signInWithPasskey(server, device)).toMatchObject({ status: 200 });

  server.advance({ days: 1 });
  await ask(user.email);
  await guess(user.email, 4);
  expect(await verify(user.email)).toMatchObject({ status: 200 });
});

test("the mail is in the language asked for, else the account's, else German", async () => {
  const { email } = await signIn(server, 'seeker', newAddress(), 'en');
  await ask(email);
  await ask(newAddress());
  server.advance({ seconds: 60 });
  await ask(email, 'de');
  const [english, german] = ['is your Kannwas code', 'ist dein Code für Kannwas'];
  expect(server.mail.sent.slice(-4).map(({ subject }) => subject.slice(7))).toEqual([
    english,
    english,
    german,
    german,
  ]);
});

test("a chosen language outranks another device's default", async () => {
  const user = await signIn(server, 'seeker', newAddress(), 'de');
  expect(await user.ok('PATCH /me', { notifyMessages: false })).toMatchObject({ localeChosen: false });
  await user.ok('PATCH /me', { locale: 'en' });
  const secondDevice = await signIn(server, 'seeker', user.email, 'de');
  expect(server.mail.sent.at(-1).subject).toContain('is your Kannwas code');
  expect(await secondDevice.ok('GET /me')).toMatchObject({ locale: 'en', localeChosen: true });
});

test('one network gets 100 codes an hour, whatever a caller writes before the proxy does', async () => {
  const inClassroom = (seat) => ({ 'x-forwarded-for': `198.51.100.${seat}, 2001:db8:ffff:1::${seat}` });
  const answers = await times(101, (seat) => ask(newAddress(), 'de', inClassroom(seat)));
  expect(answers.filter(({ status }) => status !== 204)).toMatchObject([
    { status: 429, code: 'rate_limited' },
  ]);
  expect(await ask(newAddress())).toMatchObject({ status: 204 });
  expect(await tablesHolding(server, '2001:db8')).toEqual([]);
});
