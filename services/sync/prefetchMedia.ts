import { ApiError } from "@/services/api/apiError";
import type { Reader } from "@/services/database/database";
import { loadMediaUri } from "@/services/media/mediaFiles";
import type { OrganizationContext } from "@/services/workspace";

/** Lists the images that a report needs, for the active orders of the user and their groups. */
async function listReportImagePaths(reader: Reader, uid: string, orgId: string): Promise<string[]> {
  const rows = await reader.getAll<{ path: string | null }>(
    `SELECT data ->> 'logoPath' AS path FROM organizations WHERE id = ?
     UNION
     SELECT evidence.server_data ->> iif(evidence.data ->> 'mediaType' = 'photo', 'remotePath', 'posterPath')
     FROM work_orders JOIN evidence ON evidence.wo_id = work_orders.id
     WHERE org_id = ? AND is_listed = 1 AND status IN ('open', 'in_progress')
       AND evidence.data ->> 'deletedAt' IS NULL
       AND (assignee_uid = ? OR group_id IN (
         SELECT member_group.value FROM members, json_each(members.data, '$.groupIds') AS member_group
         WHERE members.org_id = ? AND members.uid = ?))`,
    [orgId, orgId, uid, orgId, uid],
  );
  return rows.flatMap((row) => row.path ?? []);
}

/** Downloads what the user needs in order to close their orders offline. */
export async function prefetchMedia(context: OrganizationContext): Promise<void> {
  const { uid, orgId, database } = context;
  for (const path of await database.read((reader) => listReportImagePaths(reader, uid, orgId))) {
    try {
      await loadMediaUri(context, path);
    } catch (error) {
      // The next sync tries again, and closing names any photo that is still missing.
      if (!(error instanceof ApiError)) throw error;
      if (error.isTransient) return;
    }
  }
}
