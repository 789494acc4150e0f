import { getAdapter } from "axios";
import { fetch } from "expo/fetch";

import type { DeviceServices } from "../deviceServices";
import type { NativeViews } from "../nativeViews";
import { expoAppleSignIn } from "./appleSignIn";
import type { BuildSettings } from "./buildSettings";
import { expoCamera } from "./camera";
import { expoCryptography } from "./cryptography";
import { expoDocumentPicker } from "./documentPicker";
import { createEventStreamGateway } from "./eventStreamGateway";
import { expoFileStore } from "./fileStore";
import { expoFileTransfer } from "./fileTransfer";
import { createGoogleSignIn } from "./googleSignIn";
import { expoHaptics } from "./haptics";
import { expoImageProcessor } from "./imageProcessor";
import { expoLocation } from "./location";
import { createExpoPrinter } from "./printer";
import { expoSecureStore } from "./secureStore";
import { expoSharing } from "./sharing";
import { expoSqlite } from "./sqlite";
import { expoSyncTriggers } from "./syncTriggers";

export function createExpoServices(settings: BuildSettings, views: NativeViews): DeviceServices {
  return {
    apiUrl: settings.apiUrl,
    httpAdapter: getAdapter("xhr"),
    getTime: Date.now,
    appleSignIn: expoAppleSignIn,
    camera: expoCamera,
    cryptography: expoCryptography,
    documentPicker: expoDocumentPicker,
    files: expoFileStore,
    fileTransfer: expoFileTransfer,
    googleSignIn: createGoogleSignIn(settings),
    haptics: expoHaptics,
    imageProcessor: expoImageProcessor,
    location: expoLocation,
    printer: createExpoPrinter(),
    pushGateway: createEventStreamGateway(settings.apiUrl, fetch),
    secureStore: expoSecureStore,
    sharing: expoSharing,
    sqlite: expoSqlite,
    syncTriggers: expoSyncTriggers,
    views,
  };
}
