import { randomUUID } from "node:crypto";

import { createCanvas, loadImage } from "@napi-rs/canvas";
import jsQR from "jsqr";
import { renderPageAsImage } from "unpdf";

import { createApiClient } from "./support/apiClient";
import { expect, test } from "./support/fixtures";
import { readPdf } from "./support/pdf";

/** About 216 dots an inch, which is coarser than any office printer. */
const RENDER_SCALE = 3;

/** Rasterizes the first page and decodes the one QR code on it. */
async function decodeQrCode(pdfBytes: Uint8Array) {
  const png = await renderPageAsImage(Uint8Array.from(pdfBytes), 1, {
    canvasImport: () => import("@napi-rs/canvas"),
    scale: RENDER_SCALE,
  });
  const image = await loadImage(Buffer.from(png));
  const context = createCanvas(image.width, image.height).getContext("2d");
  context.drawImage(image, 0, 0);
  const { data, width, height } = context.getImageData(0, 0, image.width, image.height);
  const code = jsQR(data, width, height);
  if (!code) throw new Error("Page 1 of pdfBytes holds no readable QR code");
  return code.data;
}

test("a printed label scans back to its asset", async ({ app, page, api }) => {
  const manager = await createApiClient(api.url, "manager");
  await manager.request("PUT", `/orgs/{org}/assets/${randomUUID()}`, {
    kind: "equipment",
    brand: "<b>Brisk</b>",
    model: "40 kW chiller",
    serial: "BR-40-0007",
    qrValue: "https://labels.example.com/münchen?id=7&v=2",
    updatedAt: new Date().toISOString(),
  });
  await app.signIn("technician");
  await page.getByRole("tab", { name: "Assets" }).click();
  await page.getByLabel("Search serial, model or location").fill("BR-40-0007");
  await page.getByRole("button", { name: "Print 1 QR label" }).click();
  const { bytes } = await app.takeSharedPdf();

  await page.getByRole("button", { name: "Scan", exact: true }).click();
  await app.scanCode(await decodeQrCode(bytes));

  await expect(page.getByRole("heading", { name: "<b>Brisk</b> 40 kW chiller" })).toBeVisible();
});

test("labels for every asset fill pages of twelve", async ({ app, page }) => {
  await app.signIn("manager");
  await page.getByRole("tab", { name: "Assets" }).click();

  await page.getByRole("button", { name: "Print 28 QR labels" }).click();

  const { pageCount, text } = await readPdf((await app.takeSharedPdf()).bytes);
  expect(pageCount).toBe(3);
  expect(text.match(/SN /g)).toHaveLength(28);
});
