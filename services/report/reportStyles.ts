import { LIGHT_COLORS as COLORS } from "@/constants/theme";
import { PAGE } from "@/services/device/printer";

import { toCssString, type Html } from "./html";

const FONT_FAMILY = `Inter, -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif`;

// An alternate glyph has no character in the PDF's text, so a copied "-18.5" would lose its sign.
const PLAIN_GLYPHS = "font-variant-ligatures: none;";

// WebKit and old Android WebViews paginate flex and grid layouts badly, so the layout uses tables.
const BODY_RULES = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { -webkit-text-size-adjust: 100%; }
  body { margin: 0; font: 10.5pt/1.35 ${FONT_FAMILY}; color: ${COLORS.text}; word-wrap: break-word;
    ${PLAIN_GLYPHS} }
  h1, h2, p { margin: 0; }
  h1 { font-size: 21pt; line-height: 1.25; }
  h2 { font-size: 13.5pt; }
  b { font-weight: 600; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  td, th { padding: 0; text-align: left; }
  tr, .unbroken { page-break-inside: avoid; }
  .new-page { page-break-before: always; }
  .muted { font-size: 9pt; color: ${COLORS.textMuted}; }
  .failed { color: ${COLORS.danger}; }
  .notes { margin-top: 5pt; white-space: pre-wrap; }

  .logo { width: 110pt; text-align: right; }
  .logo img { max-width: 110pt; max-height: 46pt; }
  .initials { display: inline-block; width: 45pt; border-radius: 9pt; text-align: center;
    font-size: 14pt; font-weight: 700; line-height: 45pt;
    color: ${COLORS.primaryText}; background: ${COLORS.primaryTint}; }

  .outcome { margin-top: 10pt; padding: 11pt 14pt 11pt 41pt; border-radius: 9pt;
    color: ${COLORS.success}; background: ${COLORS.successTint}; }
  .outcome.failed { color: ${COLORS.danger}; background: ${COLORS.dangerTint}; }
  .outcome h2 { font-size: 16pt; }
  .outcome svg { float: left; margin: 9pt 0 0 -28pt; width: 19pt; height: 19pt; }

  .facts { margin-top: 10pt; padding: 5pt 0 5pt 11pt; border: 0.75pt solid ${COLORS.border};
    border-radius: 12pt; }
  .facts td { padding: 4pt 6pt 4pt 0; vertical-align: top; font-size: 10pt; }

  .heading { margin-bottom: 7pt; padding: 12pt 0 5pt; border-bottom: 1.5pt solid ${COLORS.primary};
    page-break-after: avoid; }
  .heading .status { width: 100pt; text-align: right; }
  .badge { display: inline-block; padding: 2.5pt 7pt; border-radius: 10pt; font-size: 8.5pt;
    font-weight: 600; color: ${COLORS.primaryText}; background: ${COLORS.primaryTint}; }
  .badge.passed { color: ${COLORS.success}; background: ${COLORS.successTint}; }
  .badge.failed { color: ${COLORS.onSolid}; background: ${COLORS.dangerSolid}; }

  .answers td, .answers th { padding: 5.5pt 4pt; border-bottom: 0.75pt solid ${COLORS.border}; }
  .answers th { font-size: 8.5pt; font-weight: 600; color: ${COLORS.textMuted}; }
  .answers .label { width: 30%; }
  .answers .pass-range { width: 21%; }
  .answers .value { font-weight: 700; }
  .answers .text { font-weight: 400; white-space: pre-wrap; }
  .answers .muted { font-size: 8.5pt; }
  .answers small { display: block; font-size: 8pt; font-weight: 600; }

  .long-answer { padding-top: 7pt; page-break-after: avoid; }

  .pair td { width: 50%; padding: 9pt 5pt 0 0; vertical-align: top; }
  .pair td + td { padding: 9pt 0 0 5pt; }

  .signature { display: block; width: 160pt; height: 64pt; }
  .signer { padding-top: 3pt; border-top: 0.75pt solid ${COLORS.text}; }

  .frame { position: relative; height: 192pt; overflow: hidden; border-radius: 6pt;
    background: ${COLORS.background}; }
  .tall .frame { height: 270pt; }
  .frame img, .frame svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .frame img { object-fit: contain; }
  .frame .badge { position: absolute; bottom: 7pt; left: 7pt;
    color: ${COLORS.onHero}; background: ${COLORS.hero}; }
  .caption { padding-top: 4pt; font-size: 8.5pt; }
  .caption .muted { font-size: 7.5pt; }
  .hash { display: inline-block; width: 32.5ch; vertical-align: top; word-break: break-all;
    font-family: Menlo, monospace; }

  .end-note { margin-top: 16pt; font-size: 8pt; }
`;

const FOOTER_DECLARATIONS = `margin-top: 8pt; padding-top: 5pt; vertical-align: top;
  border-top: 0.75pt solid ${COLORS.border}; font: 8pt ${FONT_FAMILY}; color: ${COLORS.textMuted};
  ${PLAIN_GLYPHS}`;

/** The footer has its own `@page` rule, which a print view without margin boxes ignores. */
export function renderStyles(footerText: string): Html {
  return {
    markup: `<style>
      @page { size: ${PAGE.width}pt ${PAGE.height}pt; margin: ${PAGE.margin}pt; }
      ${BODY_RULES}
      @page {
        @bottom-left { content: ${toCssString(footerText)}; ${FOOTER_DECLARATIONS} }
        @bottom-right { content: "Made with Torquemark"; ${FOOTER_DECLARATIONS} }
      }
    </style>`,
  };
}
