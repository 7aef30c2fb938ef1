import { expect, onTestFinished, test } from 'vitest';
import { startSmtpInbox } from '@/dev/smtp-inbox';
import { addPasskey } from '@/server/features/passkeys/testing/authenticator';
import { createSmtpMailer } from '@/server/mail/smtp-mailer';
import { smtpReply } from '@/server/mail/testing/smtp-reply';
import { letTimePass } from '@/server/testing/background';
import { fromOwnNetwork, newAddress, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const ask = (email) => server.nobody.call('POST /auth/code', { email }, fromOwnNetwork());
const verify = (email, code) => server.nobody.call('POST /auth/verify', { email, code, role: 'seeker' });

async function mailThroughSmtp(options) {
  const inbox = await startSmtpInbox(options);
  onTestFinished(inbox.close);
  server.mail.send = createSmtpMailer({ ...server.ctx.config, smtpUrl: inbox.url }).send;
  return inbox;
}

/** A mail server that answers a recipient only when the test says so. */
async function mailThroughStallingSmtp() {
  const waiting = [];
  const inbox = await mailThroughSmtp({ onRcptTo: (_to, _session, answer) => waiting.push(answer) });
  const untilStalled = () => expect.poll(() => waiting.length).toBeGreaterThan(0);
  const answer = (refusal?) => untilStalled().then(() => waiting.shift()(refusal));
  return { ...inbox, untilStalled, answer };
}

test('thirty people get their codes through a mail server that allows three connections', async () => {
  const inbox = await mailThroughSmtp({ maxClients: 3 });
  const addresses = Array.from({ length: 30 }, newAddress);
  expect(await Promise.all(addresses.map(ask))).toMatchObject(Array(30).fill({ status: 204 }));
  expect(inbox.mails.map(({ to }) => to).sort()).toEqual(addresses.sort());
});

test.each([
  ['the recipient for good', 'onRcptTo', 550, { status: 400, code: 'address_refused' }],
  ['the recipient for now', 'onRcptTo', 451, { status: 503, code: 'mail_unavailable' }],
  ['our sender', 'onMailFrom', 550, { status: 503, code: 'mail_unavailable' }],
])('a mail server that refuses %s is reported as such, each time', async (_case, step, code, told) => {
  await mailThroughSmtp({ [step]: (_address, _session, answer) => answer(smtpReply(code)) });
  const email = newAddress();
  expect([await ask(email), await ask(email)]).toMatchObject([told, told]);
});

test('a mail that stalls is called late before the app gives up, and its code works beside a newer one', async () => {
  const smtp = await mailThroughStallingSmtp();
  const email = newAddress();
  expect(await ask(email)).toMatchObject({ status: 503, code: 'mail_delayed' });
  await smtp.answer();
  const lateCode = await smtp.codeFor(email);

  const [again] = await Promise.all([ask(email), smtp.answer()]);
  expect(again).toMatchObject({ status: 204 });
  expect(smtp.mails).toHaveLength(2);
  expect(await verify(email, lateCode)).toMatchObject({ status: 200 });
});

test('a request behind one that fails sends a code of its own', async () => {
  const smtp = await mailThroughStallingSmtp();
  const email = newAddress();
  const first = ask(email);
  await smtp.untilStalled();
  const second = server.nobody.call('POST /auth/code', { email, locale: 'en' });
  await expect.poll(() => server.rows(`select from sign_in_codes where locale = 'en'`)).toHaveLength(1);

  await smtp.answer(smtpReply(451));
  await smtp.answer();
  expect([await first, await second]).toMatchObject([{ code: 'mail_unavailable' }, { status: 204 }]);
  expect(await verify(email, await smtp.codeFor(email))).toMatchObject({ status: 200 });
});

test('a resend that fails leaves the delivered code valid', async () => {
  const smtp = await mailThroughStallingSmtp();
  const email = newAddress();
  await Promise.all([ask(email), smtp.answer()]);
  server.advance({ seconds: 60 });
  const [resend] = await Promise.all([ask(email), smtp.answer(smtpReply(451))]);
  expect(resend).toMatchObject({ code: 'mail_unavailable' });
  expect(await verify(email, await smtp.codeFor(email))).toMatchObject({ status: 200 });
});

test.each([
  [550, 1],
  [451, 2],
])('a queued mail that is once answered with %i is tried %i times', async (code, expectedTries) => {
  const user = await signIn({ url: server.url, codeFor: (await mailThroughSmtp({})).codeFor }, 'seeker');
  let tries = 0;
  await mailThroughSmtp({
    onRcptTo: (_to, _session, answer) => answer(++tries === 1 ? smtpReply(code) : null),
  });
  await addPasskey(user);
  await letTimePass(server, { hours: 1 });
  await letTimePass(server, { hours: 1 });
  expect(tries).toBe(expectedTries);
});
