import { formatWebLink } from "@domain/accountLinks";
import type { Role } from "@domain/permissions";

import {
  runOrganizationWrite,
  type OrganizationAccess,
} from "../../database/organizationTransaction";
import type { Dependencies } from "../../dependencies";
import type { MailMessage } from "../mail/mailer";
import { renderLinkEmail } from "../mail/renderEmail";
import { createMailUnavailableError, requireMailer } from "../mail/requireMailer";
import {
  createInvitation,
  INVITATION_LIFETIME_DAYS,
  revokeInvitation,
  type CreatedInvitation,
} from "./invitations";
import type { Invitation, InvitationWrite } from "./schemas";

const ROLE_PHRASES: Record<Role, string> = {
  admin: "an admin",
  manager: "a manager",
  technician: "a technician",
};

/** Email is the only way that the secret leaves the API, so an unsent invitation is revoked. */
export async function inviteByEmail(
  dependencies: Dependencies,
  access: OrganizationAccess,
  write: InvitationWrite,
): Promise<Invitation> {
  const { mailer, created } = await runOrganizationWrite(
    dependencies,
    access,
    async (transaction) => ({
      mailer: requireMailer(dependencies),
      created: await createInvitation(transaction, write),
    }),
  );
  try {
    await mailer.send(renderInvitationEmail(dependencies.config.PUBLIC_URL, created));
    return created.invitation;
  } catch (error) {
    dependencies.logger.error({ err: error }, "Invitation email failed");
    await runOrganizationWrite(dependencies, access, (transaction) =>
      revokeInvitation(transaction, created.invitation.id),
    );
    throw createMailUnavailableError(
      "The email couldn't be sent. Check the address and try again.",
    );
  }
}

export function renderInvitationEmail(
  publicUrl: string,
  { invitation, orgName, code }: CreatedInvitation,
): MailMessage {
  return renderLinkEmail({
    to: invitation.email,
    subject: `Join ${orgName} on Torquemark`,
    heading: `Join ${orgName}`,
    message: `You're invited to join ${orgName} as ${ROLE_PHRASES[invitation.role]} on Torquemark, the app for guided inspections and reports. Open this email on your phone to accept.`,
    actionLabel: "Accept invitation",
    link: formatWebLink(publicUrl, "invitation", code),
    codeInstructions: "Or tap “I have an invitation” in the app and paste this code:",
    code,
    footnote: `The invitation works once, for ${INVITATION_LIFETIME_DAYS} days. Don't forward it. If you weren't expecting it, ignore this email.`,
  });
}
