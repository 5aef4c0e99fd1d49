import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { FONT_FAMILIES, TEXT_VARIANTS } from "@/lib/designTokens";

type AppTextInputProps = TextInputProps & { "aria-label": string };

export default function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { tw, palette } = useTheme();
  const { fontSize, face, maxFontScale } = TEXT_VARIANTS.interface;

  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={palette["foreground-secondary"]}
      cursorColor={palette.primary}
      style={[tw`min-h-12 text-foreground`, { fontSize, fontFamily: FONT_FAMILIES[face] }, style]}
      {...inputProps}
    />
  );
}
