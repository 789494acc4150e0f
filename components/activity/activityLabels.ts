import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { IconName } from "@/constants/labels";
import type { Tone } from "@/constants/theme";
import type { ActivityEntry, ActivityKind } from "@/services/activity/activityEntry";
import { formatDate, formatDateTime, formatTime } from "@/utils/formatDate";
import { joinDetails } from "@/utils/formatText";

/** A shorter delay is ordinary sync latency. */
const MIN_NOTABLE_DELAY_MS = 5 * 60_000;

export const KIND_APPEARANCE: Record<ActivityKind, { icon: IconName; tone: Tone }> = {
  creation: { icon: "add", tone: "info" },
  start: { icon: "play-outline", tone: "info" },
  assignment: { icon: "person-outline", tone: "info" },
  flag: { icon: "flag-outline", tone: "danger" },
  edit: { icon: "create-outline", tone: "info" },
  step: { icon: "list-outline", tone: "primary" },
  photo: { icon: "camera-outline", tone: "primary" },
  video: { icon: "videocam-outline", tone: "primary" },
  deletion: { icon: "trash-outline", tone: "neutral" },
  diagnosis: { icon: "search-outline", tone: "primary" },
  close: { icon: "checkmark-done", tone: "success" },
  link: { icon: "link-outline", tone: "info" },
};

export const UNAPPLIED_APPEARANCE = {
  refused: { label: "Not applied: the order was already closed", tone: "danger" },
  superseded: { label: "Not applied: a later edit was kept", tone: "primary" },
} as const;

export function formatDay(time: string, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, time);
  if (dayCount === 0) return "Today";
  return dayCount === 1 ? "Yesterday" : formatDate(time, nowMs);
}

/** Returns the time on the phone, and the time of receipt when that is notably later. */
export function formatEntryTime({ deviceTime, serverTime }: ActivityEntry, nowMs: number): string {
  const isDelayed = Date.parse(serverTime) - Date.parse(deviceTime) >= MIN_NOTABLE_DELAY_MS;
  const receipt = isDelayed && `received ${formatDateTime(serverTime, nowMs)}`;
  return joinDetails(formatTime(deviceTime), receipt);
}
