import { and, eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Reading } from "@domain/readings";
import type { WorkOrderStatus } from "@domain/workOrder";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { assets } from "../../database/schema/assets";
import { rootCauses, templateVersions } from "../../database/schema/catalog";
import { groups, members } from "../../database/schema/organizations";
import { workOrders } from "../../database/schema/workOrders";
import type { ExportTable } from "../spreadsheets/writeTable";

const assignees = alias(members, "assignees");
const closers = alias(members, "closers");

const SELECTION = {
  number: workOrders.number,
  status: workOrders.status,
  failed: workOrders.failed,
  priority: workOrders.priority,
  progress: workOrders.progress,
  description: workOrders.description,
  serial: assets.serial,
  brand: assets.brand,
  model: assets.model,
  asset_name: assets.name,
  location: assets.location,
  customer_name: assets.customerName,
  checklist: templateVersions.name,
  checklist_version: workOrders.templateVersion,
  assignee: assignees.displayName,
  group: groups.name,
  created_at: workOrders.createdAt,
  deadline: workOrders.deadline,
  started_at: workOrders.startedAt,
  closed_at: workOrders.closedAt,
  closed_by: closers.displayName,
  cause_category: rootCauses.category,
  cause_code: rootCauses.code,
  cause_label: rootCauses.label,
  diagnosis_notes: workOrders.diagnosisNotes,
  readings: workOrders.readings,
};

function formatReading({ label, value, unit }: Reading): string {
  return unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`;
}

/** One row for each work order, sorted by number. Times are in UTC. */
export async function exportWorkOrders(
  { db, orgId }: OrganizationTransaction,
  status?: WorkOrderStatus,
): Promise<ExportTable> {
  const orders = await db
    .select(SELECTION)
    .from(workOrders)
    .innerJoin(assets, eq(assets.id, workOrders.assetId))
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.id, workOrders.templateId),
        eq(templateVersions.version, workOrders.templateVersion),
      ),
    )
    .leftJoin(assignees, eq(assignees.uid, workOrders.assigneeUid))
    .leftJoin(closers, eq(closers.uid, workOrders.closedBy))
    .leftJoin(groups, eq(groups.id, workOrders.groupId))
    .leftJoin(rootCauses, eq(rootCauses.id, workOrders.rootCauseId))
    .where(and(eq(workOrders.orgId, orgId), status && eq(workOrders.status, status)))
    .orderBy(workOrders.number);

  const rows = orders.map((order) => ({
    ...order,
    failed: order.failed ? "yes" : "no",
    readings: order.readings.map(formatReading).join("; "),
  }));
  return { sheetName: "Work orders", columns: Object.keys(SELECTION), rows };
}
