import { type Mail, type Mailer, MailRefused } from '@/server/mail/mailer';

export interface MailFake extends Mailer {
  sent: Mail[];
  /** While true, every send fails. */
  failing: boolean;
  /** Mails to these addresses are refused for good. */
  unknownAddresses: Set<string>;
  refused: Mail[];
}

export function createMailFake(onMail?: (mail: Mail) => void): MailFake {
  const fake: MailFake = {
    sent: [],
    failing: false,
    unknownAddresses: new Set(),
    refused: [],
    send: async (mail) => {
      if (fake.failing) throw new Error('The mail fake is set to fail.');
      if (fake.unknownAddresses.has(mail.to)) {
        fake.refused.push(mail);
        throw new MailRefused();
      }
      fake.sent.push(mail);
      onMail?.(mail);
    },
  };
  return fake;
}

export function signInCodeIn(text: string): string | undefined {
  return /^(\d{6})\r?$/m.exec(text)?.[1];
}
