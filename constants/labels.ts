import type Ionicons from "@expo/vector-icons/Ionicons";

import type { AssetKind } from "@/domain/asset";
import type { Role } from "@/domain/permissions";
import type { RootCauseCategory } from "@/domain/rootCause";
import type { Priority, WorkOrderStatus } from "@/domain/workOrder";

import type { Tone } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Appearance {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const PRIORITY_APPEARANCE = {
  emergency: { label: "Emergency", tone: "danger", icon: "flash" },
  high: { label: "High", tone: "primary", icon: undefined },
  normal: { label: "Normal", tone: "neutral", icon: undefined },
  low: { label: "Low", tone: "neutral", icon: undefined },
} as const satisfies Record<Priority, Appearance>;

export const STATUS_APPEARANCE = {
  open: { label: "Open", tone: "neutral", icon: undefined },
  in_progress: { label: "In progress", tone: "info", icon: undefined },
  completed: { label: "Completed", tone: "success", icon: "checkmark" },
} as const satisfies Record<WorkOrderStatus, Appearance>;

export const SYNC_STATE_APPEARANCE = {
  local: { label: "Saved locally", tone: "primary", icon: "phone-portrait-outline" },
  syncing: { label: "Syncing", tone: "info", icon: "sync-outline" },
  synced: { label: "Synced", tone: "success", icon: "cloud-done-outline" },
} as const satisfies Record<string, Appearance>;

export const CAUSE_CATEGORY_APPEARANCE = {
  electrical: { label: "Electrical", icon: "flash-outline" },
  mechanical: { label: "Mechanical", icon: "cog-outline" },
  environmental: { label: "Environmental", icon: "water-outline" },
  operational: { label: "Operational", icon: "people-outline" },
} as const satisfies Record<RootCauseCategory, Appearance>;

export const ASSET_KIND_APPEARANCE = {
  equipment: { label: "Equipment", icon: "cube-outline" },
  part: { label: "Part", icon: "construct-outline" },
} as const satisfies Record<AssetKind, Appearance>;

export const ROLE_LABELS: Record<Role, string> = {
  admin: "Admin",
  manager: "Manager",
  technician: "Technician",
};
