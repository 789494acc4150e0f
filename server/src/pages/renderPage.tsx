import { createHash } from "node:crypto";

import type { Context } from "hono";
import { html, raw } from "hono/html";
import type { Child } from "hono/jsx";
import type { ContentfulStatusCode } from "hono/utils/http-status";

import { BASE_STYLES } from "./baseStyles";
import { LOGO_DATA_URL } from "./logo";

export interface Page {
  title: string;
  content: Child;
  status?: ContentfulStatusCode;
  isWide?: boolean;
  /** Constant CSS. It is not escaped. The policy blocks `style` attributes, so use classes. */
  styles?: string;
  /** Constant JavaScript. It is not escaped, so pass values in `data-` attributes. */
  script?: string;
}

/** Responds with a page that loads nothing from another host and is neither indexed nor cached. */
export async function renderPage(context: Context, page: Page): Promise<Response> {
  const styles = BASE_STYLES + (page.styles ?? "");
  const document = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>{`${page.title} · Torquemark`}</title>
        <link rel="icon" href={LOGO_DATA_URL} />
        <style>{raw(styles)}</style>
      </head>
      <body class={page.isWide ? "wide" : undefined}>
        <header class="site-header">
          <div class="brand">
            <img src={LOGO_DATA_URL} width="32" height="32" alt="" />
            Torquemark
          </div>
        </header>
        <main>{page.content}</main>
        {page.script && <script>{raw(page.script)}</script>}
      </body>
    </html>
  );
  return context.html(html`<!doctype html>${document}`, page.status ?? 200, {
    "Content-Security-Policy": buildContentSecurityPolicy(styles, page.script),
    "X-Robots-Tag": "noindex, nofollow",
    "X-Content-Type-Options": "nosniff",
    // The URL of every page holds a secret.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
  });
}

function buildContentSecurityPolicy(styles: string, script: string | undefined): string {
  return [
    "default-src 'none'",
    `style-src ${formatHashSource(styles)}`,
    `script-src ${script ? formatHashSource(script) : "'none'"}`,
    "img-src 'self' data:",
    "media-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join("; ");
}

function formatHashSource(source: string): string {
  return `'sha256-${createHash("sha256").update(source).digest("base64")}'`;
}
