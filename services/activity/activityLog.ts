import type { AuditEvent, Group, Member, RootCause } from "@/services/api/types";
import type { Reader } from "@/services/database/database";
import { listGroups, listMembers, listRootCauses } from "@/services/database/referenceRecords";
import type { OrganizationContext } from "@/services/workspace";

/** The last downloaded audit events of an order, with the records that they name by ID. */
export interface ActivityLog {
  /** In the order that the server received them. */
  events: AuditEvent[];
  downloadedAt: string;
  members: Member[];
  groups: Group[];
  rootCauses: RootCause[];
}

export async function downloadActivityLog(
  { api, database, device, orgId }: OrganizationContext,
  woId: string,
): Promise<void> {
  const { events } = await api.request("get", "/orgs/{org}/work-orders/{id}/activity", {
    params: { org: orgId, id: woId },
  });
  await database.write((transaction) =>
    transaction.run(
      "INSERT OR REPLACE INTO activity_logs (wo_id, downloaded_at, events) VALUES (?, ?, ?)",
      [woId, new Date(device.getTime()).toISOString(), JSON.stringify(events)],
    ),
  );
}

/** Returns null until the order's activity has been downloaded once. */
export async function findActivityLog(
  reader: Reader,
  orgId: string,
  woId: string,
): Promise<ActivityLog | null> {
  const row = await reader.getFirst<{ downloadedAt: string; events: string }>(
    "SELECT downloaded_at AS downloadedAt, events FROM activity_logs WHERE wo_id = ?",
    [woId],
  );
  if (row === null) return null;

  return {
    events: JSON.parse(row.events),
    downloadedAt: row.downloadedAt,
    members: await listMembers(reader, orgId),
    groups: await listGroups(reader, orgId),
    rootCauses: await listRootCauses(reader, orgId),
  };
}
