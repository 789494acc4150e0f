import { parseInvitationCode, type InvitationCode } from "@domain/accountLinks";

import { runOperatorWrite } from "../../../src/database/organizationTransaction";
import { createInvitation } from "../../../src/modules/invitations/invitations";
import type { InvitationWrite } from "../../../src/modules/invitations/schemas";
import type { TestServer } from "../../support/testServer";
import { generateEmail, generatePassword } from "./accounts";

export async function insertInvitation(
  server: TestServer,
  orgId: string,
  overrides: Partial<InvitationWrite> = {},
) {
  const { invitation, code } = await runOperatorWrite(server.dependencies, orgId, (transaction) =>
    createInvitation(transaction, { email: generateEmail(), role: "technician", ...overrides }),
  );
  return { ...invitation, ...parseInvitationCode(code)! };
}

export function previewInvitation(server: TestServer, { id, secret }: InvitationCode) {
  return server.request("POST", `/invitations/${id}/preview`, { body: { secret } });
}

export function acceptAsNewUser(
  server: TestServer,
  { id, secret }: InvitationCode,
  password: string = generatePassword(),
) {
  const body = { secret, account: { displayName: "New Technician", password } };
  return server.request("POST", `/invitations/${id}/accept`, { body });
}

export function acceptAsUser(
  server: TestServer,
  { id, secret }: InvitationCode,
  user: { uid: string },
  options: { confirmOtherEmail?: boolean } = {},
) {
  const body = { secret, ...options };
  return server.request("POST", `/invitations/${id}/accept`, { as: user, body });
}
