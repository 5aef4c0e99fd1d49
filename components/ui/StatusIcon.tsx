import type { ReactNode } from "react";
import { View } from "react-native";

import Icon, { type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";

type StatusIconProps = { name: IconName; color?: "primary" | "error" };

export default function StatusIcon({ name, color = "primary" }: StatusIconProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw.style(`size-20 items-center justify-center rounded-full bg-${color}-container`)}>
      <Icon name={name} color={color} size={36} />
    </View>
  );
}
