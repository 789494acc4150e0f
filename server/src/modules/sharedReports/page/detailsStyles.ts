import { MONOSPACE_FONTS } from "../../../pages/palette";

/** The same in light and dark: it is drawn on photos, and under white text. */
const MARK_COLOR = "#dc2626";

export const DETAILS_STYLES = `
dl, dd, figure { margin: 0; }
h1 { font-size: 24px; letter-spacing: -0.01em; }
h2 { font-size: 18px; }
.card { padding: 20px 16px; }

.summary { gap: 16px; }
.report-header { display: flex; justify-content: space-between; align-items: flex-start; gap: 12px; }
.organization { font-size: 14px; font-weight: 700; }
.logo { flex: none; max-width: 30%; max-height: 56px; border-radius: 8px; background: white; }
.initials {
  flex: none; display: grid; place-items: center; width: 56px; height: 56px; border-radius: 12px;
  background: var(--primaryTint); color: var(--primaryText); font-size: 20px; font-weight: 700;
}

.success { background: var(--successTint); color: var(--success); }
.danger { background: var(--dangerTint); color: var(--danger); }
.callout { display: flex; gap: 12px; padding: 16px; border-radius: 12px; }
.callout strong { display: block; font-size: 20px; line-height: 28px; }
.callout p { margin-top: 2px; font-size: 14px; }
.callout svg { flex: none; stroke: currentColor; stroke-width: 2; }
svg path { fill: none; stroke-linecap: round; stroke-linejoin: round; }

.facts {
  display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 12px; padding: 12px;
  border: 1px solid var(--border); border-radius: 12px;
}
.facts dt { color: var(--textMuted); font-size: 13px; }
.facts dd { font-size: 14px; font-weight: 700; }
.actions, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }

.section-heading {
  display: flex; justify-content: space-between; align-items: center; gap: 12px;
  padding-bottom: 8px; border-bottom: 2px solid var(--primary);
}
.badge { flex: none; padding: 4px 12px; border-radius: 999px; font-size: 12px; font-weight: 700; }
.badge.failed { background: ${MARK_COLOR}; color: white; }
.badge.category { background: var(--primaryTint); color: var(--primaryText); text-transform: capitalize; }
.notes { margin-top: 4px; white-space: pre-wrap; }

.answers { margin-top: -8px; }
.answers > div { display: flex; justify-content: space-between; gap: 20px; padding: 10px 0; }
.answers > div + div { border-top: 1px solid var(--border); }
.answers:last-child { margin-bottom: -10px; }
.answers dd { flex: none; display: grid; align-content: start; max-width: 60%; text-align: right; }
.answers strong { white-space: pre-wrap; font-variant-numeric: tabular-nums; }
.failed-value { color: var(--danger); }

.figures { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px 20px; }
.photo { position: relative; display: block; }
.photo img, video { display: block; width: 100%; height: auto; border-radius: 12px; }
.photo img { background: var(--background); }
.photo svg { position: absolute; inset: 0; width: 100%; height: 100%; stroke: ${MARK_COLOR}; }
.photo .outline { stroke: white; }
video { aspect-ratio: 4 / 3; background: black; }
figcaption { margin-top: 8px; font-size: 13px; }
figcaption strong { font-size: 14px; }
figcaption a { display: inline-flex; align-items: center; min-height: 44px; margin: -6px 0 -8px; font-weight: 600; }
.full-hash { display: block; font-family: ${MONOSPACE_FONTS}; word-break: break-all; }

#verify { gap: 16px; scroll-margin-top: 16px; }
#verify .code { margin-top: 4px; }
input[type="file"] {
  width: 100%; padding: 7px; border: 1px dashed var(--primary); border-radius: 12px;
  background: var(--primaryTint); color: var(--text); font: inherit; font-size: 14px; cursor: pointer;
}
input::file-selector-button {
  height: 40px; margin-right: 12px; padding: 0 16px; border: 1px solid var(--border); border-radius: 8px;
  background: var(--surface); color: var(--text); font: inherit; font-weight: 700; cursor: pointer;
}
footer { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 4px 16px; padding: 0 4px; font-size: 13px; }

@media (min-width: 680px) {
  h1 { font-size: 28px; }
  .card { padding: 28px; }
  .facts { grid-template-columns: repeat(4, minmax(0, 1fr)); padding: 16px; }
  .actions, .figures { grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .answers dd {
    display: flex; justify-content: space-between; align-items: baseline; gap: 16px;
    width: calc(50% - 10px); text-align: left;
  }
  form { grid-template-columns: minmax(0, 1fr) auto; }
  form label { grid-column: 1 / -1; }
}
`;
