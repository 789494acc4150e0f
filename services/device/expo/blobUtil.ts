import type ReactNativeBlobUtil from "react-native-blob-util";

/** The library throws at import where its native module is missing, as in Expo Go. */
function loadLibrary(): typeof ReactNativeBlobUtil {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("react-native-blob-util").default;
}

function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

/** Hashes 1 MB chunks on a native thread. expo-crypto would need the whole file in memory. */
export function hashFile(uri: string): Promise<string> {
  return loadLibrary().fs.hash(toFilePath(uri), "sha256");
}

/** Shows the file in Quick Look. */
export async function previewFileOnIos(uri: string): Promise<void> {
  await loadLibrary().ios.presentPreview(toFilePath(uri));
}
