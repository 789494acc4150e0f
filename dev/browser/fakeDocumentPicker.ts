import type { DocumentPicker } from "@/services/device/documentPicker";

import { createElement } from "./systemDialog";

export const fakeDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const input = createElement("input", { type: "file", accept: ".csv,.xlsx" });
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      fileName: file.name,
      contentType: file.type || "application/octet-stream",
      byteSize: file.size,
    };
  },
};
