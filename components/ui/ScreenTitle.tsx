import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";

type ScreenTitleProps = { title: string; accessory?: ReactNode };

export default function ScreenTitle({ title, accessory }: ScreenTitleProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-1 gap-y-1`}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {accessory}
    </View>
  );
}
