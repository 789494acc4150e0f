import { getFailedChecks } from "@/domain/checks";
import type { Inspection } from "@/services/workOrders/inspection";
import { formatFieldValue } from "@/utils/formatInspection";

/** Returns one line for each reason why the order has failed. */
export function listFailureReasons({ workOrder, template, stepResults }: Inspection): string[] {
  const reasons = getFailedChecks(template.steps, stepResults).map(
    ({ stepIndex, field, value }) =>
      `Step ${stepIndex + 1}: ${field.label} — ${formatFieldValue(field, value)}`,
  );
  return workOrder.flagged ? [...reasons, "Flagged as failed by a manager"] : reasons;
}
