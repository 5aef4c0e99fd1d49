import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";

type BannerProps = {
  title: string;
  description: string;
  fillColor: "primary" | "deadly";
  leadingIconName?: IconName;
  trailingIconName: IconName;
  onPress(): void;
};

export default function Banner({
  title,
  description,
  fillColor,
  leadingIconName,
  trailingIconName,
  onPress,
}: BannerProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={`${title}. ${description}`}
      onPress={onPress}
      style={tw.style(`flex-row items-center gap-3 bg-${fillColor} px-4 py-3`)}
    >
      {leadingIconName && <Icon name={leadingIconName} color="surface" size={24} />}
      <View style={tw`flex-1`}>
        <AppText face="semibold" color="surface">
          {title}
        </AppText>
        <AppText variant="secondary" color="surface">
          {description}
        </AppText>
      </View>
      <Icon name={trailingIconName} color="surface" />
    </Touchable>
  );
}
