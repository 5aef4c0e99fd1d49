import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";

type ScreenTitleProps = { title: string; accessory?: ReactNode };

export default function ScreenTitle({ title, accessory }: ScreenTitleProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  return (
    <View
      style={
        isLargeText
          ? tw`items-start gap-2`
          : tw`min-h-12 flex-row flex-wrap content-center items-center justify-between gap-1`
      }
    >
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {accessory}
    </View>
  );
}
