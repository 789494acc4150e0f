import { createHash } from "node:crypto";

import { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import { canManage, isAssignedTo } from "@/domain/permissions";
import { serializeReportContent } from "@/domain/reportContent";
import { getStepStatuses } from "@/domain/stepStatus";
import { capTimestamp, isLatestWrite } from "@/domain/timestamps";
import { getCloseBlocker } from "@/domain/workOrder";
import type { WorkOrder, WorkOrderWrite } from "@/services/api/types";
import {
  applyResults,
  buildUnsentWorkOrder,
  type WorkOrderCreation,
} from "@/services/workOrders/localWorkOrder";

import { createForbiddenError, createInvalidError, HttpError } from "./http";
import {
  assertMediaStored,
  getOpenWorkOrder,
  recordAuditEvent,
  type WriteContext,
} from "./writeContext";

const MANAGER_FIELDS = [
  "assigneeUid",
  "groupId",
  "priority",
  "deadline",
  "description",
  "flagged",
  "recurrence",
] as const;
const TECHNICIAN_FIELDS = ["rootCauseId", "diagnosisNotes"] as const;
const FIRST_NUMBER = 1001;

/** Stores the order with its derived fields recomputed. */
export function saveWorkOrder({ organization }: WriteContext, workOrder: WorkOrder) {
  const { holderIds } = organization.metadata.get(workOrder.id)!;
  for (const id of [workOrder.assigneeUid, workOrder.groupId]) if (id) holderIds.add(id);

  const steps = organization.getSteps(workOrder);
  const derived = applyResults(workOrder, steps, organization.getResults(workOrder.id));
  return organization.workOrders.save(derived as WorkOrder);
}

export function markStarted(
  { actor }: WriteContext,
  workOrder: WorkOrder,
  startedAt: string,
): WorkOrder {
  if (workOrder.status !== "open") return workOrder;
  const assigneeUid = workOrder.assigneeUid ?? (isAssignedTo(actor, workOrder) ? actor.uid : null);
  return { ...workOrder, status: "in_progress", startedAt, assigneeUid };
}

function createWorkOrder(context: WriteContext, id: string, body: WorkOrderWrite) {
  const { organization, actor } = context;
  if (!canManage(actor.role) || !body.assetId) throw createForbiddenError();
  const template = organization.templates.get(`${body.templateId}/${body.templateVersion}`);
  if (!template || !organization.assets.get(body.assetId)) throw createForbiddenError();
  if (!body.priority || !body.deadline)
    throw createInvalidError("priority and deadline are required");

  const identity = { id, orgId: organization.id, createdBy: actor.uid };
  const number = FIRST_NUMBER + organization.workOrders.list().length;
  const fieldTimes = Object.fromEntries(Object.keys(body).map((name) => [name, body.updatedAt]));
  organization.metadata.set(id, { fieldTimes, holderIds: new Set(), signatures: [] });
  return saveWorkOrder(context, {
    ...buildUnsentWorkOrder(identity, body as WorkOrderCreation),
    number,
  });
}

function markClosed(context: WriteContext, workOrder: WorkOrder, body: WorkOrderWrite): WorkOrder {
  const { organization, actor, nowMs } = context;
  if (!body.reportPath || !body.reportDigest) throw createInvalidError("A close needs its report.");
  assertMediaStored(context, [body.reportPath]);

  const results = organization.getResults(workOrder.id);
  const statuses = getStepStatuses(
    organization.getSteps(workOrder),
    results.stepResults,
    results.evidence,
  );
  const content = serializeReportContent({ workOrder, ...results });
  if (createHash("sha256").update(content).digest("hex") !== body.reportDigest) {
    throw new HttpError(409, SYNC_ERROR_CODES.reportConflict, "The results have changed.");
  }
  const blocker = getCloseBlocker(statuses, workOrder.rootCauseId);
  if (blocker) throw new HttpError(422, blocker, "The work order is not complete.");

  organization.metadata.get(workOrder.id)!.signatures = body.signatures ?? [];
  const closedAt = capTimestamp(body.closedAt ?? body.updatedAt, nowMs);
  return {
    ...workOrder,
    status: "completed",
    reportPath: body.reportPath,
    closedBy: actor.uid,
    closedAt,
  };
}

export function writeWorkOrder(context: WriteContext, id: string, rawBody: WorkOrderWrite) {
  const { organization, actor, nowMs } = context;
  const { updatedAt: deviceTime, ...newValues } = rawBody;
  const updatedAt = capTimestamp(deviceTime, nowMs);
  const body = { ...rawBody, updatedAt };
  const write = { entity: "workOrder", entityId: id, woId: id, deviceTime, newValues } as const;

  if (!organization.workOrders.get(id)) {
    const created = createWorkOrder(context, id, body);
    recordAuditEvent(context, write, "applied");
    return created;
  }

  if (!canManage(actor.role) && MANAGER_FIELDS.some((name) => name in body))
    throw createForbiddenError();
  const previous = getOpenWorkOrder(context, write);
  const { fieldTimes } = organization.metadata.get(id)!;
  const fieldNames = [...MANAGER_FIELDS, ...TECHNICIAN_FIELDS].filter((name) => name in body);
  const winningNames = fieldNames.filter((name) => isLatestWrite(updatedAt, fieldTimes[name]));
  const pickWinners = (source: Partial<WorkOrder>) =>
    Object.fromEntries(winningNames.map((name) => [name, source[name]]));

  let workOrder: WorkOrder = { ...previous, ...pickWinners(body) };
  if (isLatestWrite(updatedAt, previous.updatedAt)) workOrder.updatedAt = updatedAt;
  if (body.status === "in_progress" || body.status === "completed") {
    workOrder = markStarted(context, workOrder, capTimestamp(body.startedAt ?? updatedAt, nowMs));
  }
  if (body.status === "completed") workOrder = markClosed(context, workOrder, body);

  for (const name of winningNames) fieldTimes[name] = updatedAt;
  if (winningNames.length < fieldNames.length) recordAuditEvent(context, write, "superseded");
  else recordAuditEvent(context, write, "applied", pickWinners(previous));
  return saveWorkOrder(context, workOrder);
}
