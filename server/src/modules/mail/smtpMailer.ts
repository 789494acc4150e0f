import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

export interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
}

// Nodemailer's defaults are minutes long, and an admin's request waits for the invitation email.
const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text, html }) {
      // An address object is never split into a list of recipients, as a string is.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text, html });
    },
  };
}
