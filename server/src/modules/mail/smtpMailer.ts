import { createTransport } from "nodemailer";

import type { Config } from "../../config";
import type { Mailer } from "./mailer";

// Nodemailer's defaults are minutes long, and an admin's request waits for the invitation email.
const SMTP_TIMEOUT_MS = 20_000;

/** Returns null when `SMTP_URL` is not set. */
export function createSmtpMailer(config: Config): Mailer | null {
  if (!config.SMTP_URL) return null;
  const from = config.MAIL_FROM ?? `Torquemark <no-reply@${new URL(config.PUBLIC_URL).hostname}>`;
  const transport = createTransport({
    url: config.SMTP_URL,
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
