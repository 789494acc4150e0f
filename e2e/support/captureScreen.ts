import { appendFile } from "node:fs/promises";
import path from "node:path";

import type { CDPSession, Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "@/dev/scripts/environment";

import { getRunEnvironment } from "./runEnvironment";
import { scaleText, setFontScale } from "./scaleText";
import { DEFAULT_VARIANT, getVariants, type Variant } from "./screenshotVariants";

/** The safe-area provider learns of new insets from a CSS transition, and lists then measure. */
const LAYOUT_DELAY_MS = 300;

/** An inset override lasts only as long as the session that set it. */
const sessionsByPage = new WeakMap<Page, CDPSession>();

async function applyVariant(page: Page, { viewport, insets, colorScheme, fontScale }: Variant) {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await page.emulateMedia({ colorScheme });
  // Media query listeners run with the next frame, and a resize before it can lose their event.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.setViewportSize(viewport);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await setFontScale(page, fontScale);
  await scaleText(page, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function waitForImages(page: Page) {
  await page.waitForFunction(() => {
    // A lazy image that is hidden or far below the viewport would never complete.
    for (const image of Array.from(document.images)) image.loading = "eager";
    return Array.from(document.images).every((image) => image.complete);
  });
}

/** Saves what `page` shows in each size and color scheme. `prepare` runs before each one. */
export async function captureScreen(
  page: Page,
  scenarioName: string,
  screenName: string,
  prepare?: () => Promise<unknown>,
) {
  await page.mouse.move(0, 0);
  for (const variant of getVariants()) {
    await applyVariant(page, variant);
    await prepare?.();
    await waitForImages(page);
    // Text that rendered since the resize still has its default size.
    await scaleText(page, variant.fontScale);
    const directory = path.join(ROOT_DIRECTORY, "screenshots", scenarioName, variant.name);
    const filePath = path.join(directory, `${screenName}.png`);
    await page.screenshot({ path: filePath });
    await appendFile(getRunEnvironment().captureLogPath, `${filePath}\n`);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
