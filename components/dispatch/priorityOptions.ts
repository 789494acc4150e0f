import { PRIORITY_APPEARANCE } from "@/constants/labels";
import { PRIORITIES } from "@/domain/workOrder";

export const PRIORITY_OPTIONS = PRIORITIES.map((priority) => ({
  value: priority,
  label: PRIORITY_APPEARANCE[priority].label,
}));
