import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "../documentPicker";

/** Android file providers label a CSV file with any of the first five. */
const SPREADSHEET_CONTENT_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export const expoDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const result = await getDocumentAsync({
      type: SPREADSHEET_CONTENT_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      fileName: asset.name,
      contentType: asset.mimeType ?? "application/octet-stream",
      byteSize: asset.size ?? null,
    };
  },
};
