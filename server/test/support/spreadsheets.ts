import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { utils, write } from "@e965/xlsx";

export function getExamplePath(fileName: string) {
  return fileURLToPath(new URL(`../../../docs/examples/${fileName}`, import.meta.url));
}

export function readExample(fileName: string) {
  return readFileSync(getExamplePath(fileName), "utf8");
}

/** A cell is a plain value or a SheetJS cell object. */
export function buildWorkbook(rowsBySheetName: Record<string, unknown[][]>): Buffer {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: "buffer", bookType: "xlsx", compression: true });
}

export function buildAssetCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Halden,M4,SN-${index}`);
  return ["brand,model,serial", ...rows].join("\n");
}
