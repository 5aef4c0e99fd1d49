import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { FONT_FAMILIES, TEXT_VARIANTS, type ColorToken, type FontFace, type TextVariant } from "@/lib/designTokens";

/**
 * Yoga can round a text box down by a fraction of a point, and iOS then drops its last line (react-native #53450).
 * Lines that are this much shorter always fit.
 */
const LINE_HEIGHT_EPSILON = 0.01;

type AppTextProps = TextProps & { variant?: TextVariant; face?: FontFace; color?: ColorToken };

export default function AppText({
  variant = "interface",
  face,
  color = "foreground",
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useTheme();
  const { fontSize, lineHeight, face: defaultFace, maxFontScale } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[face ?? defaultFace];

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[{ fontSize, lineHeight: lineHeight - LINE_HEIGHT_EPSILON, fontFamily, color: palette[color] }, style]}
      {...textProps}
    />
  );
}
