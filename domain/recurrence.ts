import type { RecurrenceUnit } from "./workOrder";

const DAY_MS = 86_400_000;

/** January 31 plus one month is the last day of February. */
function addUtcMonths(timeMs: number, monthCount: number): number {
  const date = new Date(timeMs);
  const month = date.getUTCMonth() + monthCount;
  const lastDayOfMonth = new Date(Date.UTC(date.getUTCFullYear(), month + 1, 0)).getUTCDate();
  return date.setUTCMonth(month, Math.min(date.getUTCDate(), lastDayOfMonth));
}

function addUnits(timeMs: number, unitCount: number, unit: RecurrenceUnit): number {
  if (unit === "month") return addUtcMonths(timeMs, unitCount);
  return timeMs + unitCount * (unit === "week" ? 7 : 1) * DAY_MS;
}

/**
 * Returns the deadline of the next order in a series: `deadline` plus the fewest whole intervals,
 * at least one, that put it after `nowMs`. A late close skips the missed occurrences.
 */
export function getNextDeadline(
  deadline: string,
  { interval, unit }: { interval: number; unit: RecurrenceUnit },
  nowMs: number,
): string {
  const deadlineMs = Date.parse(deadline);
  let unitCount = interval;
  while (addUnits(deadlineMs, unitCount, unit) <= nowMs) unitCount += interval;
  return new Date(addUnits(deadlineMs, unitCount, unit)).toISOString();
}
