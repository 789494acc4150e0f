export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message, and rejects otherwise. */
  send(message: MailMessage): Promise<void>;
}
