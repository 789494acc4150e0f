import { useCallback, useEffect, useState } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";
import type { PermissionState } from "@/services/device/camera";

export interface CameraPermission {
  /** Null until the system has answered. */
  state: PermissionState | null;
  /** Shows the system prompt if it can still be shown. Resolves to whether access is granted. */
  request(): Promise<boolean>;
  /** For a button after a refusal: prompts again, or opens Settings when only it can grant access. */
  requestOrOpenSettings(): Promise<unknown>;
}

/** The state is read again on each return to the foreground, since Settings can change it. */
export function useCameraPermission(): CameraPermission {
  const { camera, syncTriggers } = useRuntime().device;
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    void camera.getPermission().then(setState);
    return syncTriggers.onAppStateChange((isForeground) => {
      if (isForeground) void camera.getPermission().then(setState);
    });
  }, [camera, syncTriggers]);

  const request = useCallback(async () => {
    const currentState = await camera.getPermission();
    const canPrompt = currentState === "undetermined" || currentState === "denied";
    const nextState = canPrompt ? await camera.requestPermission() : currentState;
    setState(nextState);
    return nextState === "granted";
  }, [camera]);

  return {
    state,
    request,
    requestOrOpenSettings: () => (state === "blocked" ? camera.openSettings() : request()),
  };
}
