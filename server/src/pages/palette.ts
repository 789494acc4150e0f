/** The app's color tokens, for server pages and emails. */
export const LIGHT_PALETTE = {
  primary: "#f87b1b",
  onPrimary: "#11224e",
  primaryText: "#b45309",
  primaryTint: "#fff4ec",
  text: "#11224e",
  textMuted: "#5b6478",
  background: "#f2f2f7",
  surface: "#ffffff",
  border: "#e5e7eb",
  danger: "#b91c1c",
  dangerTint: "#fef2f2",
  success: "#047857",
  successTint: "#ecfdf5",
  info: "#1d4ed8",
  infoTint: "#eff6ff",
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  primary: "#f87b1b",
  onPrimary: "#11224e",
  primaryText: "#fdba74",
  primaryTint: "#3a2414",
  text: "#f3f5fa",
  textMuted: "#a3adc4",
  background: "#0a1228",
  surface: "#15203d",
  border: "#2a3658",
  danger: "#fca5a5",
  dangerTint: "#3b1720",
  success: "#6ee7b7",
  successTint: "#0f2f2c",
  info: "#93c5fd",
  infoTint: "#14294f",
};

export const SANS_SERIF_FONTS =
  "Inter, -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

export const MONOSPACE_FONTS = "ui-monospace, SFMono-Regular, Menlo, Consolas, monospace";
