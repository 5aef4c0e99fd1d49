import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import type { ColorToken } from "@/lib/designTokens";

const BUTTON_VARIANTS = {
  primary: { classes: "min-h-13 px-5 bg-primary", contentColor: "surface" },
  compact: { classes: "px-5 bg-primary", contentColor: "surface" },
  tonal: { classes: "px-3 bg-primary-container", contentColor: "primary" },
  text: { classes: "px-2", contentColor: "primary" },
  danger: { classes: "min-h-13 px-4 bg-deadly", contentColor: "surface" },
  dangerOutline: { classes: "min-h-13 px-4 border border-error bg-surface", contentColor: "error" },
} satisfies Record<string, { classes: string; contentColor: ColorToken }>;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_VARIANTS;
  iconName?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  iconName,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { tw, palette, isHighContrast } = useTheme();
  const { classes, contentColor } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        tw.style(`flex-row items-center justify-center gap-2 rounded-[26px] py-2 ${classes}`),
        isHighContrast && variant === "tonal" && tw`border border-outline`,
        isDisabled && !isBusy && tw`opacity-40`,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[contentColor]} />}
      {!isBusy && iconName && <Icon name={iconName} color={contentColor} />}
      <AppText face="semibold" color={contentColor} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
