import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  MONOSPACE_FONTS,
  SANS_SERIF_FONTS,
  type Palette,
} from "./palette";

function formatCssVariables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(" ");
}

/** Each palette key is a CSS variable, for example `var(--textMuted)`. */
export const BASE_STYLES = `
:root { color-scheme: light dark; ${formatCssVariables(LIGHT_PALETTE)} }
@media (prefers-color-scheme: dark) { :root { ${formatCssVariables(DARK_PALETTE)} } }
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body {
  margin: 0; background: var(--background); color: var(--text);
  font: 16px/1.5 ${SANS_SERIF_FONTS}; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
}
h1, h2, p { margin: 0; }
h1 { font-size: 22px; line-height: 1.25; }
h2 { font-size: 16px; line-height: 1.3; }
a { color: var(--primaryText); }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }

.site-header { background: var(--surface); border-bottom: 2px solid var(--primary); }
.brand, main { max-width: 480px; margin: 0 auto; }
.wide .brand, .wide main { max-width: 880px; }
.brand { display: flex; align-items: center; gap: 12px; padding: 12px 16px; font-size: 18px; font-weight: 700; }
@media (prefers-color-scheme: dark) { .brand img { filter: drop-shadow(0 0 1px var(--text)); } }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding: 24px 16px 48px; }

.card {
  display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; padding: 20px;
  background: var(--surface); border: 1px solid var(--border); border-radius: 16px;
}
.notice { padding: 32px 20px 24px; text-align: center; }
.icon-holder {
  display: grid; place-items: center; width: 64px; height: 64px; margin: 0 auto 4px;
  border-radius: 50%; background: var(--primaryTint); color: var(--primaryText);
}
.notice .button { margin-top: 8px; }
.muted { color: var(--textMuted); }
.small { font-size: 14px; }
.code {
  display: block; padding: 12px 16px; border: 1px solid var(--border); border-radius: 12px;
  background: var(--background); font: 14px/1.6 ${MONOSPACE_FONTS};
  word-break: break-all; -webkit-user-select: all; user-select: all;
}
.button {
  display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px;
  padding: 8px 20px; border: 1px solid var(--primary); border-radius: 12px;
  background: var(--primary); color: var(--onPrimary);
  font: inherit; font-weight: 700; text-decoration: none; cursor: pointer;
}
.button.secondary { border-color: var(--border); background: var(--surface); color: var(--text); }
.button:active { opacity: 0.8; }
`;
