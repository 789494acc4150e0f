import { getAssetTitle } from "@/domain/asset";
import type { SignerRole } from "@/domain/drawing";
import { serializeReportContent } from "@/domain/reportContent";
import { toStorableText } from "@/domain/text";
import { getNextUpdatedAt } from "@/domain/timestamps";
import { getCloseBlocker } from "@/domain/workOrder";
import type { Signature } from "@/services/api/types";
import { markCloseWithdrawn, saveCloseAttempt } from "@/services/database/closeAttempts";
import type { Transaction } from "@/services/database/database";
import {
  deleteQueueItems,
  deleteUnusedUploads,
  findQueueItem,
} from "@/services/database/queueItems";
import { deleteSignatures, saveSignature } from "@/services/database/signatures";
import { enqueueUpload, prepareFile, storeFiles } from "@/services/media/mediaFiles";
import { UserError } from "@/services/userError";
import type { OrganizationContext } from "@/services/workspace";

import type { Inspection } from "./inspection";
import { rebuildWorkOrders } from "./rebuildWorkOrders";
import { editWorkOrder, ORDER_CLOSED_MESSAGE, type WorkOrderEdit } from "./workOrderEdit";

export interface PrintedReport {
  /** The inspection from which the report was built. */
  inspection: Inspection;
  /** The closing time that the report shows. */
  closedAt: string;
  pdfUri: string;
}

export function assertClosable({ workOrder, stepStatuses }: Inspection): void {
  if (workOrder.status === "completed") throw new UserError(ORDER_CLOSED_MESSAGE);
  const blocker = getCloseBlocker(stepStatuses, workOrder.rootCauseId);
  if (blocker === "steps_incomplete") throw new UserError("Complete every step before closing.");
  if (blocker === "root_cause_missing") throw new UserError("Choose a root cause before closing.");
}

/**
 * Completes the order on the phone and queues its report. Nothing changes before this commits, so
 * an interruption while the PDF is built leaves the order in progress.
 */
export async function commitClose(
  context: OrganizationContext,
  { inspection: printed, closedAt, pdfUri }: PrintedReport,
): Promise<void> {
  const { orgId, id: woId } = printed.workOrder;
  const printedContent = serializeReportContent(printed);
  const reportDigest = await context.device.cryptography.hashText(printedContent);
  const report = await prepareFile(context, pdfUri, "application/pdf");

  async function enqueueClose(edit: WorkOrderEdit): Promise<void> {
    const { workOrder, asset, stepResults, evidence } = edit.inspection;
    assertClosable(edit.inspection);
    if (serializeReportContent(edit.inspection) !== printedContent) {
      throw new UserError(
        "The results changed while the report was built. Review and close again.",
      );
    }

    const owner = { orgId, woId, subject: getAssetTitle(asset) };
    await enqueueUpload(edit, report, owner);
    await edit.enqueue({
      ...owner,
      entity: "workOrder",
      action: "close",
      entityId: woId,
      prerequisites: [woId, report.mediaPath],
      payload: {
        status: "completed",
        closedAt,
        reportPath: report.mediaPath,
        reportDigest,
        signatures: printed.signatures,
        updatedAt: getNextUpdatedAt(edit.nowMs, workOrder.updatedAt),
      },
    });
    await saveCloseAttempt(edit.transaction, { workOrder, stepResults, evidence });
  }

  await storeFiles(context, [report], () => editWorkOrder(context, woId, enqueueClose));
}

/** Returns an order whose close the server has not accepted to in progress. */
export async function withdrawClose(
  transaction: Transaction,
  { uid, woId, reason }: { uid: string; woId: string; reason: string },
): Promise<void> {
  const item = await findQueueItem(transaction, "workOrder", woId, "close");
  if (item === null) return;

  await deleteQueueItems(transaction, [item.id]);
  await deleteUnusedUploads(transaction);
  await markCloseWithdrawn(transaction, woId, reason);
  await rebuildWorkOrders(transaction, uid, [woId]);
}

/** The signature stays on the phone until the close. Any change to the results deletes it. */
export function signWorkOrder(
  context: OrganizationContext,
  woId: string,
  { role, name, strokes }: Omit<Signature, "signedAt">,
): Promise<void> {
  return editWorkOrder(context, woId, async ({ transaction, inspection, nowMs }) => {
    assertClosable(inspection);
    const signedAt = new Date(nowMs).toISOString();
    const signature = { role, name: toStorableText(name).trim(), strokes, signedAt };
    await saveSignature(transaction, woId, signature, serializeReportContent(inspection));
  });
}

export function removeSignature(
  context: OrganizationContext,
  woId: string,
  role: SignerRole,
): Promise<void> {
  return editWorkOrder(context, woId, ({ transaction }) =>
    deleteSignatures(transaction, woId, role),
  );
}
