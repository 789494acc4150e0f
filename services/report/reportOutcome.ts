import { getFailedChecks } from "@/domain/checks";
import type { Inspection } from "@/services/workOrders/inspection";
import { formatFieldValue } from "@/utils/formatInspection";
import { formatCount } from "@/utils/formatNumber";

/** A longer list would push the rest of the summary out of view. Each step marks its own. */
const MAX_NAMED_CHECK_COUNT = 6;

/** Returns the lines that say why the order has failed. */
export function listFailureReasons({ workOrder, template, stepResults }: Inspection): string[] {
  const reasons = getFailedChecks(template.steps, stepResults).map(
    ({ stepIndex, field, value }) =>
      `Step ${stepIndex + 1}: ${field.label} — ${formatFieldValue(field, value)}`,
  );
  const unnamedCount = reasons.length - MAX_NAMED_CHECK_COUNT;
  return [
    ...reasons.slice(0, MAX_NAMED_CHECK_COUNT),
    ...(unnamedCount > 0 ? [`and ${formatCount(unnamedCount, "more failed check")}`] : []),
    ...(workOrder.flagged ? ["Flagged as failed by a manager"] : []),
  ];
}
