import type { MediaType } from "@/domain/checklist";

/** `blocked`: the system no longer asks, so only the Settings app can grant it. */
export type PermissionState = "granted" | "undetermined" | "denied" | "blocked";

export type Capture =
  | { mediaType: "photo"; uri: string; width: number; height: number }
  | {
      mediaType: "video";
      uri: string;
      contentType: "video/mp4" | "video/quicktime";
      /** Null when the camera app reports none. */
      durationMs: number | null;
    };

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Opens this app's page in the Settings app. */
  openSettings(): Promise<void>;
  /** Opens the system camera. Resolves to null when the user cancels. Needs the permission. */
  capture(mediaType: MediaType): Promise<Capture | null>;
  /** Returns, once, the capture that finished after Android destroyed the app. */
  takePendingCapture(): Promise<Capture | null>;
}
