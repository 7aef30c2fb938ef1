import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback, LOOPBACK } from '@/dev/loopback';
import { startSmtpInbox } from '@/dev/smtp-inbox';
import { isLoopback } from '@/server/config';
import { createSmtpMailer } from './smtp-mailer';

vi.mock('@/server/config', { spy: true });

const MAIL = {
  to: 'mira@kannwas.example',
  subject: 'Grüße 👋',
  text: 'Schön, dass du da bist.',
  html: '<p>Schön</p>',
};

const send = (smtpUrl, fields = {}) =>
  createSmtpMailer({ smtpUrl, mailFrom: 'Kannwas <post@kannwas.example>' }).send({ ...MAIL, ...fields });

async function delivered(fields) {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  await send(inbox.url, fields);
  return inbox.mails;
}

/** Its certificate is the package's own, which nobody trusts. */
async function serverWithLogin(options) {
  const logins = [];
  const smtp = new SMTPServer({
    ...options,
    logger: false,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: logins.push({ username, password }) }),
    onData: (stream, _session, done) => stream.resume().on('end', done),
  }).on('error', () => {});
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return {
    logins,
    address: `post%40kannwas:p%2Fw%C3%B6rt@${LOOPBACK}:${await listenOnLoopback(smtp.server)}`,
  };
}

test('a mail arrives with its text, its sender and one-click unsubscribing', async () => {
  expect(await delivered({ oneClickUnsubscribeUrl: 'https://kannwas.example/off' })).toMatchObject([
    {
      to: MAIL.to,
      subject: MAIL.subject,
      text: expect.stringContaining(MAIL.text),
      html: expect.stringContaining(MAIL.html),
      headers: {
        from: 'Kannwas <post@kannwas.example>',
        'list-unsubscribe': '<https://kannwas.example/off>',
        'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
      },
    },
  ]);
});

test('a line break in a subject adds no header and no recipient', async () => {
  const mails = await delivered({ subject: 'Hello\r\nBcc: other@kannwas.example' });
  expect(mails).toMatchObject([{ to: MAIL.to }]);
  expect(mails[0].headers).not.toHaveProperty('bcc');
});

test("the URL's user and password are decoded", async () => {
  const { address, logins } = await serverWithLogin({});
  await send(`smtp://${address}`);
  expect(logins).toEqual([{ username: 'post@kannwas', password: 'p/wört' }]);
});

test.each([
  ['offers no TLS', 'smtp', { disabledCommands: ['STARTTLS'] }],
  ['upgrades with an untrusted certificate', 'smtp', {}],
  ['starts with an untrusted certificate', 'smtps', { secure: true }],
])('beyond loopback, a server that %s gets neither password nor mail', async (_case, scheme, options) => {
  const { address, logins } = await serverWithLogin(options);
  vi.mocked(isLoopback).mockReturnValueOnce(false);
  await expect(send(`${scheme}://${address}?ignoreTLS=true&tls.rejectUnauthorized=false`)).rejects.toThrow(
    /STARTTLS|certificate/,
  );
  expect(logins).toEqual([]);
});
