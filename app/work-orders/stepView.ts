import type { TemplateStep } from "@/domain/checklist";
import type { Inspection } from "@/services/workOrders/inspection";

/** The props of the Step screen's editable and read-only views. */
export interface StepViewProps {
  inspection: Inspection;
  step: TemplateStep;
  stepIndex: number;
  /** Next is where it was on the previous step, so a double tap would pass over this one. */
  isJustOpened: boolean;
  onBack: () => void;
  onNext: () => void;
  onOpenEvidence: (evidenceId: string) => void;
}

export function formatStepPosition({ inspection, stepIndex }: StepViewProps): string {
  return `Step ${stepIndex + 1} of ${inspection.template.steps.length}`;
}
