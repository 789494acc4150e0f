import { getFailedChecks, type CheckResult } from "@/domain/checks";
import { LIMITS } from "@/domain/limits";
import { toStorableText } from "@/domain/text";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { ApiError } from "@/services/api/apiError";
import type { Reader } from "@/services/database/database";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import { listLatestTemplates } from "@/services/database/referenceRecords";
import { selectRecord } from "@/services/database/sql";
import { commitEdit, type LocalEdit } from "@/services/sync/localEdit";
import { UserError } from "@/services/userError";
import { getInspection, type Inspection } from "@/services/workOrders/inspection";
import type { WorkOrderCreation } from "@/services/workOrders/localWorkOrder";
import { enqueueWorkOrderCreation } from "@/services/workOrders/workOrderCommands";
import { downloadWorkOrderDetail } from "@/services/workOrders/workOrderDetail";
import type { OrganizationContext } from "@/services/workspace";
import { formatMeasurement, formatRange } from "@/utils/formatNumber";

import { getWorkdayEnd } from "./deadlines";
import { loadTeam } from "./dispatchOptions";

const FOLLOW_UP_DAY_COUNT = 3;

export function findFollowUp(
  reader: Reader,
  workOrder: Pick<LocalWorkOrder, "id" | "assetId">,
): Promise<LocalWorkOrder | null> {
  return selectRecord(
    reader,
    "SELECT data FROM work_orders WHERE asset_id = ? AND data ->> 'followUpOfId' = ? LIMIT 1",
    [workOrder.assetId, workOrder.id],
  );
}

function describeFailedCheck({ step, field, value }: CheckResult): string {
  const passRange = formatRange(field.passMin, field.passMax, field.unit);
  const answer =
    typeof value === "number"
      ? `${formatMeasurement(value, field.unit)} (should be ${passRange})`
      : "No";
  return `• ${step.title}, ${field.label}: ${answer}`;
}

function describeFailure({ workOrder, template, stepResults }: Inspection): string {
  const failedChecks = getFailedChecks(template.steps, stepResults);
  const reason = failedChecks.length > 0 ? "Failed checks:" : "A manager flagged it as failed.";
  const description = [
    `Follow-up of ${formatWorkOrderNumber(workOrder)}. ${reason}`,
    ...failedChecks.map(describeFailedCheck),
  ].join("\n");
  return toStorableText(description.slice(0, LIMITS.textLength));
}

async function buildFollowUp(edit: LocalEdit, inspection: Inspection): Promise<WorkOrderCreation> {
  const { id, orgId, assetId, templateId, assigneeUid, groupId, priority } = inspection.workOrder;
  const { members, groups } = await loadTeam(edit.transaction, orgId);
  const templates = await listLatestTemplates(edit.transaction, orgId);
  const template = templates.find((latest) => latest.id === templateId) ?? inspection.template;
  return {
    followUpOfId: id,
    assetId,
    templateId,
    templateVersion: template.version,
    assigneeUid: members.some((member) => member.uid === assigneeUid) ? assigneeUid : null,
    groupId: groups.some((group) => group.id === groupId) ? groupId : null,
    priority: priority === "emergency" ? "emergency" : "high",
    deadline: getWorkdayEnd(edit.nowMs, FOLLOW_UP_DAY_COUNT).toISOString(),
    description: describeFailure(inspection),
    updatedAt: new Date(edit.nowMs).toISOString(),
  };
}

async function ensureResults(context: OrganizationContext, woId: string): Promise<void> {
  const { database, orgId } = context;
  const { hasResults } = await database.read((reader) => getInspection(reader, orgId, woId));
  if (hasResults) return;
  try {
    await downloadWorkOrderDetail(context, woId);
  } catch (error) {
    if (!(error instanceof ApiError && error.isUnreachable)) throw error;
    throw new UserError("This order’s failed checks are not on this phone. Connect and try again.");
  }
}

/** Returns the ID of the order's follow-up, which is created unless it already has one. */
export async function createFollowUp(context: OrganizationContext, woId: string): Promise<string> {
  const { orgId, device } = context;
  await ensureResults(context, woId);
  return commitEdit(context, async (edit) => {
    const inspection = await getInspection(edit.transaction, orgId, woId);
    const existingFollowUp = await findFollowUp(edit.transaction, inspection.workOrder);
    if (existingFollowUp) return existingFollowUp.id;

    const followUpId = device.cryptography.createId();
    const creation = await buildFollowUp(edit, inspection);
    await enqueueWorkOrderCreation(edit, { orgId, woId: followUpId }, creation);
    return followUpId;
  });
}
