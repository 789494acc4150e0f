import { capTimestamp } from "@domain/timestamps";

import type { OrganizationWriteTransaction } from "../../database/organizationTransaction";
import type { auditEvents } from "../../database/schema/audit";
import type { AssetRow } from "../assets/assetRecord";
import type { EvidenceRow } from "../evidence/evidenceRecord";
import type { StepResultRow } from "../stepResults/stepResultRecord";
import type { Checklist } from "../workOrders/checklists";
import type { WorkOrderRow } from "../workOrders/workOrderRecord";

export type AuditEventRow = Omit<typeof auditEvents.$inferSelect, "id">;

/** A work order with everything that its derived fields depend on. */
export interface WorkOrderState {
  row: WorkOrderRow;
  checklist: Checklist;
  stepResultsByStepId: Map<string, StepResultRow>;
  evidenceById: Map<string, EvidenceRow>;
}

/** What the organization holds of the records that the writes refer to. */
export interface References {
  isMemberActiveByUid: Map<string, boolean>;
  isGroupActiveById: Map<string, boolean>;
  rootCauseIds: Set<string>;
  mediaPaths: Set<string>;
  /** IDs of written records that belong to another organization. */
  foreignIds: Set<string>;
  /** Keyed by `getChecklistKey`. */
  checklistsByKey: Map<string, Checklist>;
  /** Of the recurring orders that the writes close. */
  latestChecklistsByTemplateId: Map<string, Checklist>;
}

/**
 * The stored state that a list of writes touches, and the changes they have made to it. The state
 * is loaded and saved with a fixed number of queries; the writes in between run in memory.
 */
export interface WriteBatch {
  transaction: OrganizationWriteTransaction;
  references: References;
  assetsById: Map<string, AssetRow>;
  assetIdsBySerial: Map<string, string>;
  assetIdsByQrValue: Map<string, string>;
  workOrdersById: Map<string, WorkOrderState>;
  /** Of every loaded evidence record, to detect an ID that another order uses. */
  workOrderIdsByEvidenceId: Map<string, string>;
  lastWorkOrderNumber: number;
  changedAssets: Map<string, AssetRow>;
  changedWorkOrders: Map<string, WorkOrderRow>;
  changedStepResults: Map<string, StepResultRow>;
  changedEvidence: Map<string, EvidenceRow>;
  auditEvents: AuditEventRow[];
}

export type AuditSubject = Pick<AuditEventRow, "woId" | "entity" | "entityId" | "deviceTime">;

export function recordAuditEvent(
  { transaction, auditEvents }: WriteBatch,
  subject: AuditSubject,
  outcome: AuditEventRow["outcome"],
  newValues: AuditEventRow["newValues"],
  oldValues: AuditEventRow["oldValues"] = null,
): void {
  auditEvents.push({
    orgId: transaction.orgId,
    woId: subject.woId,
    entity: subject.entity,
    entityId: subject.entityId,
    outcome,
    actorUid: transaction.actor.uid,
    deviceTime: subject.deviceTime,
    serverTime: transaction.now.toISOString(),
    oldValues,
    newValues,
  });
}

/** Returns `timestamp` in UTC, capped at the server's time. */
export function capDeviceTime({ transaction }: WriteBatch, timestamp: string): string {
  return capTimestamp(timestamp, transaction.now.getTime());
}
