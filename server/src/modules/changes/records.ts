import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { assets } from "../../database/schema/assets";
import { formatIsoTimestamp } from "../../database/schema/columns";
import { evidence, stepResults } from "../../database/schema/results";
import { workOrders } from "../../database/schema/workOrders";
import type { Database } from "../../database/transaction";
import type { Asset } from "../../schemas/asset";
import type { ChangesPage } from "../../schemas/changes";
import type { StepResult } from "../../schemas/stepResult";
import type { WorkOrder } from "../../schemas/workOrder";
import { toAsset } from "../assets/assetRecord";
import { toEvidence } from "../evidence/evidenceRecord";
import { toWorkOrder } from "../workOrders/workOrderRecord";

/** Step results are most of a page, so they pass from PostgreSQL to the response as JSON text. */
export type RawChangesPage = Omit<ChangesPage, "stepResults"> & { stepResultsJson: string };

export type PageRecords = Omit<
  RawChangesPage,
  "cursor" | "hasMore" | "serverTime" | "snapshotProgress" | "isReset"
>;

/** Returns the JSON of a `ChangesPage`. */
export function serializePage({ stepResultsJson, ...page }: RawChangesPage): string {
  return `{"stepResults":${stepResultsJson},${JSON.stringify(page).slice(1)}`;
}

export const EMPTY_RECORDS: PageRecords = {
  organization: null,
  workOrders: [],
  stepResultsJson: "[]",
  evidence: [],
  assets: [],
  templates: [],
  rootCauses: [],
  members: [],
  groups: [],
  removedWorkOrderIds: [],
};

const { signatures, fieldUpdatedAt, ...summaryColumns } = getTableColumns(workOrders);

export async function selectWorkOrders(
  { db, actor }: OrganizationTransaction,
  condition: SQL | undefined,
): Promise<WorkOrder[]> {
  const rows = await db.select(summaryColumns).from(workOrders).where(condition);
  return rows.map((row) => toWorkOrder(row, actor));
}

export async function selectAssets(
  { db }: OrganizationTransaction,
  condition: SQL | undefined,
): Promise<Asset[]> {
  return (await db.select().from(assets).where(condition)).map(toAsset);
}

async function selectStepResultsJson(db: Database, condition: SQL | undefined): Promise<string> {
  const fields = {
    woId: sql`${stepResults.woId}`.as("woId"),
    stepId: sql`${stepResults.stepId}`.as("stepId"),
    values: stepResults.values,
    complete: stepResults.complete,
    updatedAt: formatIsoTimestamp(stepResults.updatedAt).as("updatedAt"),
    updatedBy: sql`${stepResults.updatedBy}`.as("updatedBy"),
    revision: stepResults.revision,
  } satisfies Record<keyof StepResult, unknown>;
  const [row] = await db
    .select({ json: sql<string | null>`json_agg(step_result)::text` })
    .from(db.select(fields).from(stepResults).where(condition).as("step_result"));
  return row?.json ?? "[]";
}

/** Selects step results and evidence by one condition on the columns that they share. */
export async function selectResults(
  { db }: OrganizationTransaction,
  getCondition: (columns: { woId: PgColumn; revision: PgColumn }) => SQL | undefined,
): Promise<Pick<PageRecords, "stepResultsJson" | "evidence">> {
  const [stepResultsJson, evidenceRows] = await Promise.all([
    selectStepResultsJson(db, getCondition(stepResults)),
    db.select().from(evidence).where(getCondition(evidence)),
  ]);
  return { stepResultsJson, evidence: evidenceRows.map(toEvidence) };
}
