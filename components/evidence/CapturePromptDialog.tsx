import type { ReactElement } from "react";

import { getPermissionActionLabel } from "@/components/scan/CameraDeniedNotice";
import { Dialog } from "@/components/ui";
import type { EvidenceCapture } from "@/hooks/inspection/useEvidenceCapture";

export function CapturePromptDialog({
  capture,
}: {
  capture: EvidenceCapture;
}): ReactElement | null {
  const { prompt, permission, dismissPrompt, startCapture, continueCapture, retrySave } = capture;
  const dialogProps = { isVisible: true, onClose: dismissPrompt };

  switch (prompt?.kind) {
    case undefined:
      return null;
    case "cameraDenied":
      return (
        <Dialog
          {...dialogProps}
          icon="camera-outline"
          title="Camera access is off"
          message="Torquemark needs the camera to record evidence. Your answers are saved, and the step stays incomplete until then."
          actions={[
            {
              label: getPermissionActionLabel(permission),
              onPress: permission.requestOrOpenSettings,
            },
          ]}
          closeLabel="Not now"
        />
      );
    case "lowStorage":
      return (
        <Dialog
          {...dialogProps}
          icon="server-outline"
          title="Storage is low"
          message="This video may not fit on the phone. Keep it short, or first free up space in Settings."
          actions={[{ label: "Record anyway", onPress: () => continueCapture(prompt.target) }]}
        />
      );
    case "unsaved":
      return (
        <Dialog
          {...dialogProps}
          tone="danger"
          title={`The ${prompt.pending.mediaType} is not saved yet`}
          message={`${prompt.message} The ${prompt.pending.mediaType} is kept while this message is open.`}
          actions={[{ label: "Save again", onPress: () => retrySave(prompt.pending) }]}
          isDismissible={false}
          closeLabel={`Discard ${prompt.pending.mediaType}`}
        />
      );
    case "failure":
      return (
        <Dialog
          {...dialogProps}
          tone="danger"
          title={`The ${prompt.target.mediaType} was not saved`}
          message={prompt.message}
          actions={[{ label: "Try again", onPress: () => startCapture(prompt.target) }]}
        />
      );
  }
}
