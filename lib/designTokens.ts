export const STANDARD_PALETTE = {
  background: "#F7F2E4",
  surface: "#FFFDF7",
  divider: "#E0D8BF",
  outline: "#7C8069",
  foreground: "#1E2619",
  "foreground-secondary": "#444B38",
  primary: "#31501F",
  "primary-container": "#E1E8CF",
  secondary: "#7A5526",
  deadly: "#9A1B14",
  harmful: "#F5A12B",
  inedible: "#F6DF52",
  error: "#8A1610",
  "error-container": "#FBE6E0",
};

export type Palette = typeof STANDARD_PALETTE;
export type ColorToken = keyof Palette;

export const HIGH_CONTRAST_PALETTE: Palette = {
  background: "#FFFFFF",
  surface: "#FFFFFF",
  divider: "#000000",
  outline: "#000000",
  foreground: "#000000",
  "foreground-secondary": "#1A1F14",
  primary: "#17300A",
  "primary-container": "#EEF3E2",
  secondary: "#4A3010",
  deadly: "#700000",
  harmful: "#FFB347",
  inedible: "#FFEB3B",
  error: "#700000",
  "error-container": "#FFF0EC",
};

/** One family a face: Android falls back to Roboto if `fontWeight` or `fontStyle` is applied to a loaded font. */
export const FONT_FAMILIES = {
  serif: "Fraunces_600SemiBold",
  regular: "AtkinsonHyperlegibleNext_400Regular",
  italic: "AtkinsonHyperlegibleNext_400Regular_Italic",
  semibold: "AtkinsonHyperlegibleNext_600SemiBold",
};

export type FontFace = keyof typeof FONT_FAMILIES;

export type TextVariant = "display" | "title" | "subtitle" | "body" | "interface" | "secondary" | "label" | "compact";

type TextVariantStyle = { fontSize: number; lineHeight: number; face: FontFace; maxFontScale: number };

/** `display` starts large, and `compact` fills fixed columns (tabs and months), so both stop below 200%. */
export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = {
  display: { fontSize: 34, lineHeight: 40, face: "serif", maxFontScale: 1.3 },
  title: { fontSize: 22, lineHeight: 28, face: "serif", maxFontScale: 1.7 },
  subtitle: { fontSize: 19, lineHeight: 24, face: "serif", maxFontScale: 1.8 },
  body: { fontSize: 17, lineHeight: 26, face: "regular", maxFontScale: 2 },
  interface: { fontSize: 16, lineHeight: 24, face: "regular", maxFontScale: 2 },
  secondary: { fontSize: 14, lineHeight: 20, face: "regular", maxFontScale: 2 },
  label: { fontSize: 13, lineHeight: 18, face: "semibold", maxFontScale: 2 },
  compact: { fontSize: 12, lineHeight: 16, face: "semibold", maxFontScale: 1.2 },
};
