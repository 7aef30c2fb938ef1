import fc from 'fast-check';
import { createTransport } from 'nodemailer';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback, LOOPBACK } from '@/dev/loopback';
import { startSmtpInbox } from '@/dev/smtp-inbox';
import { isLoopback } from '@/server/config';
import { MailRefused } from './mailer';
import { createSmtpMailer } from './smtp-mailer';
import { smtpReply } from './testing/smtp-reply';

vi.mock('@/server/config', { spy: true });
vi.mock('nodemailer', { spy: true });

const MAIL = {
  to: 'mira@kannwas.example',
  subject: 'Grüße 👋',
  text: 'Schön, dass du da bist.',
  html: '<p>Schön</p>',
};

const mailerFor = (smtpUrl) =>
  createSmtpMailer({ smtpUrl, mailFrom: 'Kannwas <post@kannwas.example>', alertConnections: 20 });
const send = (smtpUrl, fields = {}) => mailerFor(smtpUrl).send({ ...MAIL, ...fields });

async function delivered(fields) {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  await send(inbox.url, fields);
  return inbox.mails;
}

/** Unless it is given one, its certificate is the package's own, which nobody trusts. */
async function serverWithLogin(options) {
  const logins = [];
  const smtp = new SMTPServer({
    ...options,
    logger: false,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, { secure }, done) =>
      done(password === 'p/wört' ? null : smtpReply(535), {
        user: logins.push({ username, password, secure }),
      }),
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

test('an encoded word in a subject stays text, wherever it stands', async () => {
  const piece = fc.constantFrom(
    '=?utf-8?B?SGFsbG8=?=',
    '=?utf-8?q?a_b?=',
    '=?',
    '?=',
    'Koch',
    'Bäcker 👋',
    '"',
  );
  const subjects = fc
    .sample(fc.array(piece, { minLength: 1 }), { seed: 1, numRuns: 20 })
    .map((pieces) => pieces.join(' '));
  subjects.push('=?utf-8?B?SGFsbG8=?=');
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  await Promise.all(subjects.map((subject) => send(inbox.url, { subject })));
  expect(inbox.mails.map(({ subject }) => subject).sort()).toEqual(subjects.sort());
});

test("the URL's user and password are decoded", async () => {
  const { address, logins } = await serverWithLogin({});
  await send(`smtp://${address}`);
  expect(logins).toMatchObject([{ username: 'post@kannwas', password: 'p/wört' }]);
});

/** Makes the next mailer treat the test's server as a remote one, whose authority is in NODE_EXTRA_CA_CERTS. */
async function trustedCertificate(altName) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [altName] }],
  });
  const nodemailer = await vi.importActual('nodemailer');
  vi.mocked(isLoopback).mockReturnValueOnce(false);
  vi.mocked(createTransport).mockImplementationOnce((options) =>
    nodemailer.createTransport({ ...options, tls: { ...options.tls, ca: cert } }),
  );
  return { cert, key };
}

test.each(['smtp', 'smtps'])('beyond loopback, %s sends password and mail inside TLS', async (scheme) => {
  const certificate = await trustedCertificate({ type: 7, ip: LOOPBACK });
  const { address, logins } = await serverWithLogin({ ...certificate, secure: scheme === 'smtps' });
  await send(`${scheme}://${address}`);
  expect(logins).toEqual([{ username: 'post@kannwas', password: 'p/wört', secure: true }]);
});

test("another host's certificate gets no password", async () => {
  const { address, logins } = await serverWithLogin(
    await trustedCertificate({ type: 2, value: 'other.example' }),
  );
  await expect(send(`smtp://${address}`)).rejects.toThrow('does not match');
  expect(logins).toEqual([]);
});

test("a wrong password is no fault of the recipient's", async () => {
  const { address } = await serverWithLogin({});
  const failure = await send(`smtp://${address.replace('p%2F', '')}`).catch((error) => error);
  expect(failure).toMatchObject({ code: 'EAUTH' });
  expect(failure).not.toBeInstanceOf(MailRefused);
});

test('a message that is refused after its text is refused for good', async () => {
  const inbox = await startSmtpInbox({
    onData: (stream, _session, done) => stream.resume().on('end', () => done(smtpReply(550))),
  });
  onTestFinished(inbox.close);
  await expect(send(inbox.url)).rejects.toBeInstanceOf(MailRefused);
});

test('two processes share a mail server that allows three connections', async () => {
  const inbox = await startSmtpInbox({ maxClients: 3 });
  onTestFinished(inbox.close);
  const mailers = [1, 2].map(() => mailerFor(inbox.url));
  await Promise.all(Array.from({ length: 30 }, (_, index) => mailers[index % 2].send(MAIL)));
  expect(inbox.mails).toHaveLength(30);
});

const sendInBulk = (mailer, length) =>
  Promise.all(Array.from({ length }, () => mailer.send({ ...MAIL, to: 'many@kannwas.example', bulk: true })));

test('bulk mails leave twenty at a time, and another mail passes them while they stall', async () => {
  const stalled = [];
  const inbox = await startSmtpInbox({
    onRcptTo: ({ address }, _session, answer) =>
      address === MAIL.to || inbox.mails.length > 0 ? answer() : stalled.push(answer),
  });
  onTestFinished(inbox.close);
  const mailer = mailerFor(inbox.url);
  const bulk = sendInBulk(mailer, 30);
  await expect.poll(() => stalled.length).toBe(20);
  await mailer.send(MAIL);
  expect(stalled).toHaveLength(20);

  stalled.forEach((answer) => answer());
  await bulk;
  expect(inbox.mails).toHaveLength(31);
});

test('bulk mails leave a connection free at a mail server that allows only three', async () => {
  const stalled = [];
  let passed = false;
  const inbox = await startSmtpInbox({
    maxClients: 3,
    onRcptTo: ({ address }, _session, answer) =>
      address === MAIL.to || passed || inbox.mails.length < 10 ? answer() : stalled.push(answer),
  });
  onTestFinished(inbox.close);
  const mailer = mailerFor(inbox.url);
  const bulk = sendInBulk(mailer, 30);
  await expect.poll(() => stalled.length, { timeout: 10_000 }).toBe(2);
  await mailer.send(MAIL);
  await send(inbox.url);

  passed = true;
  stalled.forEach((answer) => answer());
  await bulk;
  expect(inbox.mails).toHaveLength(32);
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
