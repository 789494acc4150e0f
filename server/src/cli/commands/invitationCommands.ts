import type { Command } from "commander";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { listInvitations, revokeInvitation } from "../../modules/invitations/invitations";
import type { Invitation } from "../../modules/invitations/schemas";
import { findByNameOrId } from "../findByNameOrId";
import type { OperatorSession } from "../operatorSession";
import { addOrganizationCommand, type OrganizationOption } from "../options";
import { printTable } from "../terminal";

async function listPendingInvitations(transaction: OrganizationTransaction): Promise<Invitation[]> {
  return (await listInvitations(transaction)).filter(({ status }) => status === "pending");
}

export function addInvitationCommands(program: Command, session: OperatorSession): void {
  const command = program.command("invitation").description("list and revoke pending invitations");

  addOrganizationCommand(command, "list", "list the invitations that nobody has accepted").action(
    async (options: OrganizationOption) => {
      const invitations = await session.writeTo(options, listPendingInvitations);
      const rows = invitations.map(({ email, role, expiresAt, id }) => [
        email,
        role,
        expiresAt,
        id,
      ]);
      printTable(session.terminal, ["EMAIL", "ROLE", "EXPIRES", "ID"], rows);
    },
  );

  addOrganizationCommand(command, "revoke", "make an invitation's link stop working")
    .argument("<invitation>", "the invited email or the invitation's ID")
    .action(async (emailOrId: string, options: OrganizationOption) => {
      await session.writeTo(options, async (transaction) => {
        const candidates = (await listPendingInvitations(transaction)).map(({ id, email }) => ({
          id,
          name: email,
        }));
        await revokeInvitation(transaction, findByNameOrId(candidates, emailOrId, "invitation").id);
      });
      session.terminal.printOutput(`Revoked the invitation of ${emailOrId}.`);
    });
}
