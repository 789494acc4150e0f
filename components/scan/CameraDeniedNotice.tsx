import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import type { CameraPermission } from "@/hooks/useCameraPermission";

export function getPermissionActionLabel({ state }: CameraPermission): string {
  return state === "blocked" ? "Open Settings" : "Allow camera";
}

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
        label: getPermissionActionLabel(permission),
        onPress: permission.requestOrOpenSettings,
      }}
    />
  );
}
