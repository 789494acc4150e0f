import { getAssetTitle } from "@/domain/asset";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { ApiError } from "@/services/api/apiError";
import type { ShareLink } from "@/services/api/types";
import { markPdfShared } from "@/services/database/closeAttempts";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import type { PdfDocument } from "@/services/device/sharing";
import { getMediaDirectory, getMediaFilePath, loadMediaUri } from "@/services/media/mediaFiles";
import { UserError } from "@/services/userError";
import type { Inspection } from "@/services/workOrders/inspection";
import { downloadWorkOrderDetail } from "@/services/workOrders/workOrderDetail";
import type { OrganizationContext, UserContext } from "@/services/workspace";

function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.isUnreachable;
}

/** Runs a request, and replaces the error of an unreachable server with `message`. */
async function requireConnection<Result>(
  request: Promise<Result>,
  message: string,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    throw isUnreachable(error) ? new UserError(message) : error;
  }
}

export function getReportFileName(workOrder: LocalWorkOrder): string {
  return `Report ${formatWorkOrderNumber(workOrder).replace("#", "")}.pdf`;
}

/** Returns null when the PDF is not on the phone. */
export async function findReportByteSize(
  { uid, device }: UserContext,
  reportPath: string,
): Promise<number | null> {
  const files = await device.files.listFiles(getMediaDirectory(uid));
  const filePath = getMediaFilePath(uid, reportPath);
  return files.find((file) => file.relativePath === filePath)?.byteSize ?? null;
}

async function loadPdf(context: UserContext, workOrder: LocalWorkOrder): Promise<PdfDocument> {
  if (workOrder.reportPath === null) throw new UserError("This order has no report.");
  const uri = await requireConnection(
    loadMediaUri(context, workOrder.reportPath),
    "The report is not on this phone yet. Connect to download it.",
  );
  return { uri, fileName: getReportFileName(workOrder) };
}

export async function openReportPdf(
  context: UserContext,
  workOrder: LocalWorkOrder,
): Promise<void> {
  await context.device.sharing.openPdf(await loadPdf(context, workOrder));
}

export async function shareReportPdf(
  context: UserContext,
  workOrder: LocalWorkOrder,
): Promise<void> {
  const document = await loadPdf(context, workOrder);
  // Marked first, because the app can be ended while the share sheet is open.
  await context.database.write((transaction) => markPdfShared(transaction, workOrder.id));
  await context.device.sharing.sharePdf(document);
}

/** Stores the link's new state on the phone. If that fails, the next sync brings it. */
function refreshShareState(context: OrganizationContext, woId: string): Promise<void> {
  return downloadWorkOrderDetail(context, woId).catch(() => context.requestSync());
}

function buildHeldLink({ device }: UserContext, token: string): ShareLink {
  const url = `${device.apiUrl}/r/${token}`;
  return { token, url, detailsUrl: `${url}/details` };
}

/** Asks the server even when the phone holds a token, since a manager may have revoked it. */
async function getShareLink(
  context: OrganizationContext,
  { id, shareToken }: LocalWorkOrder,
): Promise<ShareLink> {
  try {
    const link = await context.api.request("post", "/work-orders/{id}/share", { params: { id } });
    if (link.token !== shareToken) await refreshShareState(context, id);
    return link;
  } catch (error) {
    if (!isUnreachable(error)) throw error;
    if (shareToken !== null) return buildHeldLink(context, shareToken);
    throw new UserError("Creating the link needs a connection. You can share the PDF instead.");
  }
}

export async function shareReportLink(
  context: OrganizationContext,
  { workOrder, asset }: Inspection,
): Promise<void> {
  const { url, detailsUrl } = await getShareLink(context, workOrder);
  const subject = `${getAssetTitle(asset)}, work order ${formatWorkOrderNumber(workOrder)}`;
  await context.device.sharing.shareMessage(
    [
      `Inspection report for ${subject}`,
      `Report (PDF): ${url}`,
      `Photos, videos and authenticity check: ${detailsUrl}`,
    ].join("\n\n"),
  );
}

export async function revokeReportLink(context: OrganizationContext, woId: string): Promise<void> {
  await requireConnection(
    context.api.request("delete", "/work-orders/{id}/share", { params: { id: woId } }),
    "Revoking needs a connection. The link still works.",
  );
  await refreshShareState(context, woId);
}
