import { DARK_COLORS, LIGHT_COLORS, SOLID_TONES, TONES, type ColorName } from "@/constants/theme";

const WCAG_AA_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineColors(["text", "textMuted", "danger", "success", "info"], ["surface", "background"]),
  ...combineColors(["text", "textMuted"], ["surfaceMuted", "primaryTint", "disabled"]),
  ...combineColors(["text", "textMuted"], ["backdropTop", "backdropBottom"]),
  ...combineColors(["onHero", "onHeroMuted", "primary"], ["hero"]),
  ...combineColors(["primaryText"], ["surface", "background"]),
  ...combineColors(["onAppleButton"], ["appleButton"]),
  ...[TONES, SOLID_TONES].flatMap(Object.values).map(({ foreground, tint }) => [foreground, tint]),
] as [ColorName, ColorName][];

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_, colors) => {
  it.each(TEXT_PAIRS)("gives %s on %s AA contrast", (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
