import type { ReactElement } from "react";

import type { EvidenceDef, TemplateStep } from "@/domain/checklist";
import { getSlotEvidence } from "@/domain/stepStatus";
import type { CameraPermission } from "@/hooks/useCameraPermission";
import type { Inspection } from "@/services/workOrders/inspection";

import { EvidenceSlot } from "./EvidenceSlot";

interface StepEvidenceProps {
  inspection: Inspection;
  step: TemplateStep;
  onOpen: (evidenceId: string) => void;
  /** Absent in a read-only step. */
  onCapture?: (slot: EvidenceDef) => Promise<void>;
  permission?: CameraPermission;
}

export function StepEvidence({
  inspection,
  step,
  onCapture,
  ...slotProps
}: StepEvidenceProps): ReactElement[] {
  return step.evidence.map((slot) => (
    <EvidenceSlot
      key={slot.id}
      {...slotProps}
      slot={slot}
      evidence={getSlotEvidence(inspection.evidence, step.id, slot.id)}
      pendingStates={inspection.pendingStates}
      onCapture={onCapture && (() => onCapture(slot))}
    />
  ));
}
