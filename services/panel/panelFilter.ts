import { canManage } from "@/domain/permissions";
import type { Priority } from "@/domain/workOrder";
import { joinConditions, type SqlCondition } from "@/services/database/sqlCondition";
import type { Workspace } from "@/services/workspace";
import { getSearchTerms } from "@/utils/searchText";

export type PanelScope = Pick<Workspace, "orgId" | "actor">;

/** The `assigneeUid` of a filter for the orders that no person holds. */
export const UNASSIGNED = "unassigned";

export interface PanelFilter {
  searchText: string;
  assigneeUid: string | null;
  groupId: string | null;
  priority: Priority | null;
  isOverdueOnly: boolean;
}

export const EMPTY_PANEL_FILTER: PanelFilter = {
  searchText: "",
  assigneeUid: null,
  groupId: null,
  priority: null,
  isOverdueOnly: false,
};

/** Counts the filters that are on, apart from the search. */
export function countCriteria({
  assigneeUid,
  groupId,
  priority,
  isOverdueOnly,
}: PanelFilter): number {
  return [assigneeUid, groupId, priority, isOverdueOnly].filter(Boolean).length;
}

export function isFilterEmpty(filter: PanelFilter): boolean {
  return filter.searchText.trim() === "" && countCriteria(filter) === 0;
}

/** A technician's phone holds everyone's completed orders, but only as the history of assets. */
export function getScopeCondition({ orgId, actor }: PanelScope): SqlCondition {
  return joinConditions("AND", [
    { sql: "org_id = ?", parameters: [orgId] },
    !canManage(actor.role) && {
      sql: "status <> 'completed' OR ? IN (assignee_uid, closed_by)",
      parameters: [actor.uid],
    },
  ]);
}

/** A whole short reference still finds its order after the server has numbered it. */
function getReferenceCondition(term: string): SqlCondition | false {
  const idPrefix = term.replace("-", "");
  return (
    /^[0-9a-f]{4,8}$/.test(idPrefix) && {
      sql: `instr(id, ?) = 1 ${idPrefix.length < 8 ? "AND number IS NULL" : ""}`,
      parameters: [idPrefix],
    }
  );
}

function getSearchTermCondition(orgId: string, term: string): SqlCondition {
  return joinConditions("OR", [
    { sql: "instr(number, ?) = 1", parameters: [term.replace(/^#/, "")] },
    getReferenceCondition(term),
    {
      sql: "asset_id IN (SELECT id FROM assets WHERE org_id = ? AND instr(search_text, ?) > 0)",
      parameters: [orgId, term],
    },
  ]);
}

export function getFilterCondition(
  scope: PanelScope,
  { searchText, assigneeUid, groupId, priority, isOverdueOnly }: PanelFilter,
  nowMs: number,
): SqlCondition {
  return joinConditions("AND", [
    getScopeCondition(scope),
    { sql: "is_listed = 1", parameters: [] },
    assigneeUid !== null && {
      sql: "assignee_uid IS ?",
      parameters: [assigneeUid === UNASSIGNED ? null : assigneeUid],
    },
    groupId !== null && { sql: "group_id = ?", parameters: [groupId] },
    priority !== null && { sql: "priority = ?", parameters: [priority] },
    isOverdueOnly && {
      sql: "status <> 'completed' AND deadline < ?",
      parameters: [new Date(nowMs).toISOString()],
    },
    ...getSearchTerms(searchText).map((term) => getSearchTermCondition(scope.orgId, term)),
  ]);
}
