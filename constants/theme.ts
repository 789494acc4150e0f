import type { TextStyle } from "react-native";

export const BRAND_COLORS = { orange: "#f87b1b", navy: "#11224e", white: "#ffffff" } as const;

/** Colors that are the same in both schemes. */
const FIXED_COLORS = {
  primary: BRAND_COLORS.orange,
  onPrimary: BRAND_COLORS.navy,
  dangerSolid: "#dc2626",
  successSolid: "#047857",
  /** Text and icons on `dangerSolid`, `successSolid`, `media` and `mediaScrim`. */
  onSolid: BRAND_COLORS.white,
  onHero: BRAND_COLORS.white,
  onHeroMuted: "#c3cbe0",
  heroTrack: "#3c4a70",
  /** Behind a camera preview, a full-screen photo or a video. */
  media: "#000000",
  mediaScrim: "rgba(0, 0, 0, 0.6)",
  /** A signature or a QR code is dark on white in both schemes. */
  paper: BRAND_COLORS.white,
  ink: BRAND_COLORS.navy,
  transparent: "rgba(0, 0, 0, 0)",
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primaryText: "#b45309",
  primaryTint: "#fff4ec",
  text: BRAND_COLORS.navy as string,
  textMuted: "#5b6478",
  background: "#f2f2f7",
  surface: "#ffffff",
  /** Inputs at rest, neutral badges and pressed rows. */
  surfaceMuted: "#f3f4f6",
  hero: BRAND_COLORS.navy as string,
  logo: BRAND_COLORS.navy as string,
  border: "#e5e7eb",
  borderStrong: "#d1d5db",
  disabled: "#e5e7eb",
  danger: "#b91c1c",
  dangerTint: "#fef2f2",
  success: "#047857",
  successTint: "#ecfdf5",
  successHalo: "#d1fae5",
  info: "#1d4ed8",
  infoTint: "#eff6ff",
  /** Apple's guidelines allow only black or white for its sign-in button. */
  appleButton: "#000000",
  onAppleButton: "#ffffff",
  backdropTop: "#f8f8f9",
  backdropBottom: "#e9e9f0",
  backdropCircle: "rgba(248, 123, 27, 0.11)",
  scrim: "rgba(10, 18, 40, 0.55)",
  shadow: "rgba(17, 34, 78, 0.07)",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  primaryText: "#fdba74",
  primaryTint: "#3a2414",
  text: "#f3f5fa",
  textMuted: "#a3adc4",
  background: "#0a1228",
  surface: "#15203d",
  surfaceMuted: "#1e2a4a",
  hero: "#1c2f63",
  logo: "#2c4488",
  border: "#2a3658",
  borderStrong: "#3d4b73",
  disabled: "#2a3658",
  danger: "#fca5a5",
  dangerTint: "#3b1720",
  success: "#6ee7b7",
  successTint: "#0f2f2c",
  successHalo: "#12423a",
  info: "#93c5fd",
  infoTint: "#14294f",
  appleButton: "#ffffff",
  onAppleButton: "#000000",
  backdropTop: "#101b3a",
  backdropBottom: "#0a1228",
  backdropCircle: "rgba(248, 123, 27, 0.13)",
  scrim: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.25)",
};

/** A meaning, as a foreground color and the tint behind it. */
export const TONES = {
  neutral: { foreground: "textMuted", tint: "surfaceMuted" },
  primary: { foreground: "primaryText", tint: "primaryTint" },
  danger: { foreground: "danger", tint: "dangerTint" },
  success: { foreground: "success", tint: "successTint" },
  info: { foreground: "info", tint: "infoTint" },
} as const satisfies Record<string, ToneColorNames>;

export type Tone = keyof typeof TONES;

export const SOLID_TONES = {
  neutral: { foreground: "onHero", tint: "hero" },
  primary: { foreground: "onPrimary", tint: "primary" },
  danger: { foreground: "onSolid", tint: "dangerSolid" },
  success: { foreground: "onSolid", tint: "successSolid" },
  info: { foreground: "surface", tint: "info" },
} as const satisfies Record<Tone, ToneColorNames>;

interface ToneColorNames {
  foreground: ColorName;
  tint: ColorName;
}

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  measurement: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 24,
    lineHeight: 30,
    fontVariant: ["tabular-nums"],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** The header never scrolls away, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { small: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  button: 52,
  input: 56,
  /** Content is centered at this width on a tablet. */
  contentWidth: 720,
  dialogWidth: 440,
} as const;
