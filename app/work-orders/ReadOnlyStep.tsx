import type { ReactElement } from "react";

import { StepEvidence } from "@/components/evidence/StepEvidence";
import { StepActions } from "@/components/steps/StepActions";
import { StepAnswer } from "@/components/steps/StepAnswer";
import { StepIntroduction } from "@/components/steps/StepIntroduction";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { useFieldSeries } from "@/hooks/inspection/useFieldSeries";
import { getStepValues } from "@/services/workOrders/stepState";
import { joinDetails } from "@/utils/formatText";

import { formatStepPosition, type StepViewProps } from "./stepView";

export function ReadOnlyStep(props: StepViewProps): ReactElement {
  const { inspection, step, stepIndex, onBack, onNext, onOpenEvidence } = props;
  const seriesByField = useFieldSeries(inspection);
  const values = getStepValues(inspection, step.id);
  const isLastStep = stepIndex === inspection.template.steps.length - 1;

  return (
    <SignedInScreen
      title={step.title}
      subtitle={joinDetails(formatStepPosition(props), "Read-only")}
      syncIndicator="chip"
      footer={
        <StepActions
          hint="This order is closed and can no longer be changed."
          nextLabel={isLastStep ? "Done" : "Next"}
          onBack={onBack}
          onNext={onNext}
        />
      }
    >
      <StepIntroduction stepStatuses={inspection.stepStatuses} stepIndex={stepIndex} step={step} />
      {step.fields.map((field) => (
        <StepAnswer
          key={field.id}
          field={field}
          value={values[field.id]}
          series={seriesByField.get(field)}
        />
      ))}
      <StepEvidence inspection={inspection} step={step} onOpen={onOpenEvidence} />
    </SignedInScreen>
  );
}
