import type { IconName } from "@/constants/labels";
import type { Tone } from "@/constants/theme";
import type { QueueSummary } from "@/hooks/useQueueSummary";
import { formatCount, formatNumber } from "@/utils/formatNumber";

interface SyncStatusDescription {
  icon: IconName;
  tone: Tone;
  headline: string;
  detail: string;
  /** Short enough for the header. */
  chipLabel: string;
}

/** Returns null when the queue holds nothing for the user. */
export function describeBacklog({ pendingCount, reopenedWorkOrders }: QueueSummary): string | null {
  if (pendingCount > 0) return `${formatCount(pendingCount, "item")} to send`;
  if (reopenedWorkOrders.length === 0) return null;
  return `${formatCount(reopenedWorkOrders.length, "order was", "orders were")} not closed`;
}

export function describeSyncStatus(summary: QueueSummary): SyncStatusDescription {
  const { pendingCount, needsAttention, isOffline, isSyncing, errorMessage } = summary;
  const itemCount = formatCount(pendingCount, "item");
  const hasItems = pendingCount > 0;
  const detail = hasItems ? `${itemCount} saved locally` : "nothing to send";
  const chipLabel = `${formatNumber(pendingCount)} to send`;

  if (needsAttention) {
    return {
      icon: "warning-outline",
      tone: "danger",
      headline: "Needs attention",
      detail: hasItems ? detail : "an order was reopened",
      chipLabel: hasItems ? chipLabel : "Attention",
    };
  }
  if (isOffline) {
    return {
      icon: "cloud-offline-outline",
      tone: "primary",
      headline: "Offline",
      detail,
      chipLabel: hasItems ? chipLabel : "Offline",
    };
  }
  if (hasItems && isSyncing) {
    const progress = `${itemCount} to send`;
    return { icon: "sync-outline", tone: "info", headline: "Sending", detail: progress, chipLabel };
  }
  if (hasItems || errorMessage !== null) {
    const headline = errorMessage === null ? "Waiting to send" : "Sync delayed";
    return {
      icon: "cloud-upload-outline",
      tone: "primary",
      headline,
      detail,
      chipLabel: hasItems ? chipLabel : "Delayed",
    };
  }
  return {
    icon: "cloud-done-outline",
    tone: "success",
    headline: "Online",
    detail,
    chipLabel: "All sent",
  };
}
