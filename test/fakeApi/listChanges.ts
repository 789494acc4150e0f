import type { Actor } from "@/domain/permissions";
import { canViewWorkOrder } from "@/domain/visibility";
import type { ChangesPage } from "@/services/api/types";

import type { FakeOrganization } from "./fakeOrganization";

/** Returns every change in one page. The cursor is the organization's revision. */
export function listChanges(
  organization: FakeOrganization,
  actor: Actor,
  since: string | null,
  nowMs: number,
): ChangesPage {
  const revision = Number(since ?? 0);
  const members = organization.members.listChangedSince(revision);
  const hasAccessChanged = members.some(({ uid }) => uid === actor.uid);
  const changedOrders = organization.workOrders.listChangedSince(hasAccessChanged ? 0 : revision);
  const workOrders = changedOrders.filter((workOrder) => canViewWorkOrder(actor, workOrder));
  const results = workOrders
    .filter((workOrder) => since !== null || workOrder.status !== "completed")
    .map((workOrder) => organization.getResults(workOrder.id));

  return {
    cursor: String(organization.revision),
    hasMore: false,
    isReset: false,
    serverTime: new Date(nowMs).toISOString(),
    snapshotProgress: since === null ? { isActiveWorkComplete: true, percent: 100 } : null,
    organization: organization.settings.listChangedSince(revision)[0] ?? null,
    members,
    groups: organization.groups.listChangedSince(revision),
    rootCauses: organization.rootCauses.listChangedSince(revision),
    templates: organization.templates.listChangedSince(revision),
    assets: organization.assets.listChangedSince(revision),
    workOrders: workOrders.map((workOrder) => organization.hideShareToken(actor, workOrder)),
    stepResults: results.flatMap(({ stepResults }) => stepResults),
    evidence: results.flatMap(({ evidence }) => evidence),
    removedWorkOrderIds:
      since === null
        ? []
        : changedOrders.filter((order) => !workOrders.includes(order)).map(({ id }) => id),
  };
}
