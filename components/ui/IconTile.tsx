import type { ReactNode } from "react";
import { View } from "react-native";

import Icon, { type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";
import type { ColorToken } from "@/lib/designTokens";

type IconTileProps = { name: IconName; color?: ColorToken };

export default function IconTile({ name, color = "primary" }: IconTileProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw.style(`size-8 items-center justify-center rounded-[9px] bg-${color}`)}>
      <Icon name={name} color="surface" size={18} />
    </View>
  );
}
