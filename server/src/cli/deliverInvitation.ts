import { formatWebLink } from "@domain/accountLinks";

import { renderInvitationEmail } from "../modules/invitations/invitationEmail";
import {
  INVITATION_LIFETIME_DAYS,
  type CreatedInvitation,
} from "../modules/invitations/invitations";
import { describeError } from "./commandError";
import type { OperatorSession } from "./operatorSession";

/** Prints the link, and emails it if it can. The printed link stays valid when the email fails. */
export async function deliverInvitation(
  session: OperatorSession,
  created: CreatedInvitation,
  shouldSendEmail: boolean,
): Promise<void> {
  const { terminal } = session;
  const { config, mailer } = await session.getDependencies();
  const { email, role } = created.invitation;

  terminal.printOutput(
    `Invited ${email} as ${role}. This link works once, for ${INVITATION_LIFETIME_DAYS} days:`,
  );
  terminal.printOutput(formatWebLink(config.PUBLIC_URL, "invitation", created.code));

  if (!shouldSendEmail) return;
  if (!mailer) {
    terminal.printMessage(
      "No email was sent, because SMTP_URL is not set. Pass the link on yourself.",
    );
    return;
  }
  try {
    await mailer.send(renderInvitationEmail(config.PUBLIC_URL, created));
    terminal.printMessage(`Emailed the link to ${email}.`);
  } catch (error) {
    terminal.printMessage(
      `Warning: the email failed (${describeError(error)}). Pass the link on yourself.`,
    );
  }
}
