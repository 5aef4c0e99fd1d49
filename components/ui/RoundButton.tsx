import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { Pressable, View, type StyleProp, type ViewStyle } from "react-native";

import Icon, { type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";

const ROUND_BUTTON_VARIANTS = {
  primary: { sizeClass: "size-14", fillColor: "primary", iconColor: "surface", iconSize: 30 },
  surface: { sizeClass: "size-12", fillColor: "surface", iconColor: "foreground", iconSize: 22 },
} as const;

type RoundButtonProps = {
  label: string;
  iconName: IconName;
  onPress(): void;
  variant?: keyof typeof ROUND_BUTTON_VARIANTS;
  style?: StyleProp<ViewStyle>;
};

/** A floating icon button: glass where iOS supports it, and opaque elsewhere and in high contrast. */
export default function RoundButton({
  label,
  iconName,
  onPress,
  variant = "surface",
  style,
}: RoundButtonProps): ReactNode {
  const { tw, palette, isHighContrast } = useTheme();
  const { sizeClass, fillColor, iconColor, iconSize } = ROUND_BUTTON_VARIANTS[variant];
  const hasGlass = !isHighContrast && isLiquidGlassAvailable() && isGlassEffectAPIAvailable();
  const circleStyle = tw`flex-1 items-center justify-center rounded-full`;
  const icon = <Icon name={iconName} color={iconColor} size={iconSize} />;

  return (
    // Press feedback is a scale, because glass stops rendering under a translucent parent.
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [tw.style(sizeClass), style, pressed && tw`scale-90`]}
    >
      {hasGlass ? (
        <GlassView colorScheme="light" tintColor={palette[fillColor]} style={circleStyle}>
          {icon}
        </GlassView>
      ) : (
        <View style={[circleStyle, tw.style(`bg-${fillColor} shadow-md`), isHighContrast && tw`border border-outline`]}>
          {icon}
        </View>
      )}
    </Pressable>
  );
}
