import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import { useTheme } from "@/hooks/useTheme";

type ActionCardProps = { title: string; description: string; iconName: IconName; children: ReactNode };

export default function ActionCard({ title, description, iconName, children }: ActionCardProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  return (
    <Card>
      <View style={tw`gap-3 p-4`}>
        <View style={[tw`gap-3`, !isLargeText && tw`flex-row items-center`]}>
          <IconTile name={iconName} color="secondary" />
          <AppText role="heading" variant="subtitle" style={tw`shrink`}>
            {title}
          </AppText>
        </View>
        <AppText variant="body">{description}</AppText>
        {children}
      </View>
    </Card>
  );
}
