import type { TemplateStep } from "@domain/checklist";

import { MOTOR_INSPECTION_STEPS } from "./motorInspection";
import { NO_COOLING_STEPS } from "./noCooling";
import { QUARTERLY_INSPECTION_STEPS } from "./quarterlyInspection";

export const STARTER_CHECKLISTS: { name: string; steps: TemplateStep[] }[] = [
  { name: "Quarterly inspection", steps: QUARTERLY_INSPECTION_STEPS },
  { name: "Motor inspection", steps: MOTOR_INSPECTION_STEPS },
  { name: "No cooling", steps: NO_COOLING_STEPS },
];
