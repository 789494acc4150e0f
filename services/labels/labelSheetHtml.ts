import escapeHtml from "escape-html";
import { toString as renderQrCode } from "qrcode";

import { BRAND_COLORS, LIGHT_COLORS } from "@/constants/theme";
import { getAssetTitle } from "@/domain/asset";
import type { Asset } from "@/services/api/types";
import { PAGE } from "@/services/device/printer";

export const LABELS_PER_PAGE = 12;

// The library draws the quiet zone that scanners need inside the code's own box.
const STYLES = `
  @page { size: ${PAGE.width}pt ${PAGE.height}pt; margin: ${PAGE.margin}pt; }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 9pt/12pt Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-ligatures: none;
    color: ${BRAND_COLORS.navy};
  }
  .page { display: flex; flex-wrap: wrap; gap: 8pt 2%; break-inside: avoid; }
  .page + .page { break-before: page; }
  .label {
    display: flex; align-items: center; width: 49%; height: 108pt; padding: 4pt 8pt 4pt 4pt;
    border: 0.75pt dashed ${LIGHT_COLORS.textMuted}; border-radius: 8pt; overflow: hidden;
  }
  .label svg { flex: none; width: 100pt; height: 100pt; }
  .texts { min-width: 0; }
  .texts p {
    display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2;
    overflow: hidden; overflow-wrap: anywhere;
  }
  .title { font-size: 11pt; font-weight: 700; line-height: 13pt; margin: 2pt 0; }
  .texts .detail { color: ${LIGHT_COLORS.textMuted}; -webkit-line-clamp: 1; word-break: break-all; }
`;

async function renderLabel(asset: Asset, organizationName: string): Promise<string> {
  const qrCode = await renderQrCode(asset.qrValue, { type: "svg", errorCorrectionLevel: "M" });
  return `
    <div class="label">
      ${qrCode}
      <div class="texts">
        <p class="detail">${escapeHtml(organizationName)}</p>
        <p class="title">${escapeHtml(getAssetTitle(asset))}</p>
        <p>SN ${escapeHtml(asset.serial)}</p>
        <p class="detail">${escapeHtml(asset.name ?? asset.location ?? "")}</p>
        <p class="detail">${escapeHtml(asset.qrValue)}</p>
      </div>
    </div>`;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Returns A4 pages of labels to cut out. Each code holds its asset's QR value and nothing else. */
export async function buildLabelSheetHtml(
  assets: readonly Asset[],
  organizationName: string,
): Promise<string> {
  const pages: string[] = [];
  for (let start = 0; start < assets.length; start += LABELS_PER_PAGE) {
    // Encoding hundreds of codes in one task would freeze the screen.
    await yieldToEventLoop();
    const pageAssets = assets.slice(start, start + LABELS_PER_PAGE);
    const labels = await Promise.all(
      pageAssets.map((asset) => renderLabel(asset, organizationName)),
    );
    pages.push(`<section class="page">${labels.join("")}</section>`);
  }
  return `<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8"><title>QR labels</title><style>${STYLES}</style></head>
      <body>${pages.join("")}</body>
    </html>`;
}
