import type { FileTransfer } from "@/services/device/fileTransfer";

import { readBlob } from "./blobs";

export const fakeFileTransfer: FileTransfer = {
  async upload({ url, headers, uri, contentType, onProgress }) {
    const file = new Blob([await readBlob(uri)], { type: contentType });
    const body = new FormData();
    body.append("file", file, "file");
    const response = await fetch(url, { method: "POST", headers, body });
    onProgress?.(file.size, file.size);
    return { status: response.status, body: await response.text() };
  },

  async download({ url, headers }) {
    const response = await fetch(url, { headers });
    const uri = response.ok ? URL.createObjectURL(await response.blob()) : null;
    return { status: response.status, uri };
  },
};
