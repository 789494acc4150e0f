import { useState } from "react";

import { useCameraPermission, type CameraPermission } from "@/hooks/useCameraPermission";
import { useLocalCommand } from "@/hooks/useLocalCommand";
import { useWorkspace } from "@/hooks/useSession";
import { isStorageLow } from "@/services/media/storage";
import { getErrorMessage } from "@/services/userError";
import { captureEvidence, type CaptureTarget } from "@/services/workOrders/captureEvidence";

/** What the user must be told before a capture can go on. */
type CapturePrompt =
  | { kind: "cameraDenied" }
  | { kind: "lowStorage"; target: CaptureTarget }
  | { kind: "failure"; target: CaptureTarget; message: string };

export interface EvidenceCapture {
  permission: CameraPermission;
  isCapturing: boolean;
  prompt: CapturePrompt | null;
  dismissPrompt(): void;
  /** Checks the permission and the storage, then opens the camera. */
  startCapture(target: CaptureTarget): Promise<void>;
  /** Opens the camera after the user has answered a prompt. */
  continueCapture(target: CaptureTarget): Promise<void>;
}

export function useEvidenceCapture(onSaved?: (evidenceId: string) => void): EvidenceCapture {
  const workspace = useWorkspace();
  const permission = useCameraPermission();
  const [prompt, setPrompt] = useState<CapturePrompt | null>(null);
  const command = useLocalCommand((target: CaptureTarget) => captureEvidence(workspace, target));

  async function continueCapture(target: CaptureTarget): Promise<void> {
    try {
      const evidenceId = await command.mutateAsync(target);
      // The prompt closes only now: iOS cannot present the camera while a dialog is being dismissed.
      setPrompt(null);
      if (evidenceId === null) return;
      workspace.device.haptics.playSelection();
      onSaved?.(evidenceId);
    } catch (error) {
      setPrompt({ kind: "failure", target, message: getErrorMessage(error) });
    }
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
    dismissPrompt: () => setPrompt(null),
    startCapture,
    continueCapture,
  };
}
