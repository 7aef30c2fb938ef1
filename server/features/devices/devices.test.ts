import { jwtDecode } from 'jwt-decode';
import { expect, test } from 'vitest';
import { newMatch, newSeeker, say, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

test("a session's id ends that session and no other, however often it is sent", async () => {
  const phone = await newSeeker(server);
  const laptop = await signIn(server, 'seeker', phone.email);
  const socket = await phone.connect();

  for (const sessionId of [jwtDecode(phone.token).sid, jwtDecode(phone.token).sid, phone.id])
    await server.nobody.ok('POST /auth/revoke', { sessionId });

  expect(await phone.call('GET /me')).toMatchObject({ status: 401 });
  expect(await laptop.call('GET /me')).toMatchObject({ status: 200 });
  await expect.poll(() => socket.connected).toBe(false);
});

test('an account counts as deleted once it is, and not when it is only signed out', async () => {
  const phone = await newSeeker(server);
  const status = () => server.nobody.ok('POST /auth/account-status', { userId: phone.id });
  await phone.ok('POST /auth/sign-out');
  expect(await status()).toEqual({ deleted: false });

  await (await signIn(server, 'seeker', phone.email)).ok('DELETE /me');
  expect(await status()).toEqual({ deleted: true });
});

test('a refusing ack names its status, for apps that do not know its code', async () => {
  const { seeker, conversationId } = await newMatch(server);
  await seeker.ok(`POST /conversations/${conversationId}/end`);
  expect(await say(seeker, conversationId, 'Hello?')).toMatchObject({ error: { status: 403 } });
});
