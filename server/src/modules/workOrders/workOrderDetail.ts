import { eq } from "drizzle-orm";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { evidence, stepResults } from "../../database/schema/results";
import type { WorkOrderDetail } from "../../schemas/workOrder";
import { toEvidence } from "../evidence/evidenceRecord";
import { toStepResult } from "../stepResults/stepResultRecord";
import { requireVisibleWorkOrder } from "./workOrderAccess";
import { toWorkOrder } from "./workOrderRecord";

export async function getWorkOrderDetail(
  transaction: OrganizationTransaction,
  id: string,
): Promise<WorkOrderDetail> {
  const { db, actor } = transaction;
  const row = await requireVisibleWorkOrder(transaction, id);
  const [stepResultRows, evidenceRows] = await Promise.all([
    db.select().from(stepResults).where(eq(stepResults.woId, id)).orderBy(stepResults.stepId),
    db
      .select()
      .from(evidence)
      .where(eq(evidence.woId, id))
      .orderBy(evidence.capturedAt, evidence.id),
  ]);
  return {
    ...toWorkOrder(row, actor),
    stepResults: stepResultRows.map(toStepResult),
    evidence: evidenceRows.map(toEvidence),
    signatures: row.signatures,
  };
}
