import { readConfig } from './config';
import type { Parts } from './context';
import { createSocketPush } from './features/notifications/socket-push';
import { createLogger } from './log';
import { createSmtpMailer } from './mail/smtp-mailer';

export function realParts(): Parts {
  const config = readConfig(process.env);
  return {
    config,
    log: createLogger(config.logLevel),
    clock: () => new Date(),
    mailer: createSmtpMailer(config),
    createPush: createSocketPush,
  };
}
