import { randomUUID } from "expo-crypto";
import { File, Paths, UploadType } from "expo-file-system";

import type { FileTransfer } from "../fileTransfer";
import { deleteIfExists } from "./fileStore";
import { runWithStallTimeout } from "./timeout";

/** Long enough for the server to store a large video after its last byte has arrived. */
const STALL_TIMEOUT_MS = 60_000;

/** expo-file-system rejects a non-2xx download and gives the status only in the error's message. */
function parseDownloadStatus(error: unknown): number | null {
  const match = error instanceof Error ? /response has status:? (\d{3})/.exec(error.message) : null;
  return match ? Number(match[1]) : null;
}

export const expoFileTransfer: FileTransfer = {
  async upload({ url, headers, uri, contentType, onProgress }) {
    const { status, body } = await runWithStallTimeout(STALL_TIMEOUT_MS, (monitor) =>
      new File(uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        mimeType: contentType,
        headers,
        // An iOS background session outlasts a locked screen, but waits instead of failing offline.
        sessionType: contentType.startsWith("video/") ? "background" : "foreground",
        signal: monitor.signal,
        onProgress: ({ bytesSent, totalBytes }) => {
          monitor.reportProgress();
          onProgress?.(bytesSent, totalBytes);
        },
      }),
    );
    return { status, body };
  },

  async download({ url, headers }) {
    const destination = new File(Paths.cache, `download-${randomUUID()}`);
    try {
      await runWithStallTimeout(STALL_TIMEOUT_MS, ({ signal, reportProgress }) =>
        File.downloadFileAsync(url, destination, { headers, signal, onProgress: reportProgress }),
      );
      return { status: 200, uri: destination.uri };
    } catch (error) {
      // Android writes straight to the destination, and leaves a partial file there.
      deleteIfExists(destination);
      const status = parseDownloadStatus(error);
      if (status === null) throw error;
      return { status, uri: null };
    }
  },
};
