import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";
import type { ColorToken } from "@/lib/designTokens";

type BulletListProps = { items: string[]; bulletColor?: ColorToken };

export default function BulletList({ items, bulletColor = "primary" }: BulletListProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      {items.map((item) => (
        <View key={item} style={tw`flex-row gap-2.5`}>
          <AppText aria-hidden variant="body" face="serif" color={bulletColor}>
            •
          </AppText>
          <AppText variant="body" style={tw`flex-1`}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}
