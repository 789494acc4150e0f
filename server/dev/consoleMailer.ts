import type { Mailer, MailMessage } from "../src/modules/mail/mailer";

export interface ConsoleMailer extends Mailer {
  /** Oldest first. */
  sentMessages: readonly MailMessage[];
}

export function createConsoleMailer(): ConsoleMailer {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    async send(message) {
      sentMessages.push(message);
      console.log(`\nMail to ${message.to}: ${message.subject}\n\n${message.text}\n`);
    },
  };
}
