import type { MediaType } from "@/domain/checklist";
import type { Camera, Capture, PermissionState } from "@/services/device/camera";

import type { FakeDisk } from "./fakeDisk";
import { createJpegBytes, createVideoBytes } from "./mediaBytes";

interface CaptureOptions {
  width?: number;
  height?: number;
  /** The video's true duration. */
  durationMs?: number;
  /** False for a camera app that reports no duration. */
  isDurationReported?: boolean;
  contentType?: "video/mp4" | "video/quicktime";
}

/** `"hang"` keeps the camera open, so that a test can call `restart()` meanwhile. */
type CaptureOutcome = CaptureOptions | "cancel" | "hang" | Error;

export class FakeCamera {
  permission: PermissionState = "granted";
  /** What the user answers when the system prompt is shown. */
  promptAnswer: PermissionState = "granted";
  openSettingsCount = 0;
  captureCount = 0;
  private readonly outcomes: CaptureOutcome[] = [];
  private pendingCapture: Capture | null = null;

  constructor(
    private readonly disk: FakeDisk,
    private readonly createId: () => string,
  ) {}

  /** With nothing queued, a capture is a 12 megapixel photo or a 10 s video. */
  queueCapture(outcome: CaptureOutcome) {
    this.outcomes.push(outcome);
  }

  /** Sets the capture that finished while Android had destroyed the app. */
  setPendingCapture(mediaType: MediaType, options: CaptureOptions = {}) {
    this.pendingCapture = this.createCapture(mediaType, options);
  }

  /** Writes a temporary file whose bytes differ from every other capture's. */
  createCapture(mediaType: MediaType, options: CaptureOptions = {}): Capture {
    const { width = 4032, height = 3024, durationMs = 10_000, contentType = "video/mp4" } = options;
    const metadata = { id: this.createId(), width, height };
    if (mediaType === "photo") {
      const uri = this.disk.writeTemporaryFile("jpg", createJpegBytes(metadata));
      return { mediaType, uri, width, height };
    }
    const bytes = createVideoBytes(contentType, { ...metadata, durationMs });
    return {
      mediaType,
      uri: this.disk.writeTemporaryFile(contentType === "video/mp4" ? "mp4" : "mov", bytes),
      contentType,
      durationMs: options.isDurationReported === false ? null : durationMs,
    };
  }

  readonly service: Camera = {
    getPermission: async () => this.permission,
    requestPermission: async () => {
      if (this.permission === "undetermined" || this.permission === "denied") {
        this.permission = this.promptAnswer;
      }
      return this.permission;
    },
    openSettings: async () => {
      this.openSettingsCount += 1;
    },
    capture: async (mediaType) => {
      if (this.permission !== "granted") throw new Error("Missing camera permission");
      this.captureCount += 1;
      const outcome = this.outcomes.shift();
      if (outcome === "cancel") return null;
      if (outcome === "hang") return new Promise<never>(() => {});
      if (outcome instanceof Error) throw outcome;
      return this.createCapture(mediaType, outcome);
    },
    takePendingCapture: async () => {
      const capture = this.pendingCapture;
      this.pendingCapture = null;
      return capture;
    },
  };
}
