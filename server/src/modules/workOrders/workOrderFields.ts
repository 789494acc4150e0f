import { isLatestWrite } from "@domain/timestamps";

import type { WorkOrderWrite } from "../../schemas/workOrder";
import { getChangedFields } from "../sync/fieldChanges";
import type { WorkOrderRow } from "./workOrderRecord";

export const CREATION_FIELDS = [
  "assetId",
  "templateId",
  "templateVersion",
  "followUpOfId",
] as const;

export const MANAGER_FIELDS = [
  "assigneeUid",
  "groupId",
  "priority",
  "deadline",
  "description",
  "flagged",
  "recurrence",
] as const;

export const DIAGNOSIS_FIELDS = ["rootCauseId", "diagnosisNotes"] as const;

export const CLOSE_FIELDS = ["closedAt", "reportPath", "reportDigest", "signatures"] as const;

export type ManagerFields = Pick<WorkOrderRow, (typeof MANAGER_FIELDS)[number]>;

export function pickFields<Source, Field extends keyof Source>(
  source: Source,
  fields: readonly Field[],
): Pick<Source, Field> {
  return Object.fromEntries(fields.map((field) => [field, source[field]])) as Pick<Source, Field>;
}

export function hasAnyField(
  body: Partial<Record<keyof WorkOrderWrite, unknown>>,
  fields: readonly (keyof WorkOrderWrite)[],
): boolean {
  return fields.some((field) => body[field] !== undefined);
}

export interface FieldMerge {
  /** Values that win and differ from the stored ones. */
  changes: Partial<WorkOrderRow>;
  /** Values that lose to a later write and differ from the stored ones. */
  supersededValues: Partial<WorkOrderRow>;
  fieldUpdatedAt: WorkOrderRow["fieldUpdatedAt"];
}

/** Resolves last-write-wins for each field, so writes to different fields never conflict. */
export function mergeFields(row: WorkOrderRow, body: WorkOrderWrite): FieldMerge {
  const fields = [...MANAGER_FIELDS, ...DIAGNOSIS_FIELDS].filter(
    (field) => body[field] !== undefined,
  );
  const winners = fields.filter((field) =>
    isLatestWrite(body.updatedAt, row.fieldUpdatedAt[field]),
  );
  const losers = fields.filter((field) => !winners.includes(field));

  return {
    changes: getChangedFields(row, pickFields(body, winners)),
    supersededValues: getChangedFields(row, pickFields(body, losers)),
    fieldUpdatedAt: {
      ...row.fieldUpdatedAt,
      ...Object.fromEntries(winners.map((field) => [field, body.updatedAt])),
    },
  };
}
