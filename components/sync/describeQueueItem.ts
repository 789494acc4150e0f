import type { IconName } from "@/constants/labels";
import { MEDIA_FORMATS, parseMediaPath } from "@/domain/media";
import type { QueueAction, QueueItem } from "@/services/database/queueItems";

interface ItemType {
  label: string;
  icon: IconName;
}

const MEDIA_ITEM_TYPES = {
  photo: { label: "Photo", icon: "camera-outline" },
  video: { label: "Video", icon: "videocam-outline" },
  report: { label: "Report", icon: "document-text-outline" },
} as const;

function getWorkOrderItemType(action: QueueAction): ItemType {
  if (action === "close") return { label: "Closing", icon: "checkmark-done-outline" };
  return { label: action === "create" ? "New order" : "Order", icon: "clipboard-outline" };
}

export function getItemType(item: Pick<QueueItem, "entity" | "entityId" | "action">): ItemType {
  switch (item.entity) {
    case "media": {
      const contentType = parseMediaPath(item.entityId)?.contentType ?? "image/jpeg";
      return MEDIA_ITEM_TYPES[MEDIA_FORMATS[contentType].kind];
    }
    case "evidence":
      return { label: "Evidence", icon: "attach-outline" };
    case "stepResult":
      return { label: "Step", icon: "list-outline" };
    case "asset":
      return { label: item.action === "create" ? "New asset" : "Asset", icon: "cube-outline" };
    case "workOrder":
      return getWorkOrderItemType(item.action);
  }
}

/** Says what the user loses by discarding a refused item. */
export function getDiscardWarning(item: QueueItem): string {
  if (item.action === "upload") {
    return "The file is taken out of its order or asset, so that you can make it again.";
  }
  if (item.entity === "workOrder" && item.action === "create") {
    return "The order, its follow-ups and all the work done on them are deleted from this phone. This cannot be undone.";
  }
  if (item.action === "create") {
    return "The asset, its new orders and all the work done on them are deleted from this phone. This cannot be undone.";
  }
  return "This change is deleted from this phone and never sent. This cannot be undone.";
}
