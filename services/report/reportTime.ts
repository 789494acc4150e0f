const MINUTE_MS = 60_000;
const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

function getOffsetMinutes(timestamp: string): number {
  return -new Date(timestamp).getTimezoneOffset();
}

/** Names the device's zone at that time, as in `UTC+1`, `UTC−3` or `UTC+5:30`. */
export function formatTimeZone(timestamp: string): string {
  const offsetMinutes = getOffsetMinutes(timestamp);
  if (offsetMinutes === 0) return "UTC";

  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? "+" : "−"}${hours}${minutes === 0 ? "" : `:${minutes}`}`;
}

/**
 * Returns `10 Jan 2027, 14:52` in the zone that `formatTimeZone` names. The format ignores the
 * device's locale, because the report is read on other devices.
 */
export function formatReportTime(timestamp: string): string {
  const wallClock = new Date(Date.parse(timestamp) + getOffsetMinutes(timestamp) * MINUTE_MS);
  const month = MONTH_NAMES[wallClock.getUTCMonth()];
  const time = wallClock.toISOString().slice(11, 16);
  return `${wallClock.getUTCDate()} ${month} ${wallClock.getUTCFullYear()}, ${time}`;
}

export function formatZonedTime(timestamp: string): string {
  return `${formatReportTime(timestamp)} ${formatTimeZone(timestamp)}`;
}
