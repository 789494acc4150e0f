import { PageSizes, PDFDocument, rgb, StandardFonts, type Color } from "pdf-lib";

import { PICTURE_SIZE } from "./pictures/svg";

export const REPORT_COLORS = {
  text: rgb(0.07, 0.13, 0.31),
  muted: rgb(0.36, 0.39, 0.47),
  primary: rgb(0.97, 0.48, 0.11),
  border: rgb(0.9, 0.91, 0.92),
  danger: rgb(0.73, 0.11, 0.11),
  success: rgb(0.02, 0.47, 0.34),
};

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 44;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const PHOTO_GAP = 12;
const PHOTO_WIDTH = (CONTENT_WIDTH - PHOTO_GAP) / 2;
const PHOTO_HEIGHT = (PHOTO_WIDTH * PICTURE_SIZE.height) / PICTURE_SIZE.width;

interface TextStyle {
  size?: number;
  color?: Color;
  isBold?: boolean;
}

/** Appends blocks to an A4 document from top to bottom, and adds a page when one is full. */
export interface ReportWriter {
  addText(text: string, style?: TextStyle): void;
  addHeading(text: string): void;
  addRow(label: string, value: string, valueColor?: Color): void;
  /** Takes at most two photos. */
  addPhotoRow(jpegs: readonly Uint8Array[]): Promise<void>;
  save(): Promise<Uint8Array>;
}

export async function createReportWriter(title: string): Promise<ReportWriter> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title);
  const regularFont = document.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = document.embedStandardFont(StandardFonts.HelveticaBold);
  let page = document.addPage(PageSizes.A4);
  let y = PAGE_HEIGHT - MARGIN;

  function moveDown(height: number, heightNeededBelow = 0): void {
    if (y - height - heightNeededBelow < MARGIN) {
      page = document.addPage(PageSizes.A4);
      y = PAGE_HEIGHT - MARGIN;
    }
    y -= height;
  }

  function drawText(text: string, x: number, style: TextStyle): void {
    const { size = 10, color = REPORT_COLORS.text, isBold } = style;
    // The standard PDF fonts have no Greek letters.
    const encodableText = text.replace("Ω", "Ohm");
    page.drawText(encodableText, { x, y, size, color, font: isBold ? boldFont : regularFont });
  }

  function drawRule(color: Color, height: number): void {
    y -= 7;
    page.drawRectangle({ x: MARGIN, y, width: CONTENT_WIDTH, height, color });
  }

  return {
    addText(text, style = {}) {
      moveDown((style.size ?? 10) + 8);
      drawText(text, MARGIN, style);
    },
    addHeading(text) {
      moveDown(32, 60);
      drawText(text, MARGIN, { size: 13, isBold: true });
      drawRule(REPORT_COLORS.primary, 1.5);
    },
    addRow(label, value, valueColor) {
      moveDown(16);
      drawText(label, MARGIN, {});
      drawText(value, PAGE_WIDTH / 2 + PHOTO_GAP / 2, { isBold: true, color: valueColor });
      drawRule(REPORT_COLORS.border, 0.5);
    },
    async addPhotoRow(jpegs) {
      moveDown(PHOTO_HEIGHT + PHOTO_GAP);
      for (const [index, jpeg] of jpegs.entries()) {
        const x = MARGIN + index * (PHOTO_WIDTH + PHOTO_GAP);
        page.drawImage(await document.embedJpg(jpeg), {
          x,
          y,
          width: PHOTO_WIDTH,
          height: PHOTO_HEIGHT,
        });
      }
    },
    save: () => document.save({ useObjectStreams: false, objectsPerTick: Infinity }),
  };
}
