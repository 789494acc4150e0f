import axios from "axios";

import type { FileTransfer } from "@/services/device/fileTransfer";

import { readBlob } from "./blobs";

export const fakeFileTransfer: FileTransfer = {
  async upload({ url, headers, uri, contentType, onProgress }) {
    const file = new Blob([await readBlob(uri)], { type: contentType });
    const body = new FormData();
    body.append("file", file, "file");
    const response = await axios.post<string>(url, body, {
      headers,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ loaded, total = file.size }) => onProgress?.(loaded, total),
    });
    return { status: response.status, body: response.data };
  },

  async download({ url, headers }) {
    const response = await fetch(url, { headers });
    const uri = response.ok ? URL.createObjectURL(await response.blob()) : null;
    return { status: response.status, uri };
  },
};
