import { createContext, useContext } from "react";
import { create, type TailwindFn } from "twrnc";

import { HIGH_CONTRAST_PALETTE, STANDARD_PALETTE, type Palette } from "@/lib/designTokens";

const LARGE_TEXT_FONT_SCALE = 1.25;

type Theme = {
  tw: TailwindFn;
  palette: Palette;
  isHighContrast: boolean;
  /** True if the system text size needs side-by-side content to stack. */
  isLargeText: boolean;
};

/** Each theme has its own `tw`, because React Compiler memoises styles by the identity of `tw`. */
export function createTheme(isHighContrast: boolean, fontScale: number): Theme {
  const palette = isHighContrast ? HIGH_CONTRAST_PALETTE : STANDARD_PALETTE;
  const tw = create({ theme: { colors: palette } });
  return { tw, palette, isHighContrast, isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE };
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error("useTheme requires a ThemeContext provider");
  return theme;
}
