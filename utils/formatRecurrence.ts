import type { RecurrenceUnit } from "@/domain/workOrder";

import { formatCount } from "./formatNumber";

/** Returns `Every week` or `Every 3 months`. */
export function formatRecurrence(recurrence: { interval: number; unit: RecurrenceUnit }): string {
  const { interval, unit } = recurrence;
  return `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
}
