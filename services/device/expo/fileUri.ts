/** Converts a `file://` URI to the plain path that react-native-blob-util takes. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}
