// The thread that `readXlsx.ts` starts. It is JavaScript because Node loads it without a compiler.
import { parentPort, workerData } from "node:worker_threads";

import { read } from "@e965/xlsx";

const MAX_COLUMN_COUNT = 256;

/** Text is sent as a plain string, which is much faster to copy between threads than an object. */
function toSourceCell(cell) {
  return cell.t === "e" || typeof cell.v === "number" ? cell : String(cell.v ?? "");
}

function getSourceRows(worksheet) {
  // `!data` and its rows are sparse arrays, whose holes `flatMap` and `map` skip.
  return (worksheet?.["!data"] ?? []).flatMap((cells, rowIndex) => ({
    rowNumber: rowIndex + 1,
    cells: cells.slice(0, MAX_COLUMN_COUNT).map(toSourceCell),
  }));
}

const workbook = read(Buffer.from(workerData), {
  dense: true,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
});
const visibleNames = workbook.SheetNames.filter(
  (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
);

parentPort.postMessage(
  visibleNames.map((name) => ({ name, rows: getSourceRows(workbook.Sheets[name]) })),
);
