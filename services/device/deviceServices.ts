import type { AxiosAdapter } from "axios";

import type { Camera } from "./camera";
import type { Cryptography } from "./cryptography";
import type { DocumentPicker } from "./documentPicker";
import type { FileStore } from "./fileStore";
import type { FileTransfer } from "./fileTransfer";
import type { Haptics } from "./haptics";
import type { IdentityProvider } from "./identityProvider";
import type { ImageProcessor } from "./imageProcessor";
import type { LocationProvider } from "./locationProvider";
import type { NativeViews } from "./nativeViews";
import type { Printer } from "./printer";
import type { PushGateway } from "./pushGateway";
import type { SecureStore } from "./secureStore";
import type { Sharing } from "./sharing";
import type { SqliteDriver } from "./sqlite";
import type { SyncTriggers } from "./syncTriggers";

/** Everything that the app needs from outside. An entry point creates it and hands it in. */
export interface DeviceServices {
  /** The server's address, with no trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** Returns the device clock, in milliseconds since the epoch. */
  getTime(): number;
  appleSignIn: IdentityProvider;
  camera: Camera;
  cryptography: Cryptography;
  documentPicker: DocumentPicker;
  files: FileStore;
  fileTransfer: FileTransfer;
  googleSignIn: IdentityProvider;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  location: LocationProvider;
  printer: Printer;
  pushGateway: PushGateway;
  secureStore: SecureStore;
  sharing: Sharing;
  sqlite: SqliteDriver;
  syncTriggers: SyncTriggers;
  views: NativeViews;
}
