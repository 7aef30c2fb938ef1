export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Takes a POST that turns mails of this kind off. */
  oneClickUnsubscribeUrl?: string;
  /** One of many, which no other mail waits behind. */
  bulk?: boolean;
}

export interface Mailer {
  /** Resolves once the mail server has taken the mail. */
  send: (mail: Mail) => Promise<void>;
}

/** The mail server will not take this mail for this address, however often it is asked. */
export class MailRefused extends Error {
  override name = 'MailRefused';
}
