import type { FieldValue, TemplateStep } from "@/domain/checklist";
import type { Reader } from "@/services/database/database";
import { getStepResultId } from "@/services/database/editableRecords";
import { isClosedElsewhere, type QueueItem } from "@/services/database/queueItems";
import { listRootCauses } from "@/services/database/referenceRecords";
import { findInspection } from "@/services/workOrders/inspection";
import { formatMeasurement } from "@/utils/formatNumber";

/** A value that did not reach the report, because its order had been closed elsewhere. */
export interface UnappliedValue {
  label: string;
  value: string;
}

function formatFieldValue(value: FieldValue, unit?: string): string {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  return typeof value === "number" ? formatMeasurement(value, unit) : value;
}

function listStepValues(step: TemplateStep, values: Record<string, FieldValue>): UnappliedValue[] {
  return step.fields.flatMap(({ id, label, unit }) => {
    const value = values[id];
    return value === undefined ? [] : [{ label, value: formatFieldValue(value, unit) }];
  });
}

export async function listUnappliedValues(
  reader: Reader,
  item: QueueItem,
): Promise<UnappliedValue[]> {
  const { orgId, woId } = item;
  if (!isClosedElsewhere(item) || woId === null) return [];

  if (item.entity === "stepResult") {
    const steps = (await findInspection(reader, orgId, woId))?.template.steps;
    const step = steps?.find(({ id }) => getStepResultId({ woId, stepId: id }) === item.entityId);
    return step ? listStepValues(step, item.payload.values) : [];
  }

  if (item.entity === "workOrder") {
    const { rootCauseId, diagnosisNotes } = item.payload;
    const rootCause = (await listRootCauses(reader, orgId)).find(({ id }) => id === rootCauseId);
    return [
      { label: "Root cause", value: rootCause?.label ?? "" },
      { label: "Notes", value: diagnosisNotes ?? "" },
    ].filter(({ value }) => value !== "");
  }

  return [];
}
