import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listenOnLoopback, LOOPBACK } from './loopback';
import { signInCodeIn } from './mail-fake';

const CODE_WAIT_MS = 15_000;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** By lower-case name. */
  headers: Record<string, string>;
}

export interface SmtpInbox {
  url: string;
  mails: ReceivedMail[];
  /** The newest sign-in code for the address. Each is given once, so a second call waits for the next. */
  codeFor: (email: string) => Promise<string>;
  close: () => Promise<void>;
}

async function parse(raw: Buffer): Promise<Omit<ReceivedMail, 'to'>> {
  const { subject = '', text = '', html = '', headers } = await PostalMime.parse(raw);
  return { subject, text, html, headers: Object.fromEntries(headers.map(({ key, value }) => [key, value])) };
}

/** `options` make it behave like a particular mail server. */
export async function startSmtpInbox(options: SMTPServerOptions = {}): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const codes = new Map<string, string>();
  const arrivals = new EventEmitter();

  const receive = (mail: ReceivedMail): void => {
    mails.push(mail);
    const code = signInCodeIn(mail.text);
    if (code && !arrivals.emit(mail.to, code)) codes.set(mail.to, code);
  };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) => {
      buffer(stream)
        .then(parse)
        .then((content) => {
          for (const { address } of envelope.rcptTo) receive({ to: address, ...content });
          done();
        }, done);
    },
    ...options,
  });
  // A sender that is killed or cut off resets its connection.
  smtp.on('error', () => {});

  return {
    url: `smtp://${LOOPBACK}:${await listenOnLoopback(smtp.server)}`,
    mails,
    codeFor: async (email) => {
      const code = codes.get(email);
      codes.delete(email);
      return code ?? (await once(arrivals, email, { signal: AbortSignal.timeout(CODE_WAIT_MS) }))[0];
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
