import type { SYNC_ERROR_CODES } from "@/domain/errorCodes";
import type { ChangesPage } from "@/services/api/types";

import type { Reader, Transaction } from "./database";

export type PauseCode = (typeof SYNC_ERROR_CODES)["totpRequired" | "membershipRemoved"];

export interface OrganizationSyncState {
  cursor: string | null;
  /** False until the first download has delivered every active order. */
  isActiveWorkLoaded: boolean;
  /** From 0 to 100 while a first download is incomplete, otherwise null. */
  downloadPercent: number | null;
  pauseCode: PauseCode | null;
  lastSyncedAt: string | null;
}

export async function getSyncState(reader: Reader, orgId: string): Promise<OrganizationSyncState> {
  const row = await reader.getFirst<OrganizationSyncState>(
    `SELECT cursor, is_active_work_loaded AS isActiveWorkLoaded, pause_code AS pauseCode,
       download_percent AS downloadPercent, last_synced_at AS lastSyncedAt
     FROM sync_states WHERE org_id = ?`,
    [orgId],
  );
  return {
    cursor: row?.cursor ?? null,
    isActiveWorkLoaded: Boolean(row?.isActiveWorkLoaded),
    downloadPercent: row?.downloadPercent ?? null,
    pauseCode: row?.pauseCode ?? null,
    lastSyncedAt: row?.lastSyncedAt ?? null,
  };
}

/** A page proves access to the organization, so it also ends a pause. */
export function saveSyncPosition(
  transaction: Transaction,
  orgId: string,
  { cursor, hasMore, snapshotProgress, serverTime }: ChangesPage,
): Promise<void> {
  const isActiveWorkLoaded = !hasMore || (snapshotProgress?.isActiveWorkComplete ?? true);
  const downloadPercent = hasMore ? (snapshotProgress?.percent ?? null) : null;
  return transaction.run(
    `INSERT INTO sync_states (org_id, cursor, is_active_work_loaded, download_percent, last_synced_at)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (org_id) DO UPDATE SET
       cursor = excluded.cursor,
       is_active_work_loaded = max(is_active_work_loaded, excluded.is_active_work_loaded),
       download_percent = excluded.download_percent,
       last_synced_at = excluded.last_synced_at,
       pause_code = NULL`,
    [orgId, cursor, Number(isActiveWorkLoaded), downloadPercent, serverTime],
  );
}

export function pauseOrganization(
  transaction: Transaction,
  orgId: string,
  pauseCode: PauseCode,
): Promise<void> {
  return transaction.run(
    `INSERT INTO sync_states (org_id, pause_code) VALUES (?, ?)
     ON CONFLICT (org_id) DO UPDATE SET pause_code = excluded.pause_code`,
    [orgId, pauseCode],
  );
}
