import { createTransport } from 'nodemailer';
import { type Config, isLoopback } from '@/server/config';
import type { Mailer } from './mailer';

// A sign-in waits for its mail, and the app gives up after 15 s.
const STEP_TIMEOUT_MS = 6000;

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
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
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: 2 * STEP_TIMEOUT_MS,
  });

  return {
    send: async ({ to, oneClickUnsubscribeUrl, ...content }) => {
      await transport.sendMail({
        ...content,
        from: mailFrom,
        to: { name: '', address: to },
        textEncoding: 'quoted-printable',
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(oneClickUnsubscribeUrl && {
            'List-Unsubscribe': `<${oneClickUnsubscribeUrl}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }),
        },
      });
    },
  };
}
