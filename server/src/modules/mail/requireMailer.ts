import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import type { Mailer } from "./mailer";

export function createMailUnavailableError(message: string): ApiError {
  return new ApiError(503, "mail_unavailable", message);
}

/** Throws 503 when `SMTP_URL` is not set. */
export function requireMailer({ mailer }: Pick<Dependencies, "mailer">): Mailer {
  if (mailer) return mailer;
  throw createMailUnavailableError("This server isn't set up to send email. Ask its operator.");
}
