import type { Mail, Mailer } from '@/server/mail/mailer';

export interface MailFake extends Mailer {
  sent: Mail[];
  /** While true, every send fails. */
  failing: boolean;
}

export function createMailFake(onMail?: (mail: Mail) => void): MailFake {
  const fake: MailFake = {
    sent: [],
    failing: false,
    send: async (mail) => {
      if (fake.failing) throw new Error('The mail fake is set to fail.');
      fake.sent.push(mail);
      onMail?.(mail);
    },
  };
  return fake;
}

export function signInCodeIn(text: string): string | undefined {
  return /^(\d{6})\r?$/m.exec(text)?.[1];
}
