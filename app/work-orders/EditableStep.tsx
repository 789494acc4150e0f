import type { ReactElement } from "react";

import { CapturePromptDialog } from "@/components/evidence/CapturePromptDialog";
import { StepEvidence } from "@/components/evidence/StepEvidence";
import { DraftStepActions } from "@/components/steps/StepActions";
import { StepField } from "@/components/steps/StepField";
import { StepIntroduction } from "@/components/steps/StepIntroduction";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { AutosaveGuard } from "@/components/work-orders/AutosaveGuard";
import { SYNC_STATE_APPEARANCE } from "@/constants/labels";
import type { EvidenceDef, FieldDef } from "@/domain/checklist";
import { useAutosavedForm, useSaveState } from "@/hooks/inspection/useAutosavedForm";
import { useEvidenceCapture } from "@/hooks/inspection/useEvidenceCapture";
import { useFieldSeries } from "@/hooks/inspection/useFieldSeries";
import { useWorkspace } from "@/hooks/useSession";
import { getStepInputs, saveStepInputs } from "@/services/workOrders/stepInputs";
import { getStepSyncState } from "@/services/workOrders/stepState";
import { joinDetails } from "@/utils/formatText";

import { formatStepPosition, type StepViewProps } from "./stepView";

const SAVE_STATE_LABELS = { saving: "Saving…", failed: "Not saved", saved: null };

function hasTextInput(field: FieldDef): boolean {
  return field.type === "number" || field.type === "text";
}

export function EditableStep(props: StepViewProps): ReactElement {
  const { inspection, step, stepIndex, isJustOpened, onBack, onNext, onOpenEvidence } = props;
  const workspace = useWorkspace();
  const stepKey = { woId: inspection.workOrder.id, stepId: step.id };
  const form = useAutosavedForm(getStepInputs(inspection, step), (changedInputs) =>
    saveStepInputs(workspace, stepKey, changedInputs),
  );
  const capture = useEvidenceCapture();
  const seriesByField = useFieldSeries(inspection);

  const syncState = getStepSyncState(inspection, step.id);
  const stateLabel =
    SAVE_STATE_LABELS[useSaveState(form)] ?? (syncState && SYNC_STATE_APPEARANCE[syncState].label);

  async function saveAndGoBack(): Promise<void> {
    if (await form.autosaver.flush()) onBack();
  }

  async function saveAndGoNext(): Promise<void> {
    if (!(await form.autosaver.flush())) return;
    workspace.device.haptics.playSuccess();
    onNext();
  }

  async function saveAndCapture({ id, mediaType }: EvidenceDef): Promise<void> {
    // Android can end the app while the camera is open.
    if (!(await form.autosaver.flush())) return;
    await capture.startCapture({ ...stepKey, slotId: id, mediaType });
  }

  return (
    <SignedInScreen
      title={step.title}
      subtitle={joinDetails(formatStepPosition(props), stateLabel)}
      syncIndicator="chip"
      footer={
        <DraftStepActions
          form={form}
          step={step}
          evidence={inspection.evidence}
          isNextDisabled={isJustOpened}
          onBack={saveAndGoBack}
          onNext={saveAndGoNext}
        >
          <AutosaveGuard form={form} />
        </DraftStepActions>
      }
    >
      <StepIntroduction stepStatuses={inspection.stepStatuses} stepIndex={stepIndex} step={step} />
      {step.fields.map((field, fieldIndex) => (
        <StepField
          key={field.id}
          form={form}
          field={field}
          series={seriesByField.get(field)}
          nextFieldId={step.fields.slice(fieldIndex + 1).find(hasTextInput)?.id}
        />
      ))}
      <StepEvidence
        inspection={inspection}
        step={step}
        onOpen={onOpenEvidence}
        onCapture={saveAndCapture}
        permission={capture.permission}
      />
      <CapturePromptDialog capture={capture} />
    </SignedInScreen>
  );
}
