import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { MediaContainer } from "@/components/evidence/MediaContainer";
import { MissingEvidence } from "@/components/evidence/MissingEvidence";
import { PhotoCanvas } from "@/components/evidence/PhotoCanvas";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, ChoiceGroup, Row, useDiscardGuard, type Choice } from "@/components/ui";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { getPhotoSize, type Mark, type MarkTool } from "@/domain/drawing";
import { LIMITS } from "@/domain/limits";
import { useReportedCommand } from "@/hooks/inspection/useReportedCommand";
import { useInspection } from "@/hooks/useInspection";
import { useWorkspace } from "@/hooks/useSession";
import type { Evidence } from "@/services/api/types";
import { updateEvidence } from "@/services/workOrders/evidenceCommands";

const TITLE = "Draw on photo";

const TOOL_CHOICES: Choice<MarkTool>[] = [
  { value: "arrow", label: "Arrow", icon: "arrow-forward-outline" },
  { value: "circle", label: "Circle", icon: "ellipse-outline" },
  { value: "pen", label: "Pen", icon: "pencil-outline" },
];

export function PhotoDrawingScreen({
  route,
  navigation,
}: RootScreenProps<"PhotoDrawing">): ReactElement {
  const query = useInspection(route.params.workOrderId);
  if (!query.data) return <InspectionFallback title={TITLE} query={query} />;

  const goBack = (): void => navigation.goBack();
  const evidence = query.data.evidence.find(({ id }) => id === route.params.evidenceId);
  if (!evidence) return <MissingEvidence onBack={goBack} />;
  return <PhotoEditor evidence={evidence} onSaved={goBack} />;
}

interface PhotoEditorProps {
  evidence: Evidence;
  onSaved: () => void;
}

function PhotoEditor({ evidence, onSaved }: PhotoEditorProps): ReactElement {
  const workspace = useWorkspace();
  const runCommand = useReportedCommand();
  const [tool, setTool] = useState<MarkTool>("arrow");
  const [editedMarks, setEditedMarks] = useState<Mark[] | null>(null);

  const marks = editedMarks ?? evidence.marks;
  const hasChanges = JSON.stringify(marks) !== JSON.stringify(evidence.marks);
  const isAtLimit = marks.length >= LIMITS.markCount;
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);

  function addMark(mark: Mark): void {
    if (!isAtLimit) setEditedMarks([...marks, mark]);
  }

  async function saveMarks(): Promise<void> {
    if (!(await runCommand(() => updateEvidence(workspace, evidence, { marks })))) return;
    allowLeaving();
    onSaved();
  }

  function getHint(): string {
    if (isAtLimit) return "This photo holds no more marks. Undo one to draw another.";
    return hasChanges ? "The report shows the marked copy." : "Drag on the photo to mark it.";
  }

  return (
    <SignedInScreen
      title={TITLE}
      subtitle="The original is kept"
      syncIndicator="chip"
      isScrollable={false}
      isFullWidth
      footer={
        <ActionBar hint={getHint()}>
          <ChoiceGroup label="Tool" choices={TOOL_CHOICES} value={tool} onChange={setTool} />
          <Row>
            <Button
              label="Undo"
              icon="arrow-undo-outline"
              variant="secondary"
              isDisabled={marks.length === 0}
              onPress={() => setEditedMarks(marks.slice(0, -1))}
              style={styles.undo}
            />
            <Button label="Save" isDisabled={!hasChanges} onPress={saveMarks} style={styles.save} />
          </Row>
        </ActionBar>
      }
    >
      <MediaContainer
        evidence={evidence}
        renderMedia={(uri) => (
          <PhotoCanvas
            uri={uri}
            photoSize={getPhotoSize(evidence)}
            marks={marks}
            tool={tool}
            onAddMark={addMark}
          />
        )}
      />
      {discardDialog}
    </SignedInScreen>
  );
}

const styles = StyleSheet.create({
  undo: { flex: 2 },
  save: { flex: 3 },
});
