import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";

import { formatCount } from "./formatNumber";

/** An ISO 8601 timestamp, milliseconds since the epoch, or a date. */
type DateInput = string | number | Date;

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

// Creating a format is slow on Android, and lists format a date in every row.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  year: "numeric",
});

/** Returns `16:00` or `4:00 PM`, as the device's locale has it. */
export function formatTime(date: DateInput): string {
  return timeFormat.format(new Date(date));
}

/** Returns `12 Oct`, with the year when it is not the current one. */
export function formatDate(date: DateInput, nowMs: number): string {
  return (isSameYear(date, nowMs) ? dayFormat : dayAndYearFormat).format(new Date(date));
}

const RELATIVE_DAY_NAMES = new Map([
  [-1, "yesterday"],
  [0, "today"],
  [1, "tomorrow"],
]);

/** Returns `today at 14:52` or `12 Oct at 14:52`, to be used inside a sentence. */
export function formatDateTime(date: DateInput, nowMs: number): string {
  const dayName = RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, nowMs));
  return `${dayName ?? formatDate(date, nowMs)} at ${formatTime(date)}`;
}

/** Returns the time of a moment today, and the date of any other. */
export function formatTimeOrDate(date: DateInput, nowMs: number): string {
  return differenceInCalendarDays(date, nowMs) === 0 ? formatTime(date) : formatDate(date, nowMs);
}

/** Rounds to one unit: `30 s`, `10 min`, `2 h` or `3 days`. */
export function formatDuration(durationMs: number): string {
  const roundTo = (unitMs: number): number => Math.round(durationMs / unitMs);
  if (roundTo(SECOND_MS) < 60) return `${Math.max(roundTo(SECOND_MS), 0)} s`;
  if (roundTo(MINUTE_MS) < 60) return `${roundTo(MINUTE_MS)} min`;
  if (roundTo(HOUR_MS) < 48) return `${roundTo(HOUR_MS)} h`;
  return formatCount(roundTo(DAY_MS), "day");
}

export function isOverdue(deadline: DateInput, nowMs: number): boolean {
  return new Date(deadline).getTime() < nowMs;
}

/** Returns `2 h overdue`, `Today 16:00`, `Tomorrow` or `12 Oct`. */
export function formatDeadline(deadline: DateInput, nowMs: number): string {
  if (isOverdue(deadline, nowMs)) {
    const overdueMs = nowMs - new Date(deadline).getTime();
    return `${formatDuration(Math.max(overdueMs, MINUTE_MS))} overdue`;
  }

  const dayCount = differenceInCalendarDays(deadline, nowMs);
  if (dayCount === 0) return `Today ${formatTime(deadline)}`;
  return dayCount === 1 ? "Tomorrow" : formatDate(deadline, nowMs);
}
