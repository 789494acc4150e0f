export interface PdfDocument {
  uri: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
}

export interface Sharing {
  /** Opens the system share sheet with a text. */
  shareMessage(message: string): Promise<void>;
  /** Opens the system share sheet with a PDF. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Shows a PDF in the system's viewer, from which it can also be printed. */
  openPdf(document: PdfDocument): Promise<void>;
  copyText(text: string): Promise<void>;
}
