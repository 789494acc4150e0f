import { useState } from "react";

import { useCameraPermission, type CameraPermission } from "@/hooks/useCameraPermission";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useLocalCommand } from "@/hooks/useLocalCommand";
import { useWorkspace } from "@/hooks/useSession";
import { isStorageLow } from "@/services/media/storage";
import { getErrorMessage } from "@/services/userError";
import {
  captureEvidence,
  resumeCapture,
  UnsavedCaptureError,
  type ReturnedCapture,
} from "@/services/workOrders/captureEvidence";
import { discardCapture, type CaptureTarget } from "@/services/workOrders/pendingCapture";

/** What the user must be told before a capture can go on. */
type CapturePrompt =
  | { kind: "cameraDenied" }
  | { kind: "lowStorage"; target: CaptureTarget }
  | { kind: "failure"; target: CaptureTarget; message: string }
  | { kind: "unsaved"; pending: ReturnedCapture; message: string };

export interface EvidenceCapture {
  permission: CameraPermission;
  isCapturing: boolean;
  prompt: CapturePrompt | null;
  dismissPrompt(): void;
  /** Checks the permission and the storage, then opens the camera. */
  startCapture(target: CaptureTarget): Promise<void>;
  /** Opens the camera after the user has answered a prompt. */
  continueCapture(target: CaptureTarget): Promise<void>;
  /** Saves a capture again after an `unsaved` prompt. Dismissing that prompt discards it. */
  retrySave(pending: ReturnedCapture): Promise<void>;
}

export function useEvidenceCapture(onSaved?: (evidenceId: string) => void): EvidenceCapture {
  const workspace = useWorkspace();
  const permission = useCameraPermission();
  const [prompt, setPrompt] = useState<CapturePrompt | null>(null);
  const showError = useErrorToast();
  const command = useLocalCommand((capture: () => Promise<string | null>) => capture());

  async function runCapture(
    target: CaptureTarget,
    capture: () => Promise<string | null>,
  ): Promise<void> {
    try {
      const evidenceId = await command.mutateAsync(capture);
      // The prompt closes only now: iOS cannot present the camera while a dialog is being dismissed.
      setPrompt(null);
      if (evidenceId === null) return;
      workspace.device.haptics.playSelection();
      onSaved?.(evidenceId);
    } catch (error) {
      const message = getErrorMessage(error);
      setPrompt(
        error instanceof UnsavedCaptureError
          ? { kind: "unsaved", pending: error.pending, message }
          : { kind: "failure", target, message },
      );
    }
  }

  function continueCapture(target: CaptureTarget): Promise<void> {
    return runCapture(target, () => captureEvidence(workspace, target));
  }

  function dismissPrompt(): void {
    // A retry that is running still needs the files.
    if (prompt?.kind === "unsaved" && !command.isPending) {
      discardCapture(workspace, prompt.pending).catch(showError);
    }
    setPrompt(null);
  }

  async function startCapture(target: CaptureTarget): Promise<void> {
    if (!(await permission.request())) return setPrompt({ kind: "cameraDenied" });
    if (target.mediaType === "video" && (await isStorageLow(workspace))) {
      return setPrompt({ kind: "lowStorage", target });
    }
    return continueCapture(target);
  }

  if (prompt?.kind === "cameraDenied" && permission.state === "granted") setPrompt(null);

  return {
    permission,
    isCapturing: command.isPending,
    prompt,
    dismissPrompt,
    startCapture,
    continueCapture,
    retrySave: (pending) => runCapture(pending, () => resumeCapture(workspace, pending)),
  };
}
