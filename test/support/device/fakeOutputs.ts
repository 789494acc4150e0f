import type { Haptics } from "@/services/device/haptics";
import type { Printer } from "@/services/device/printer";
import type { PdfDocument, Sharing } from "@/services/device/sharing";

import type { FakeDisk } from "./fakeDisk";
import { createPdfBytes } from "./mediaBytes";

export class FakePrinter {
  readonly printedHtml: string[] = [];
  /** Applies to the next print only. */
  nextOutcome: "hang" | Error | null = null;

  constructor(
    private readonly disk: FakeDisk,
    private readonly createId: () => string,
  ) {}

  readonly service: Printer = {
    printToFile: async (html) => {
      const outcome = this.nextOutcome;
      this.nextOutcome = null;
      if (outcome === "hang") return new Promise<never>(() => {});
      if (outcome) throw outcome;
      const [, imageSource] = /<img\s[^>]*?src="(?!data:)([^"]*)"/.exec(html) ?? [];
      if (imageSource !== undefined) {
        throw new Error(`iOS prints only data URI images, received src "${imageSource}"`);
      }
      this.printedHtml.push(html);
      return this.disk.writeTemporaryFile("pdf", createPdfBytes(this.createId()));
    },
  };
}

export class FakeSharing {
  readonly sharedMessages: string[] = [];
  readonly sharedPdfs: PdfDocument[] = [];
  readonly openedPdfs: PdfDocument[] = [];
  readonly copiedTexts: string[] = [];

  constructor(private readonly disk: FakeDisk) {}

  /** Reads the file first, because the real modules reject anything but an existing local file. */
  private recordPdf(records: PdfDocument[], document: PdfDocument) {
    this.disk.readFile(document.uri);
    records.push(document);
  }

  readonly service: Sharing = {
    shareMessage: async (message) => void this.sharedMessages.push(message),
    sharePdf: async (document) => this.recordPdf(this.sharedPdfs, document),
    openPdf: async (document) => this.recordPdf(this.openedPdfs, document),
    copyText: async (text) => void this.copiedTexts.push(text),
  };
}

export class FakeHaptics {
  readonly played: ("selection" | "success")[] = [];

  readonly service: Haptics = {
    playSelection: () => void this.played.push("selection"),
    playSuccess: () => void this.played.push("success"),
  };
}
