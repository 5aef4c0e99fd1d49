import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";
import type { ColorToken } from "@/lib/designTokens";

type TagProps = { label: string; iconName?: IconName; fillColor?: ColorToken; contentColor?: ColorToken };

export default function Tag({
  label,
  iconName,
  fillColor = "primary-container",
  contentColor = "primary",
}: TagProps): ReactNode {
  const { tw, isHighContrast } = useTheme();
  return (
    <View style={tw`flex-row`}>
      <View
        style={[
          tw.style(`shrink flex-row items-center gap-1 rounded-full bg-${fillColor} px-2.5 py-0.5`),
          isHighContrast && tw`border border-outline`,
        ]}
      >
        {iconName && <Icon name={iconName} color={contentColor} size={14} />}
        <AppText variant="label" color={contentColor} style={tw`shrink`}>
          {label}
        </AppText>
      </View>
    </View>
  );
}
