import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { FONT_FAMILIES, TEXT_VARIANTS, type ColorToken, type FontFace, type TextVariant } from "@/lib/designTokens";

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
      style={[{ fontSize, lineHeight, fontFamily, color: palette[color] }, style]}
      {...textProps}
    />
  );
}
