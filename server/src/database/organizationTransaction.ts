import { escapeLiteral, type PoolClient, type QueryResult } from "pg";

import { SYNC_ERROR_CODES } from "@domain/errorCodes";
import { canManage, type Actor, type Role } from "@domain/permissions";

import { ApiError, createForbiddenError, createUnauthorizedError } from "../errors";
import { buildNotifySql, type OrganizationNotification } from "./notifications";
import {
  buildSecurityContextSql,
  runOnConnection,
  type DatabaseDependencies,
  type Transaction,
} from "./transaction";
import { runInWriteQueue } from "./writeQueue";

/** Recorded as the actor of what the operator does from the command line. */
export const OPERATOR_UID = "00000000-0000-0000-0000-000000000000";

export interface OrganizationAccess {
  orgId: string;
  uid: string;
  /** The sign-in that the access token belongs to. It must not have ended. */
  sessionId: string;
  /** Any member passes when this is absent. */
  minimumRole?: "manager" | "admin";
}

export interface OrganizationActor extends Actor {
  /** Groups that the member has left, whose orders may still be on a device. */
  formerGroupIds: readonly string[];
  /** True when the member is or was a manager, and so may hold any order on a device. */
  hasManaged: boolean;
}

export interface OrganizationTransaction extends Transaction {
  orgId: string;
  actor: OrganizationActor;
  /** The organization's change counter when the transaction started. */
  revision: number;
}

export interface OrganizationWriteTransaction extends OrganizationTransaction {
  /** Returns the `revision` for one changed row. Each row takes its own, so pages stay bounded. */
  takeRevision(): number;
  /** Publishes `notification` after the commit. */
  notify(notification: OrganizationNotification): void;
}

/** The results of the `enter_organization` and `is_session_live` SQL functions. */
interface AccessRow {
  revision: string | null;
  denial: "not_member" | "removed" | "totp_required" | null;
  role: Role;
  group_ids: string[];
  former_group_ids: string[];
  has_managed: boolean;
  is_session_live: boolean;
}

type Caller = OrganizationAccess & { isOperator?: boolean };

/** Releases the organization's lock when an instance disappears without closing its connection. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

function assertAccess(row: AccessRow, { minimumRole, isOperator }: Caller): void {
  const { denial, role } = row;
  if (!isOperator && !row.is_session_live) throw createUnauthorizedError();
  if (denial === "not_member") throw createForbiddenError();
  if (denial === "removed") {
    const message = "You are no longer a member of this organization.";
    throw new ApiError(403, SYNC_ERROR_CODES.membershipRemoved, message);
  }
  if (denial === "totp_required") {
    const message = "This organization requires two-factor authentication. Set it up to continue.";
    throw new ApiError(403, SYNC_ERROR_CODES.totpRequired, message);
  }
  if (minimumRole === "manager" && !canManage(role)) {
    throw createForbiddenError("Only a manager can do this.");
  }
  if (minimumRole === "admin" && role !== "admin") {
    throw createForbiddenError("Only an admin can do this.");
  }
}

/** Begins the transaction, switches the role and checks the caller in one round trip. */
async function enterOrganization(
  client: PoolClient,
  caller: Caller,
  mode: "read" | "write",
): Promise<Pick<OrganizationTransaction, "orgId" | "actor" | "revision">> {
  // `pg` returns one result for each statement, which its types do not express.
  const results = (await client.query(
    `begin isolation level ${mode === "read" ? "repeatable read read only" : "read committed"};
    ${buildSecurityContextSql(caller)};
    set local idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS};
    select *, is_session_live(${escapeLiteral(caller.sessionId)})
    from enter_organization(${mode === "write"})`,
  )) as unknown as QueryResult<AccessRow>[];
  const row = results.at(-1)?.rows[0];
  if (!row) throw new Error(`enter_organization returned no row for orgId ${caller.orgId}`);
  assertAccess(row, caller);

  const actor = {
    uid: caller.uid,
    role: row.role,
    groupIds: row.group_ids,
    formerGroupIds: row.former_group_ids,
    hasManaged: row.has_managed,
  };
  return { orgId: caller.orgId, actor, revision: Number(row.revision) };
}

/** Runs `operation` as a member, on one consistent read-only snapshot. Throws 403 without access. */
export function runOrganizationRead<Result>(
  { pool, clock }: DatabaseDependencies,
  access: OrganizationAccess,
  operation: (transaction: OrganizationTransaction) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(pool, async (client, db) => {
    const entry = await enterOrganization(client, access, "read");
    const result = await operation({ ...entry, db, client, now: clock() });
    await client.query("commit");
    return result;
  });
}

/** Throws 401 or 403 without access. For a route that must refuse a caller before slow work. */
export function checkAccess(
  dependencies: DatabaseDependencies,
  access: OrganizationAccess,
): Promise<Actor> {
  return runOrganizationRead(dependencies, access, async ({ actor }) => actor);
}

function runWrite<Result>(
  { pool, clock }: DatabaseDependencies,
  caller: Caller,
  operation: (transaction: OrganizationWriteTransaction) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(pool, async (client, db) => {
    const entry = await enterOrganization(client, caller, "write");
    const notifications: OrganizationNotification[] = [];
    let lastRevision = entry.revision;

    const result = await operation({
      ...entry,
      db,
      client,
      now: clock(),
      takeRevision: () => ++lastRevision,
      notify: (notification) => void notifications.push(notification),
    });

    const statements = ["commit"];
    if (lastRevision > entry.revision) {
      statements.unshift(`select advance_revision(${escapeLiteral(String(lastRevision))})`);
      notifications.push({ type: "changed", orgId: entry.orgId });
    }
    // NOTIFY follows the commit: inside the transaction it would hold a cluster-wide lock while
    // the commit is flushed to disk, so that no two organizations could commit together.
    await client.query([...statements, ...notifications.map(buildNotifySql)].join(";"));
    return result;
  });
}

/**
 * Runs `operation` as a member, holding the lock on the organization's change counter. Writes of
 * one organization therefore run one at a time and commit in revision order, so `operation` can
 * check and then write without a race. It must not wait for an upload, mail or a password hash.
 */
export function runOrganizationWrite<Result>(
  dependencies: DatabaseDependencies,
  access: OrganizationAccess,
  operation: (transaction: OrganizationWriteTransaction) => Promise<Result>,
): Promise<Result> {
  return runInWriteQueue(dependencies.pool, access.orgId, () =>
    runWrite(dependencies, access, operation),
  );
}

/**
 * Like `runOrganizationWrite` for the operator, who acts as an admin without a membership.
 * Row-level security still confines it to `orgId`, which may be the ID of an organization that
 * `operation` inserts.
 */
export function runOperatorWrite<Result>(
  dependencies: DatabaseDependencies,
  orgId: string,
  operation: (transaction: OrganizationWriteTransaction) => Promise<Result>,
): Promise<Result> {
  const caller = { orgId, uid: OPERATOR_UID, sessionId: OPERATOR_UID, isOperator: true };
  return runWrite(dependencies, caller, operation);
}
