import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { EmptyState } from "@/components/ui";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { SummaryReadings } from "@/components/work-orders/SummaryReadings";
import { getFirstIncompleteStepIndex, isStepLocked } from "@/domain/stepStatus";
import { useInspection } from "@/hooks/useInspection";
import { useIsRecentlyChanged } from "@/hooks/useIsRecentlyChanged";

import { EditableStep } from "./EditableStep";
import { ReadOnlyStep } from "./ReadOnlyStep";
import type { StepViewProps } from "./stepView";

export function StepScreen({ route, navigation }: RootScreenProps<"Step">): ReactElement {
  const { workOrderId, stepId } = route.params;
  const query = useInspection(workOrderId);
  const isJustOpened = useIsRecentlyChanged(stepId);
  if (!query.data) return <InspectionFallback title="Step" query={query} />;

  const inspection = query.data;
  const { steps } = inspection.template;
  const stepIndex = steps.findIndex(({ id }) => id === stepId);
  const step = steps[stepIndex];
  const isCompleted = inspection.workOrder.status === "completed";
  const openWorkOrder = (): void => navigation.popTo("WorkOrder", { workOrderId });

  /** An index before the first step or after the last one leaves the checklist. */
  function openStep(index: number): void {
    const target = steps[index];
    if (target) navigation.setParams({ stepId: target.id });
    else if (index < 0 || isCompleted) openWorkOrder();
    else navigation.replace("Diagnosis", { workOrderId });
  }

  if (!step) {
    return (
      <SignedInScreen title="Step">
        <EmptyState
          icon="help-outline"
          title="This step is not in the checklist"
          action={{ label: "Open the work order", onPress: openWorkOrder }}
        />
      </SignedInScreen>
    );
  }

  if (!inspection.hasResults) {
    return (
      <SignedInScreen title={step.title}>
        <SummaryReadings inspection={inspection} />
      </SignedInScreen>
    );
  }

  if (!isCompleted && isStepLocked(inspection.stepStatuses, stepIndex)) {
    const currentIndex = getFirstIncompleteStepIndex(inspection.stepStatuses);
    return (
      <SignedInScreen title={step.title}>
        <EmptyState
          icon="lock-closed-outline"
          title="This step is locked"
          message="It opens when every step before it is complete."
          action={{
            label: `Go to step ${currentIndex + 1}`,
            onPress: () => openStep(currentIndex),
          }}
        />
      </SignedInScreen>
    );
  }

  const viewProps: StepViewProps = {
    inspection,
    step,
    stepIndex,
    isJustOpened,
    onBack: () => openStep(stepIndex - 1),
    onNext: () => openStep(stepIndex + 1),
    onOpenEvidence: (evidenceId) => navigation.navigate("Evidence", { workOrderId, evidenceId }),
  };
  // The key gives each step a new form and a new scroll position.
  const StepView = isCompleted ? ReadOnlyStep : EditableStep;
  return <StepView key={`${workOrderId}/${stepId}`} {...viewProps} />;
}
