import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import type { CameraPermission } from "@/hooks/useCameraPermission";

interface CameraDeniedNoticeProps {
  permission: CameraPermission;
  /** Says what the camera is needed for. */
  message: string;
}

export function CameraDeniedNotice({ permission, message }: CameraDeniedNoticeProps): ReactElement {
  return (
    <Notice
      tone="primary"
      icon="camera-outline"
      title="Camera access is off"
      message={message}
      action={{
        label: permission.state === "blocked" ? "Open Settings" : "Allow camera",
        onPress: permission.requestOrOpenSettings,
      }}
    />
  );
}
