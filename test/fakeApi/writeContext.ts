import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import type { Actor } from "@/domain/permissions";
import type { AuditEvent } from "@/services/api/types";

import type { FakeOrganization } from "./fakeOrganization";
import { createForbiddenError, HttpError } from "./http";

export interface WriteContext {
  organization: FakeOrganization;
  actor: Actor;
  nowMs: number;
  createId(): string;
}

export type AuditedWrite = Pick<AuditEvent, "entity" | "entityId" | "deviceTime" | "newValues"> & {
  woId: string | null;
};

export function recordAuditEvent(
  { organization, actor, nowMs }: WriteContext,
  write: AuditedWrite,
  outcome: AuditEvent["outcome"],
  oldValues: AuditEvent["oldValues"] = null,
) {
  organization.auditEvents.push({
    ...write,
    id: String(organization.auditEvents.length + 1),
    actorUid: actor.uid,
    serverTime: new Date(nowMs).toISOString(),
    outcome,
    oldValues,
  });
}

export function assertMediaStored(
  { organization }: WriteContext,
  paths: (string | null | undefined)[],
) {
  if (paths.some((path) => path && !organization.media.has(path))) {
    throw new HttpError(422, SYNC_ERROR_CODES.mediaMissing, "The server does not have this file.");
  }
}

/** Returns the order that `write` changes. A write to a closed order is audited and refused. */
export function getOpenWorkOrder(context: WriteContext, write: AuditedWrite) {
  const { organization, actor } = context;
  const workOrder = organization.workOrders.get(write.woId ?? "");
  if (!workOrder || !organization.canWrite(actor, workOrder.id)) throw createForbiddenError();
  if (workOrder.status !== "completed") return workOrder;

  recordAuditEvent(context, write, "refused");
  throw new HttpError(409, SYNC_ERROR_CODES.orderClosed, "Order closed elsewhere");
}
