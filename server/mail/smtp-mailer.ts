import { clearTimeout, setTimeout } from 'node:timers';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport, type NodemailerError, type SendMailOptions } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import pLimit, { type LimitFunction } from 'p-limit';
import { type Config, isLoopback } from '@/server/config';
import { type Mail, type Mailer, MailRefused } from './mailer';

// Beside those for bulk mail. Background jobs take two at most, so one is always left to sign-in codes.
const CONNECTIONS = 3;
const HELD_BACK = { connections: 2, forMs: 60_000 };
// Providers count connections across all our processes, so an idle one soon makes room.
const IDLE_CONNECTION_MS = 1000;
const CONNECT_TIMEOUT_MS = 6000;
const REPLY_TIMEOUT_MS = 20_000;
const SEND_TIMEOUT_MS = 60_000;
const BUSY = { responseCode: 421, pauseMs: 500 };
const ENCODED_WORD_LENGTH = 52;

/** Nodemailer passes an encoded word (RFC 2047) on as it is, and the reader's mail program would decode it. */
function asHeaderText(text: string): string {
  return text.includes('=?') ? encodeWord(text.replace(/\s/g, ' '), 'B', ENCODED_WORD_LENGTH) : text;
}

function toMessage({ to, subject, oneClickUnsubscribeUrl, ...content }: Mail): SendMailOptions {
  return {
    ...content,
    to: { name: '', address: to },
    subject: asHeaderText(subject),
    textEncoding: 'quoted-printable',
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(oneClickUnsubscribeUrl && {
        'List-Unsubscribe': `<${oneClickUnsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}

/** A refused login or sender is not among these: the operator can mend it, and the mail then goes out. */
function isRefusedForGood({ command, responseCode = 0 }: NodemailerError): boolean {
  return (command === 'RCPT TO' || command === 'DATA') && (responseCode === 501 || responseCode >= 550);
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
  alertConnections,
}: Pick<Config, 'smtpUrl' | 'mailFrom' | 'alertConnections'>): Mailer {
  const url = new URL(smtpUrl);
  const local = isLoopback(url);
  // Not handed over as a URL, whose query could switch TLS off.
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    pool: true,
    maxConnections: CONNECTIONS + alertConnections,
    idleTimeout: IDLE_CONNECTION_MS,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: REPLY_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });

  const ordinaryLane = pLimit(CONNECTIONS);
  const bulkLane = pLimit(alertConnections);
  let recovery: NodeJS.Timeout | undefined;

  /** A provider that limits connections or mails would otherwise have none left for sign-in codes. */
  function holdBulkBack(): void {
    bulkLane.concurrency = Math.min(alertConnections, HELD_BACK.connections);
    clearTimeout(recovery);
    recovery = setTimeout(() => (bulkLane.concurrency = alertConnections), HELD_BACK.forMs).unref();
  }

  const attempt = (message: SendMailOptions): Promise<unknown> =>
    transport.sendMail(message).catch((error: NodemailerError) => {
      if (isRefusedForGood(error)) throw new MailRefused();
      if (error.command !== 'RCPT TO' || error.responseCode === BUSY.responseCode) holdBulkBack();
      throw error;
    });

  async function submit(lane: LimitFunction, message: SendMailOptions): Promise<void> {
    await lane(attempt, message).catch(async (error: NodemailerError) => {
      if (error.responseCode !== BUSY.responseCode) throw error;
      await sleep(BUSY.pauseMs);
      await submit(lane, message);
    });
  }

  return {
    send: ({ bulk, ...mail }) =>
      submit(bulk ? bulkLane : ordinaryLane, {
        ...toMessage(mail),
        from: mailFrom,
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      }),
  };
}
