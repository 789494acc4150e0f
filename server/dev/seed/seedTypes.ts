import type { AssetKind } from "@domain/asset";

import type { WorkOrder } from "../../src/schemas/workOrder";
import type { Subject } from "./pictures/subjects";
import type { Paint } from "./pictures/svg";

/** The names of the starter checklists. */
export type ChecklistName = "Quarterly inspection" | "Motor inspection" | "No cooling";

/** Keyed by the local part of an address in `dev/accounts.json`. */
export const DISPLAY_NAMES = {
  admin: "Demo Admin",
  manager: "Demo Manager",
  technician: "Demo Technician",
  technician2: "Second Technician",
  contractor: "Demo Contractor",
  newcomer: "Demo Newcomer",
};
export type Username = keyof typeof DISPLAY_NAMES;

export interface SeedModel {
  kind: AssetKind;
  brand: string;
  model: string;
  subject: Subject;
  paint: Paint;
  /** The checklist of this model's work orders. Absent when it has none. */
  checklistName?: ChecklistName;
}

export interface SeedSite {
  customerName: string | null;
  lat: number;
  lng: number;
}

export interface SeedAsset extends SeedModel {
  serial: string;
  name: string | null;
  location: string;
  site: SeedSite;
  /** The root-cause code of each completed work order of the last year, oldest first. */
  history: string[];
}

export interface SeedActiveOrder {
  serial: string;
  description: string;
  priority: WorkOrder["priority"];
  /** Negative for an overdue order. */
  hoursUntilDeadline: number;
  assignee?: Username;
  groupName?: string;
  recurrence?: WorkOrder["recurrence"];
  isFlagged?: boolean;
  completeStepCount?: number;
  /** Selects the answers of the complete steps. Defaults to those of healthy equipment. */
  causeCode?: string;
}

export interface SeedOrganization {
  name: string;
  qrPrefix: string;
  membersByGroupName: Record<string, Username[]>;
  /** Completed orders rotate through these members. */
  technicians: Username[];
  assets: SeedAsset[];
  activeOrders: SeedActiveOrder[];
}
