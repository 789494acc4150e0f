import type { TemplateStep } from "@/domain/checklist";
import { getStepStatuses, type StepStatus } from "@/domain/stepStatus";
import type { Asset, ChecklistTemplate, Signature } from "@/services/api/types";
import { findWithdrawnClose, type WithdrawnClose } from "@/services/database/closeAttempts";
import type { Reader } from "@/services/database/database";
import { ASSETS, findRecord, type LocalWorkOrder } from "@/services/database/editableRecords";
import { getSyncStateSql, type SyncState } from "@/services/database/queueItems";
import { findTemplates, getTemplateKey } from "@/services/database/referenceRecords";
import {
  listTypedInputs,
  loadResults,
  type TypedInput,
  type WorkOrderResults,
} from "@/services/database/results";
import { listSignatures } from "@/services/database/signatures";
import { UserError } from "@/services/userError";

/** Everything that the phone holds about one work order. */
export interface Inspection extends WorkOrderResults {
  workOrder: LocalWorkOrder;
  asset: Asset;
  template: ChecklistTemplate;
  /** In the order of `template.steps`. */
  stepStatuses: StepStatus[];
  typedInputs: TypedInput[];
  signatures: Signature[];
  /** False for a completed order that is only a summary. See `downloadWorkOrderDetail`. */
  hasResults: boolean;
  /** The order is completed on this phone, and the server has not accepted the close yet. */
  isClosePending: boolean;
  withdrawnClose: WithdrawnClose | null;
  /** The user has lost access to the order, but may still send the work done on it. */
  isRevoked: boolean;
  syncState: SyncState;
  /** Keyed by evidence ID, or by `getStepResultId`. A missing entry is synced. */
  pendingStates: Record<string, SyncState>;
}

interface WorkOrderRow {
  data: string;
  serverStatus: string | null;
  isDetailLoaded: number;
  isRevoked: number;
  syncState: SyncState;
}

/** An evidence record counts as syncing while its file is. */
async function loadPendingStates(reader: Reader, woId: string): Promise<Record<string, SyncState>> {
  const rows = await reader.getAll<{ entityId: string; state: SyncState }>(
    `SELECT item.entity_id AS entityId, ${getSyncStateSql(`id = item.id OR (entity = 'media' AND
       entity_id IN (SELECT entity_id FROM queue_prerequisites WHERE item_id = item.id))`)} AS state
     FROM queue_items AS item WHERE item.wo_id = ? AND item.entity IN ('stepResult', 'evidence')`,
    [woId],
  );
  return Object.fromEntries(rows.map((row) => [row.entityId, row.state]));
}

/** Returns null unless the order, its asset and its checklist are all on the phone. */
export async function findInspection(
  reader: Reader,
  orgId: string,
  woId: string,
): Promise<Inspection | null> {
  const row = await reader.getFirst<WorkOrderRow>(
    `SELECT data, server_data ->> 'status' AS serverStatus, is_detail_loaded AS isDetailLoaded,
       is_revoked AS isRevoked, ${getSyncStateSql("wo_id = work_orders.id")} AS syncState
     FROM work_orders WHERE id = ? AND org_id = ?`,
    [woId, orgId],
  );
  if (row === null) return null;

  const workOrder: LocalWorkOrder = JSON.parse(row.data);
  const templateKey = getTemplateKey(workOrder.templateId, workOrder.templateVersion);
  const template = (await findTemplates(reader, [templateKey])).get(templateKey);
  const asset = await findRecord(reader, ASSETS, workOrder.assetId);
  if (!template || !asset) return null;

  const results = (await loadResults(reader, [woId]))(woId);
  const isCompletedOnServer = row.serverStatus === "completed";
  return {
    workOrder,
    asset,
    template,
    ...results,
    stepStatuses: getStepStatuses(template.steps, results.stepResults, results.evidence),
    typedInputs: await listTypedInputs(reader, [woId]),
    signatures: await listSignatures(reader, woId),
    hasResults: !isCompletedOnServer || Boolean(row.isDetailLoaded),
    isClosePending: workOrder.status === "completed" && !isCompletedOnServer,
    withdrawnClose: isCompletedOnServer ? null : await findWithdrawnClose(reader, woId),
    isRevoked: Boolean(row.isRevoked),
    syncState: row.syncState,
    pendingStates: await loadPendingStates(reader, woId),
  };
}

export async function getInspection(
  reader: Reader,
  orgId: string,
  woId: string,
): Promise<Inspection> {
  const inspection = await findInspection(reader, orgId, woId);
  if (inspection === null) throw new UserError("This work order is no longer on this phone.");
  return inspection;
}

export function getStep({ template }: Inspection, stepId: string): TemplateStep {
  const step = template.steps.find(({ id }) => id === stepId);
  if (!step)
    throw new Error(`stepId must be a step of template ${template.id}, received ${stepId}`);
  return step;
}
