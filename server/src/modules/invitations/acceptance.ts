import { randomUUID } from "node:crypto";

import { ACCOUNT_ERROR_CODES, type InvitationState } from "@domain/account";
import type { InvitationCode } from "@domain/accountLinks";
import type { Role } from "@domain/permissions";

import { users } from "../../database/schema/users";
import { runAccountTransaction, type Transaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { ApiError, createInvalidRequestError } from "../../errors";
import { listMemberships } from "../account/profile";
import { hashPassword } from "../auth/passwords";
import { hashSecret } from "../auth/secrets";
import { startSession } from "../auth/sessions";
import { findPasswordUser, lockSignedInUser, type Caller } from "../auth/users";
import type { Acceptance, Invitation, InvitationPreview, NewAccount } from "./schemas";

/** The result of the `find_invitation` SQL function. */
interface InvitationRow {
  org_id: string;
  org_name: string;
  email: string;
  role: Role;
  status: Invitation["status"];
  expires_at: Date;
}

interface FoundInvitation extends Omit<InvitationPreview, "hasAccount"> {
  orgId: string;
  /** The account that signs in with the invited email. */
  accountUid: string | undefined;
}

const UNUSABLE_MESSAGES: Record<Exclude<InvitationState, "pending">, string> = {
  expired: "This invitation has expired. Ask your admin for a new one.",
  revoked: "This invitation was withdrawn. Ask your admin for a new one.",
  accepted: "This invitation was already used. Sign in to continue.",
};

export async function previewInvitation(
  dependencies: Dependencies,
  code: InvitationCode,
): Promise<InvitationPreview> {
  const { orgId, accountUid, ...preview } = await runAccountTransaction(
    dependencies,
    null,
    (transaction) => loadInvitation(transaction, code),
  );
  return { ...preview, hasAccount: accountUid !== undefined };
}

/** Creates the invited email's account. It never touches an account that already exists. */
export async function acceptAsNewUser(
  dependencies: Dependencies,
  code: InvitationCode,
  account: NewAccount | undefined,
): Promise<Acceptance> {
  const { orgId, email, accountUid } = await runAccountTransaction(
    dependencies,
    null,
    (transaction) => loadPendingInvitation(transaction, code),
  );
  if (accountUid !== undefined) throw createSignInRequiredError(email);
  if (!account) throw createInvalidRequestError("Enter your name and a password, or sign in.");
  const passwordHash = await hashPassword(account.password);

  const uid = randomUUID();
  return runAccountTransaction(dependencies, uid, async (transaction) => {
    const { rowCount } = await transaction.db
      .insert(users)
      .values({ id: uid, email, displayName: account.displayName, passwordHash })
      .onConflictDoNothing();
    if (rowCount === 0) throw createSignInRequiredError(email);
    await joinOrganization(transaction, code);
    return { orgId, tokens: await startSession(dependencies, transaction, uid) };
  });
}

export function acceptAsSignedInUser(
  dependencies: Dependencies,
  code: InvitationCode,
  caller: Caller,
  isOtherEmailConfirmed: boolean,
): Promise<Acceptance> {
  const { uid } = caller;
  return runAccountTransaction(dependencies, uid, async (transaction) => {
    const user = await lockSignedInUser(transaction, caller);
    const { orgId, orgName, email, accountUid } = await loadPendingInvitation(transaction, code);

    if (accountUid !== undefined && accountUid !== uid) {
      const message = `This invitation is for ${email}. Sign in to that account with its password to accept.`;
      throw new ApiError(409, ACCOUNT_ERROR_CODES.wrongAccount, message);
    }
    const memberships = await listMemberships(transaction, uid);
    if (memberships.some((membership) => membership.orgId === orgId)) {
      const message = `You are already a member of ${orgName}.`;
      throw new ApiError(409, ACCOUNT_ERROR_CODES.alreadyMember, message);
    }
    if (user.email !== email && !isOtherEmailConfirmed) {
      const message = `This invitation was sent to ${email}. Confirm that you want to accept it with this account.`;
      throw new ApiError(409, ACCOUNT_ERROR_CODES.confirmationRequired, message);
    }

    await joinOrganization(transaction, code);
    return { orgId, tokens: null };
  });
}

async function joinOrganization(transaction: Transaction, code: InvitationCode): Promise<void> {
  const { rows } = await transaction.client.query<{ is_accepted: boolean }>(
    "select accept_invitation($1, $2, $3) as is_accepted",
    [code.id, hashSecret(code.secret), transaction.now],
  );
  if (rows[0]?.is_accepted) return;
  // Another request used or revoked the invitation first, and loading it again says which.
  await loadPendingInvitation(transaction, code);
  throw new Error(`accept_invitation refused the pending invitation ${code.id}`);
}

async function loadPendingInvitation(
  transaction: Transaction,
  code: InvitationCode,
): Promise<FoundInvitation> {
  const invitation = await loadInvitation(transaction, code);
  const { state } = invitation;
  if (state !== "pending") throw new ApiError(410, `invitation_${state}`, UNUSABLE_MESSAGES[state]);
  return invitation;
}

async function loadInvitation(
  transaction: Transaction,
  { id, secret }: InvitationCode,
): Promise<FoundInvitation> {
  const { rows } = await transaction.client.query<InvitationRow>(
    "select * from find_invitation($1, $2)",
    [id, hashSecret(secret)],
  );
  const [row] = rows;
  if (!row) {
    const message = "This invitation wasn't found. Check that you copied the whole code.";
    throw new ApiError(404, ACCOUNT_ERROR_CODES.invitationNotFound, message);
  }
  const isExpired = row.status === "pending" && row.expires_at <= transaction.now;
  return {
    orgId: row.org_id,
    orgName: row.org_name,
    role: row.role,
    email: row.email,
    state: isExpired ? "expired" : row.status,
    expiresAt: row.expires_at.toISOString(),
    accountUid: (await findPasswordUser(transaction, row.email))?.id,
  };
}

function createSignInRequiredError(email: string): ApiError {
  const message = `${email} already has an account. Sign in to accept the invitation.`;
  return new ApiError(409, ACCOUNT_ERROR_CODES.signInRequired, message);
}
