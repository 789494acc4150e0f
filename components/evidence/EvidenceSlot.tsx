import type { ReactElement } from "react";

import { CameraDeniedNotice } from "@/components/scan/CameraDeniedNotice";
import { Card, Field, Row, Text } from "@/components/ui";
import type { EvidenceDef } from "@/domain/checklist";
import { LIMITS } from "@/domain/limits";
import type { CameraPermission } from "@/hooks/useCameraPermission";
import type { Evidence } from "@/services/api/types";
import type { SyncState } from "@/services/database/queueItems";
import { MEDIA_TYPE_LABELS } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

import { CaptureButton } from "./CaptureButton";
import { EvidenceThumbnail } from "./EvidenceThumbnail";

const VIDEO_LIMIT_LABEL = `Up to ${LIMITS.videoDurationMs / 1000} s`;

function describeCount(count: number, minCount: number): string {
  if (count > minCount) return `${count} taken`;
  return minCount === 0 ? "Optional" : `${count} of ${minCount}`;
}

interface EvidenceSlotProps {
  slot: EvidenceDef;
  evidence: readonly Evidence[];
  pendingStates: Record<string, SyncState>;
  onOpen: (evidenceId: string) => void;
  /** Absent in a read-only step. */
  onCapture?: () => Promise<void>;
  permission?: CameraPermission;
}

export function EvidenceSlot({
  slot: { mediaType, hint, minCount },
  evidence,
  pendingStates,
  onOpen,
  onCapture,
  permission,
}: EvidenceSlotProps): ReactElement {
  const isRequired = evidence.length < minCount;
  const isCameraDenied = permission?.state === "denied" || permission?.state === "blocked";
  const detail = joinDetails(
    onCapture && mediaType === "video" && VIDEO_LIMIT_LABEL,
    describeCount(evidence.length, minCount),
  );

  return (
    <Card>
      <Field label={MEDIA_TYPE_LABELS[mediaType]} labelDetail={detail}>
        {hint !== "" && (
          <Text variant="footnote" color="textMuted">
            {hint}
          </Text>
        )}
        <Row isWrapping>
          {evidence.map((item, index) => (
            <EvidenceThumbnail
              key={item.id}
              evidence={item}
              position={index + 1}
              syncState={pendingStates[item.id] ?? "synced"}
              onPress={() => onOpen(item.id)}
            />
          ))}
          {onCapture && (
            <CaptureButton mediaType={mediaType} isRequired={isRequired} onPress={onCapture} />
          )}
        </Row>
        {isCameraDenied && isRequired && (
          <CameraDeniedNotice permission={permission} message={`This step needs a ${mediaType}.`} />
        )}
      </Field>
    </Card>
  );
}
