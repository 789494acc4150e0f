import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { CapturePromptDialog } from "@/components/evidence/CapturePromptDialog";
import { EvidenceCaption } from "@/components/evidence/EvidenceCaption";
import { EvidenceViewer } from "@/components/evidence/EvidenceViewer";
import { MissingEvidence } from "@/components/evidence/MissingEvidence";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Dialog, IconButton, Row, SkeletonList } from "@/components/ui";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { useEvidenceCapture } from "@/hooks/inspection/useEvidenceCapture";
import { useReportedCommand } from "@/hooks/inspection/useReportedCommand";
import { useInspection } from "@/hooks/useInspection";
import { useNow } from "@/hooks/useNow";
import { useWorkspace } from "@/hooks/useSession";
import { deleteEvidence } from "@/services/workOrders/evidenceCommands";
import { getStep } from "@/services/workOrders/inspection";
import { MEDIA_TYPE_LABELS } from "@/utils/formatInspection";

export function EvidenceScreen({ route, navigation }: RootScreenProps<"Evidence">): ReactElement {
  const { workOrderId: woId, evidenceId } = route.params;
  const workspace = useWorkspace();
  const query = useInspection(woId);
  const runCommand = useReportedCommand();
  const nowMs = useNow();
  const capture = useEvidenceCapture((newId) => navigation.setParams({ evidenceId: newId }));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (!query.data) return <InspectionFallback title="Evidence" query={query} />;
  const inspection = query.data;
  const evidence = inspection.evidence.find(({ id }) => id === evidenceId);
  // A retake removes this evidence just before the screen switches to its replacement.
  if (!evidence && capture.isCapturing) {
    return (
      <SignedInScreen title="Evidence" syncIndicator="chip">
        <SkeletonList count={1} />
      </SignedInScreen>
    );
  }
  if (!evidence) return <MissingEvidence onBack={() => navigation.goBack()} />;

  const { stepId, slotId, mediaType } = evidence;
  const step = getStep(inspection, stepId);
  const hint = step.evidence.find(({ id }) => id === slotId)?.hint ?? "";
  const isEditable = inspection.workOrder.status !== "completed";

  async function deleteAndLeave(): Promise<void> {
    setIsConfirmingDelete(false);
    navigation.goBack();
    await runCommand(() => deleteEvidence(workspace, { id: evidenceId, woId }));
  }

  function retakeEvidence(): Promise<void> {
    const target = { woId, stepId, slotId, mediaType, replacedEvidenceId: evidenceId };
    return capture.startCapture(target);
  }

  return (
    <SignedInScreen
      title={MEDIA_TYPE_LABELS[mediaType]}
      subtitle={step.title}
      syncIndicator="chip"
      isScrollable={false}
      isFullWidth
      footer={
        <ActionBar>
          <EvidenceCaption
            evidence={evidence}
            hint={hint}
            syncState={inspection.pendingStates[evidenceId] ?? "synced"}
            nowMs={nowMs}
          />
          {isEditable && (
            <Row>
              <IconButton
                icon="trash-outline"
                label={`Delete ${mediaType}`}
                color="danger"
                onPress={() => setIsConfirmingDelete(true)}
              />
              <Button
                label="Retake"
                icon="camera-reverse-outline"
                variant="secondary"
                onPress={retakeEvidence}
                style={styles.action}
              />
              {mediaType === "photo" && (
                <Button
                  label="Draw"
                  icon="brush-outline"
                  onPress={() => navigation.navigate("PhotoDrawing", route.params)}
                  style={styles.action}
                />
              )}
            </Row>
          )}
        </ActionBar>
      }
    >
      <EvidenceViewer key={evidenceId} evidence={evidence} description={hint} />
      <CapturePromptDialog capture={capture} />
      <Dialog
        isVisible={isConfirmingDelete}
        icon="trash-outline"
        tone="danger"
        title={`Delete this ${mediaType}?`}
        message="It is removed from the step and will not be in the report."
        actions={[{ label: "Delete", variant: "danger", onPress: deleteAndLeave }]}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </SignedInScreen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
