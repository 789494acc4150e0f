import type { PdfDocument, Sharing } from "@/services/device/sharing";

import { createElement, showSystemDialog } from "./systemDialog";

async function showPdfLink(title: string, { uri, fileName }: PdfDocument): Promise<void> {
  const link = createElement("a", { href: uri, target: "_blank", textContent: fileName });
  await showSystemDialog(title, link, ["Done"]);
}

export const fakeSharing: Sharing = {
  async shareMessage(message) {
    const paragraph = createElement("p", { textContent: message }, "margin: 0;");
    await showSystemDialog("Share sheet", paragraph, ["Done"]);
  },
  sharePdf: (document) => showPdfLink("Share sheet", document),
  openPdf: (document) => showPdfLink("PDF viewer", document),
  copyText: (text) => navigator.clipboard.writeText(text),
};
