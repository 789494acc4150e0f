import type { Asset, Group, Member } from "@/services/api/types";
import type { Reader } from "@/services/database/database";
import { listGroups, listMembers } from "@/services/database/referenceRecords";
import { normalizeSearchText } from "@/utils/searchText";

export interface Assignment {
  assigneeUid: string | null;
  groupId: string | null;
}

export const NO_ASSIGNMENT: Assignment = { assigneeUid: null, groupId: null };

/** The people and groups that can be given work. */
export interface Team {
  members: Member[];
  groups: Group[];
}

export async function loadTeam(reader: Reader, orgId: string): Promise<Team> {
  return {
    members: (await listMembers(reader, orgId)).filter((member) => member.active),
    groups: (await listGroups(reader, orgId)).filter((group) => group.active),
  };
}

export interface ChecklistSuggestion {
  templateId: string;
  source: "asset" | "model";
}

/** Returns the checklist last used on the asset or, failing that, on another one of its model. */
export function findChecklistSuggestion(
  reader: Reader,
  asset: Asset,
): Promise<ChecklistSuggestion | null> {
  // The indexed search text rules out most assets before their JSON is read.
  return reader.getFirst(
    `SELECT template_id AS templateId, iif(asset_id = ?, 'asset', 'model') AS source
     FROM work_orders
     WHERE asset_id IN (
       SELECT id FROM assets
       WHERE org_id = ? AND instr(search_text, ?) = 1 AND data ->> 'model' = ? COLLATE NOCASE)
     ORDER BY source = 'asset' DESC, created_at DESC LIMIT 1`,
    [asset.id, asset.orgId, normalizeSearchText(`${asset.brand} ${asset.model} `), asset.model],
  );
}
