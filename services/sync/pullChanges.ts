import { createTransientError } from "@/services/api/apiError";
import type { ChangesPage } from "@/services/api/types";
import type { Transaction } from "@/services/database/database";
import {
  ASSETS,
  EVIDENCE,
  saveServerRecords,
  STEP_RESULTS,
  WORK_ORDERS,
} from "@/services/database/editableRecords";
import { saveReferenceRecords } from "@/services/database/referenceRecords";
import { LIST, toList } from "@/services/database/sql";
import { saveSyncPosition } from "@/services/database/syncStates";
import { rebuildWorkOrders } from "@/services/workOrders/rebuildWorkOrders";
import {
  deleteForgottenAssets,
  setWorkOrdersRevoked,
} from "@/services/workOrders/revokedWorkOrders";
import type { OrganizationContext } from "@/services/workspace";
import { getDistinctValues } from "@/utils/collections";

import { forgetServerData } from "./forgetServerData";
import { saveServerTime, type RoundTrip } from "./serverClock";
import { SYNC_REQUEST_TIMEOUT_MS } from "./syncErrors";

/** Lists the orders of a page about which the phone holds more than the server's copy. */
async function listLocallyChangedOrderIds(
  transaction: Transaction,
  page: ChangesPage,
): Promise<string[]> {
  const woIds = getDistinctValues([
    ...page.workOrders.map((workOrder) => workOrder.id),
    ...page.stepResults.map((stepResult) => stepResult.woId),
    ...page.evidence.map((evidence) => evidence.woId),
  ]);
  const rows = await transaction.getAll<{ id: string }>(
    `SELECT id FROM work_orders WHERE id IN ${LIST} AND (
       local_data IS NOT NULL
       OR EXISTS (SELECT 1 FROM queue_items WHERE wo_id = work_orders.id)
       OR EXISTS (SELECT 1 FROM signatures WHERE wo_id = work_orders.id)
       OR EXISTS (SELECT 1 FROM typed_inputs WHERE wo_id = work_orders.id))`,
    [toList(woIds)],
  );
  return rows.map((row) => row.id);
}

/** Stores server copies only, so a pending local edit is never overwritten. */
async function applyPage(
  transaction: Transaction,
  { uid, orgId }: OrganizationContext,
  page: ChangesPage,
): Promise<void> {
  if (page.isReset) await forgetServerData(transaction, orgId);
  await saveReferenceRecords(transaction, page);
  await saveServerRecords(transaction, ASSETS, page.assets);
  await saveServerRecords(transaction, WORK_ORDERS, page.workOrders);
  await saveServerRecords(transaction, STEP_RESULTS, page.stepResults);
  await saveServerRecords(transaction, EVIDENCE, page.evidence);

  const visibleIds = page.workOrders.map((workOrder) => workOrder.id);
  await setWorkOrdersRevoked(transaction, page.removedWorkOrderIds, true);
  await setWorkOrdersRevoked(transaction, visibleIds, false);
  await rebuildWorkOrders(transaction, uid, await listLocallyChangedOrderIds(transaction, page));
  if (page.isReset) await deleteForgottenAssets(transaction);
  await saveSyncPosition(transaction, orgId, page);
}

interface ReceivedPage {
  page: ChangesPage;
  roundTrip: RoundTrip;
}

async function downloadPage(
  { orgId, device, api }: OrganizationContext,
  cursor: string | null,
): Promise<ReceivedPage> {
  const sentAtMs = device.getTime();
  const page = await api.request("get", "/orgs/{org}/changes", {
    params: { org: orgId },
    query: { since: cursor ?? undefined },
    timeoutMs: SYNC_REQUEST_TIMEOUT_MS,
  });
  if (typeof page.cursor !== "string") throw createTransientError("unexpected_response");
  return { page, roundTrip: { sentAtMs, receivedAtMs: device.getTime() } };
}

/**
 * Returns a function that pulls the page after `storedCursor`, then the one after that, and so on.
 * It commits each page together with its cursor, while the following page downloads.
 */
export function createPagePuller(
  context: OrganizationContext,
  storedCursor: string | null,
): () => Promise<ChangesPage> {
  let cursor = storedCursor;
  let earlyDownload: Promise<ReceivedPage | null> | null = null;

  return async () => {
    const { page, roundTrip } = (await earlyDownload) ?? (await downloadPage(context, cursor));
    cursor = page.cursor;
    // When an early download fails, the next call repeats it and reports the error.
    earlyDownload = page.hasMore ? downloadPage(context, cursor).catch(() => null) : null;

    await context.database.write(async (transaction) => {
      await saveServerTime(transaction, page.serverTime, roundTrip);
      await applyPage(transaction, context, page);
    });
    return page;
  };
}
