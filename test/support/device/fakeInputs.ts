import type { DocumentPicker, PickedDocument } from "@/services/device/documentPicker";
import type { IdentityCredential, IdentityProvider } from "@/services/device/identityProvider";
import type { Coordinates, LocationProvider } from "@/services/device/locationProvider";

import type { FakeDisk } from "./fakeDisk";

export class FakeClock {
  /** The distance from `Date.now()`, which Jest's fake timers may control in turn. */
  offsetMs = 0;
  private frozenTime: number | null = null;

  /** Stops the clock at `time`. Only `advance` and `offsetMs` move it afterwards. */
  freezeAt(time: number | string) {
    this.frozenTime = new Date(time).getTime();
    this.offsetMs = 0;
  }

  advance(durationMs: number) {
    this.offsetMs += durationMs;
  }

  readonly getTime = () => (this.frozenTime ?? Date.now()) + this.offsetMs;
}

export class FakeLocation {
  permission: "granted" | "undetermined" | "denied" = "undetermined";
  promptAnswer: "granted" | "denied" = "granted";
  recentPosition: Coordinates | null = { lat: 48.13743, lng: 11.57549 };
  currentPosition: Coordinates | null = { lat: 48.13743, lng: 11.57549 };

  readonly service: LocationProvider = {
    requestPermission: async () => {
      if (this.permission === "undetermined") this.permission = this.promptAnswer;
    },
    getRecentPosition: async () => (this.permission === "granted" ? this.recentPosition : null),
    getCurrentPosition: async () => (this.permission === "granted" ? this.currentPosition : null),
  };
}

export class FakeDocumentPicker {
  private readonly documents: PickedDocument[] = [];

  constructor(private readonly disk: FakeDisk) {}

  /** With nothing queued, the user cancels. */
  queueDocument(fileName: string, content: string | Uint8Array, contentType = "text/csv") {
    const bytes = Buffer.from(content);
    const uri = this.disk.writeTemporaryFile(fileName, bytes);
    this.documents.push({ uri, fileName, contentType, byteSize: bytes.length });
  }

  readonly service: DocumentPicker = {
    pickSpreadsheet: async () => this.documents.shift() ?? null,
  };
}

export class FakeIdentityProvider {
  isAvailable = true;
  /** Null: the user cancels. */
  outcome: IdentityCredential | Error | null = null;

  readonly service: IdentityProvider = {
    isAvailable: async () => this.isAvailable,
    signIn: async () => {
      if (!this.isAvailable) throw new Error("signIn was called on an unavailable provider");
      if (this.outcome instanceof Error) throw this.outcome;
      return this.outcome;
    },
  };
}
