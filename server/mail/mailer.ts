export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Takes a POST that turns mails of this kind off. */
  oneClickUnsubscribeUrl?: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}
