import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { ActivityLink } from "@/components/activity/ActivityLink";
import { RefusedWorkNotice } from "@/components/activity/RefusedWorkNotice";
import { RootCauseCard } from "@/components/diagnosis/RootCauseCard";
import { FollowUpButton } from "@/components/dispatch/FollowUpButton";
import { WorkOrderMenu } from "@/components/dispatch/WorkOrderMenu";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button } from "@/components/ui";
import { ClosingRows } from "@/components/work-orders/ClosingRows";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { StepList } from "@/components/work-orders/StepList";
import { SummaryReadings } from "@/components/work-orders/SummaryReadings";
import { WorkOrderBrief } from "@/components/work-orders/WorkOrderBrief";
import { WorkOrderHero } from "@/components/work-orders/WorkOrderHero";
import { AssignmentNotice, WithdrawnCloseNotice } from "@/components/work-orders/WorkOrderNotices";
import { getFirstIncompleteStepIndex } from "@/domain/stepStatus";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { useWorkOrderRelations } from "@/hooks/inspection/useInspectionQueries";
import { useReportedCommand } from "@/hooks/inspection/useReportedCommand";
import { useInspection } from "@/hooks/useInspection";
import { useNow } from "@/hooks/useNow";
import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import type { Inspection } from "@/services/workOrders/inspection";
import { startWorkOrder } from "@/services/workOrders/workOrderCommands";

export function WorkOrderScreen({ route }: RootScreenProps<"WorkOrder">): ReactElement {
  const query = useInspection(route.params.workOrderId);
  if (!query.data) return <InspectionFallback title="Work order" query={query} />;
  return <WorkOrderOverview inspection={query.data} />;
}

function WorkOrderOverview({ inspection }: { inspection: Inspection }): ReactElement {
  const { workOrder, template, stepStatuses, hasResults } = inspection;
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { userSession } = useSignedInState();
  const runCommand = useReportedCommand();
  const relations = useWorkOrderRelations(workOrder);
  const nowMs = useNow();

  const workOrderId = workOrder.id;
  const isCompleted = workOrder.status === "completed";
  const currentIndex = getFirstIncompleteStepIndex(stepStatuses);
  const currentStep = template.steps[currentIndex];

  const openStep = (stepId: string): void => navigation.navigate("Step", { workOrderId, stepId });
  const openDiagnosis = (): void => navigation.navigate("Diagnosis", { workOrderId });
  const openReport = (): void => navigation.navigate("Report", { workOrderId });

  async function startOrder(): Promise<void> {
    const isStarted = await runCommand(() => startWorkOrder(workspace, workOrderId));
    const [firstStep] = template.steps;
    if (isStarted && firstStep) openStep(firstStep.id);
  }

  function getPrimaryAction(): ComponentProps<typeof Button> {
    if (isCompleted) {
      return { label: "View report", icon: "document-text-outline", onPress: openReport };
    }
    if (workOrder.status === "open" && inspection.isRevoked) {
      const openPanel = (): void => navigation.navigate("Tabs", { screen: "Panel" }, { pop: true });
      return { label: "Back to work orders", variant: "secondary", onPress: openPanel };
    }
    if (workOrder.status === "open") return { label: "Start", icon: "play", onPress: startOrder };
    if (currentStep) {
      const label = `Continue step ${currentIndex + 1}`;
      return { label, icon: "arrow-forward", onPress: () => openStep(currentStep.id) };
    }
    return workOrder.rootCauseId === null
      ? { label: "Diagnosis", icon: "arrow-forward", onPress: openDiagnosis }
      : { label: "Close order", icon: "arrow-forward", onPress: openReport };
  }

  return (
    <SignedInScreen
      title={`Work order ${formatWorkOrderNumber(workOrder)}`}
      subtitle={template.name}
      right={<WorkOrderMenu inspection={inspection} />}
      onRefresh={() => userSession.syncNow()}
      footer={
        <ActionBar hint={isCompleted ? "This order is closed and read-only." : null}>
          <Button {...getPrimaryAction()} />
        </ActionBar>
      }
    >
      <RefusedWorkNotice
        inspection={inspection}
        onOpen={() => navigation.navigate("Activity", { workOrderId, isUnappliedOnly: true })}
      />
      <WithdrawnCloseNotice inspection={inspection} />
      <AssignmentNotice
        inspection={inspection}
        uid={workspace.uid}
        assigneeName={relations?.assigneeName}
      />
      <WorkOrderHero
        inspection={inspection}
        pastOrderCount={relations?.pastOrderCount ?? 0}
        onOpenAsset={() => navigation.navigate("AssetDetail", { assetId: workOrder.assetId })}
      />
      <WorkOrderBrief inspection={inspection} relations={relations} nowMs={nowMs} />
      {isCompleted && relations?.rootCause && (
        <RootCauseCard rootCause={relations.rootCause} notes={workOrder.diagnosisNotes} />
      )}
      {isCompleted && <FollowUpButton inspection={inspection} />}
      {hasResults ? (
        <StepList inspection={inspection} onOpenStep={openStep} />
      ) : (
        <SummaryReadings inspection={inspection} />
      )}
      {!isCompleted && !currentStep && relations && (
        <ClosingRows
          rootCause={relations.rootCause}
          onOpenDiagnosis={openDiagnosis}
          onOpenReport={openReport}
        />
      )}
      <ActivityLink onPress={() => navigation.navigate("Activity", { workOrderId })} />
    </SignedInScreen>
  );
}
