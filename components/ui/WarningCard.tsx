import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Icon, { type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";

type WarningCardProps = { heading: string; iconName: IconName; children: ReactNode };

export default function WarningCard({ heading, iconName, children }: WarningCardProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Card style={tw`border-2 border-deadly`}>
      <View style={tw`flex-row items-center gap-2 bg-error-container px-4 py-3`}>
        <Icon name={iconName} color="error" size={22} />
        <AppText role="heading" variant="title" color="error" style={tw`flex-1`}>
          {heading}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
