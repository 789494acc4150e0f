import type { Organization, RootCause } from "@/services/api/types";
import type { Reader } from "@/services/database/database";
import { findOrganization } from "@/services/database/referenceRecords";
import { loadReadingSeries, type ReadingSeriesByKey } from "@/services/readings/readingSeries";
import { UserError } from "@/services/userError";
import { assertClosable } from "@/services/workOrders/closeCommands";
import { getInspection, type Inspection } from "@/services/workOrders/inspection";
import { findMemberName, findRootCause } from "@/services/workOrders/workOrderRelations";

export interface ReportRecords {
  inspection: Inspection;
  organization: Organization;
  technicianName: string;
  rootCause: RootCause;
  readingSeries: ReadingSeriesByKey;
}

/** Everything that a report shows. */
export interface ReportData extends ReportRecords {
  closedAt: string;
  /** Data URIs by media path. The logo and the still of a video can be missing. */
  images: ReadonlyMap<string, string>;
}

/** Rejects when the order cannot be closed. */
export async function loadReportRecords(
  reader: Reader,
  { uid, orgId, woId }: { uid: string; orgId: string; woId: string },
): Promise<ReportRecords> {
  const inspection = await getInspection(reader, orgId, woId);
  assertClosable(inspection);

  const organization = await findOrganization(reader, orgId);
  const technicianName = await findMemberName(reader, orgId, uid);
  const rootCause = await findRootCause(reader, inspection.workOrder.rootCauseId);
  if (organization === null || technicianName === null || rootCause === null) {
    throw new UserError("Some details are still downloading. Sync, then close the order.");
  }
  const readingSeries = await loadReadingSeries(reader, inspection.asset.id);
  return { inspection, organization, technicianName, rootCause, readingSeries };
}
