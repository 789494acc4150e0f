import { useEffect, useState, type ReactElement } from "react";

import { Notice } from "@/components/ui";
import { useCameraPermission } from "@/hooks/useCameraPermission";

import { CameraDeniedNotice } from "./CameraDeniedNotice";
import { Viewfinder } from "./Viewfinder";

/** Asks for the camera, and shows the viewfinder or the reason that it cannot be shown. */
export function Scanner({ onScan }: { onScan: (code: string) => void }): ReactElement | null {
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { state, request } = permission;

  useEffect(() => {
    if (state === "undetermined") void request();
  }, [state, request]);

  if (state === null || state === "undetermined") return null;
  if (state !== "granted") {
    return <CameraDeniedNotice permission={permission} message="Allow it to scan codes." />;
  }
  if (hasCameraFailed) {
    return (
      <Notice
        tone="danger"
        title="The camera didn’t start"
        message="Another app may be using it."
        action={{ label: "Try again", onPress: () => setHasCameraFailed(false) }}
      />
    );
  }
  return <Viewfinder onScan={onScan} onError={() => setHasCameraFailed(true)} />;
}
