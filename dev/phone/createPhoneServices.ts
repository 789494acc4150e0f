import { isRunningInExpoGo } from "expo";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { File } from "expo-file-system";
import { NativeModules } from "react-native";

import { NATIVE_VIEWS } from "@/components/device/nativeViews";
import type { DeviceServices } from "@/services/device/deviceServices";
import { createExpoServices } from "@/services/device/expo/createExpoServices";
import type { FileDigest } from "@/services/device/fileStore";

import { toHex } from "../hex";
import { API_PORT } from "../ports";

export { defineBackgroundSyncTask } from "@/services/device/expo/syncTriggers";

/** `localhost` is the phone itself. The API runs on the computer that served the bundle. */
function getApiUrl(): string {
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname}:${API_PORT}`;
}

async function getDigestInMemory(uri: string): Promise<FileDigest> {
  const bytes = await new File(uri).bytes();
  const sha256 = toHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return { sha256, byteSize: bytes.length };
}

export function createServices(): DeviceServices {
  const services = createExpoServices({ apiUrl: getApiUrl() }, NATIVE_VIEWS);
  if (!isRunningInExpoGo()) return services;
  // Expo Go does not contain react-native-blob-util.
  return {
    ...services,
    files: { ...services.files, getDigest: getDigestInMemory },
    sharing: { ...services.sharing, openPdf: services.sharing.sharePdf },
  };
}
