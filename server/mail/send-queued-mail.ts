import type { Context } from '@/server/context';
import { type Mail, MailRefused } from './mailer';

/** For background tasks, which are tried again when they fail. A mail that is refused for good counts as done. */
export async function sendQueuedMail({ mailer, log }: Context, mail: Mail): Promise<void> {
  await mailer.send(mail).catch((err: unknown) => {
    if (!(err instanceof MailRefused)) throw err;
    log.warn({ err }, 'mail refused');
  });
}
