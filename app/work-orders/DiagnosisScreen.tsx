import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { CausePicker } from "@/components/diagnosis/CausePicker";
import { NotesInput } from "@/components/steps/NotesInput";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Card, EmptyState, ErrorState, SkeletonList } from "@/components/ui";
import { AutosaveGuard } from "@/components/work-orders/AutosaveGuard";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import {
  useAutosavedField,
  useAutosavedForm,
  type AutosavedForm,
} from "@/hooks/inspection/useAutosavedForm";
import { useCauseOptions } from "@/hooks/inspection/useInspectionQueries";
import { useInspection } from "@/hooks/useInspection";
import { useWorkspace } from "@/hooks/useSession";
import type { LocalWorkOrder } from "@/services/database/editableRecords";
import { saveDiagnosis } from "@/services/workOrders/workOrderCommands";
import { formatCause } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

const TITLE = "Diagnosis";

export function DiagnosisScreen({ route, navigation }: RootScreenProps<"Diagnosis">): ReactElement {
  const query = useInspection(route.params.workOrderId);
  if (!query.data) return <InspectionFallback title={TITLE} query={query} />;

  const { workOrder } = query.data;
  // Takes this screen off the stack, so that going back from a closed order does not reach it.
  const openReport = (): void => navigation.popTo("Report", route.params);
  if (workOrder.status !== "completed") {
    return <DiagnosisForm workOrder={workOrder} onReview={openReport} />;
  }

  return (
    <SignedInScreen title={TITLE} subtitle={formatWorkOrderNumber(workOrder)}>
      <EmptyState
        icon="lock-closed-outline"
        title="This order is closed"
        message="Its diagnosis can no longer be changed."
        action={{ label: "View report", onPress: openReport }}
      />
    </SignedInScreen>
  );
}

function NotesCard({ form }: { form: AutosavedForm }): ReactElement {
  return (
    <Card>
      <NotesInput
        {...useAutosavedField(form, "diagnosisNotes")}
        label="Notes"
        placeholder="What you found and what you did. The customer reads this."
        isRequired={false}
      />
    </Card>
  );
}

interface DiagnosisFormProps {
  workOrder: LocalWorkOrder;
  onReview: () => void;
}

function DiagnosisForm({ workOrder, onReview }: DiagnosisFormProps): ReactElement {
  const workspace = useWorkspace();
  const causes = useCauseOptions(workOrder);
  const form = useAutosavedForm(
    { rootCauseId: workOrder.rootCauseId ?? "", diagnosisNotes: workOrder.diagnosisNotes },
    ({ rootCauseId, diagnosisNotes }) =>
      saveDiagnosis(workspace, workOrder.id, {
        rootCauseId: rootCauseId?.toString(),
        diagnosisNotes: diagnosisNotes?.toString(),
      }),
  );
  const causeField = useAutosavedField(form, "rootCauseId");
  const selectedId = String(causeField.input);
  const selectedCause = causes.data?.find(({ id }) => id === selectedId);

  async function saveAndReview(): Promise<void> {
    if (await form.autosaver.flush()) onReview();
  }

  return (
    <SignedInScreen
      title={TITLE}
      subtitle={joinDetails(formatWorkOrderNumber(workOrder), "required to close")}
      syncIndicator="chip"
      footer={
        <ActionBar hint={selectedCause ? formatCause(selectedCause) : "Still needed: a root cause"}>
          <AutosaveGuard form={form} />
          <Button
            label="Review and close"
            icon="arrow-forward"
            isDisabled={selectedId === ""}
            onPress={saveAndReview}
          />
        </ActionBar>
      }
    >
      {causes.isPending && <SkeletonList count={3} />}
      {causes.isError && <ErrorState onRetry={causes.refetch} />}
      {causes.data && (
        <CausePicker causes={causes.data} selectedId={selectedId} onSelect={causeField.onChange} />
      )}
      <NotesCard form={form} />
    </SignedInScreen>
  );
}
