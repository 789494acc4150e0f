import { raw } from "hono/html";

import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  MONOSPACE_FONTS,
  SANS_SERIF_FONTS,
} from "../../pages/palette";
import type { MailMessage } from "./mailer";

interface LinkEmail {
  to: string;
  subject: string;
  heading: string;
  message: string;
  actionLabel: string;
  link: string;
  code: string;
  codeInstructions: string;
  footnote: string;
}

// Many mail clients drop <style>, so the light look is inline and only dark mode depends on it.
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
  .page, .code { background: ${DARK_PALETTE.background} !important; }
  .card { background: ${DARK_PALETTE.surface} !important; }
  .card, .code { border-color: ${DARK_PALETTE.border} !important; color: ${DARK_PALETTE.text} !important; }
  .muted { color: ${DARK_PALETTE.textMuted} !important; }
}`;

const { background, border, onPrimary, primary, surface, text, textMuted } = LIGHT_PALETTE;

const STYLES = {
  page: `margin:0;padding:24px 16px;background:${background}`,
  card: `max-width:520px;margin:0 auto;table-layout:fixed;border:1px solid ${border};border-radius:16px;background:${surface};color:${text};font:16px/1.5 ${SANS_SERIF_FONTS};overflow-wrap:anywhere`,
  brand: `padding:16px 24px;border-bottom:2px solid ${primary};font-size:18px;font-weight:700`,
  heading: "margin:0 0 12px;font-size:22px;line-height:1.25",
  message: "margin:0 0 24px",
  button: `display:block;padding:14px 20px;border-radius:12px;background:${primary};color:${onPrimary};font-weight:700;text-align:center;text-decoration:none`,
  note: `margin:24px 0 0;color:${textMuted};font-size:14px`,
  code: `margin:8px 0 0;padding:12px 16px;border:1px solid ${border};border-radius:12px;background:${background};font:14px/1.6 ${MONOSPACE_FONTS};word-break:break-all`,
};

/** Renders an email whose purpose is one link, with the link's code as the alternative. */
export function renderLinkEmail(email: LinkEmail): MailMessage {
  return { to: email.to, subject: email.subject, text: renderText(email), html: renderHtml(email) };
}

function renderText(email: LinkEmail): string {
  return [
    email.heading,
    email.message,
    `${email.actionLabel}:\n${email.link}`,
    `${email.codeInstructions}\n${email.code}`,
    email.footnote,
  ].join("\n\n");
}

function renderHtml(email: LinkEmail): string {
  const document = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{email.subject}</title>
        <style>{raw(DARK_STYLES)}</style>
      </head>
      <body class="page" style={STYLES.page}>
        <table class="card" role="presentation" width="100%" cellspacing="0" style={STYLES.card}>
          <tr>
            <td style={STYLES.brand}>
              <span style={`color:${primary}`} aria-hidden="true">
                ✓
              </span>{" "}
              Torquemark
            </td>
          </tr>
          <tr>
            <td style="padding:24px">
              <h1 style={STYLES.heading}>{email.heading}</h1>
              <p style={STYLES.message}>{email.message}</p>
              <a href={email.link} style={STYLES.button}>
                {email.actionLabel}
              </a>
              <p class="muted" style={STYLES.note}>
                {email.codeInstructions}
              </p>
              <p class="code" style={STYLES.code}>
                {email.code}
              </p>
              <p class="muted" style={STYLES.note}>
                {email.footnote}
              </p>
            </td>
          </tr>
        </table>
      </body>
    </html>
  );
  return `<!doctype html>${document.toString()}`;
}
