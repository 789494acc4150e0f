import { readFileSync } from "node:fs";

import type { Browser } from "@playwright/test";

const FONT_WEIGHT_NAMES = { 400: "Regular", 500: "Medium", 600: "SemiBold", 700: "Bold" };

/** A phone prints in San Francisco or Roboto. Inter, which resembles both, stands in for Roboto. */
const SYSTEM_FONT_RULES = Object.entries(FONT_WEIGHT_NAMES).map(([weight, name]) => {
  const file = `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`;
  const source = `url(data:font/ttf;base64,${readFileSync(require.resolve(file), "base64")})`;
  return `@font-face { font-family: Roboto; font-weight: ${weight}; src: ${source}; }`;
});

/** Prints `html` with scripts and the network off. The page size comes from its CSS `@page`. */
export async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route("**/*", (route) => route.abort());
    await page.setContent(`${html}<style>${SYSTEM_FONT_RULES.join("")}</style>`);
    return await page.pdf({ format: "A4", preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}
