import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "@/dev/print/findChromium";

const SCREENS_PER_SHEET = 8;

const SHEET_STYLE = `
  body { display: grid; grid-template-columns: repeat(4, 390px); gap: 16px; width: max-content;
    margin: 0; padding: 16px; background: #d1d5db; font: 600 15px/28px system-ui, sans-serif; }
  figure { margin: 0; }
  img { display: block; width: 100%; border-radius: 16px; }`;

function renderFigure(filePath: string) {
  const source = `data:image/png;base64,${readFileSync(filePath, "base64")}`;
  return `<figure>${path.basename(filePath, ".png")}<img src="${source}"></figure>`;
}

/** Writes `<scenario>/<variant>-<number>.png` beside each directory of this run's screenshots. */
export async function writeContactSheets(captureLogPath: string) {
  if (!existsSync(captureLogPath)) return;
  const filePaths = readFileSync(captureLogPath, "utf8").trim().split("\n");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const directory of new Set(filePaths.map((filePath) => path.dirname(filePath)))) {
    const remainingPaths = filePaths.filter((filePath) => path.dirname(filePath) === directory);
    for (let sheetNumber = 1; remainingPaths.length > 0; sheetNumber += 1) {
      const figures = remainingPaths.splice(0, SCREENS_PER_SHEET).map(renderFigure);
      await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join("")}`);
      const sheetPath = `${directory}-${sheetNumber}.png`;
      await page.locator("body").screenshot({ path: sheetPath });
      console.log(`Contact sheet: ${path.relative(process.cwd(), sheetPath)}`);
    }
  }
  await browser.close();
}
