const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

/** The insets are those of a small Android phone, an iPhone with a notch, and an iPad. */
const SIZES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 }, fontScale: 1 },
  phone: { ...PHONE, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  "large-text": { ...PHONE, fontScale: 2 },
};
const COLOR_SCHEMES = ["light", "dark"] as const;

export const DEFAULT_VARIANT = { ...SIZES.phone, colorScheme: "light" } as const;

export type Variant = Omit<ReturnType<typeof getVariants>[number], "name">;

/** Reads a comma-separated subset of `names` from the environment. All are selected by default. */
function selectNames<Name extends string>(variableName: string, names: readonly Name[]) {
  // eslint-disable-next-line expo/no-dynamic-env-var -- this runs in Node, not in a bundle
  const value = process.env[variableName];
  if (!value) return names;
  const selectedNames = value.split(",") as Name[];
  if (!selectedNames.every((name) => names.includes(name))) {
    throw new Error(`${variableName} must be among ${names.join(", ")}, received ${value}`);
  }
  return selectedNames;
}

export function getVariants() {
  const sizeNames = selectNames("SIZE", Object.keys(SIZES) as (keyof typeof SIZES)[]);
  const variants = sizeNames.flatMap((sizeName) =>
    selectNames("SCHEME", COLOR_SCHEMES).map((colorScheme) => ({
      name: `${sizeName}-${colorScheme}`,
      colorScheme,
      ...SIZES[sizeName],
    })),
  );
  return variants.filter(({ name }) => name !== "large-text-dark");
}
