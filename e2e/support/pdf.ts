import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { extractImages, extractText, getDocumentProxy } from "unpdf";

import { ROOT_DIRECTORY } from "@/dev/scripts/environment";

/** Writes a PDF beside the screenshots of a scenario. */
export async function savePdf(scenarioName: string, fileName: string, bytes: Uint8Array) {
  const directory = path.join(ROOT_DIRECTORY, "screenshots", scenarioName);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, fileName), bytes);
}

/** Returns a PDF's text, with white space collapsed, and its decoded raster images. */
export async function readPdf(bytes: Uint8Array) {
  // pdf.js takes ownership of the buffer that it is given.
  const document = await getDocumentProxy(Uint8Array.from(bytes));
  const { totalPages: pageCount, text: pageTexts } = await extractText(document);
  const images = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    images.push(...(await extractImages(document, pageNumber)));
  }
  await document.loadingTask.destroy();
  return { pageCount, text: pageTexts.join(" ").replace(/\s+/g, " "), images };
}
