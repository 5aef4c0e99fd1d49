import type { ReactNode } from "react";
import { View } from "react-native";

import IllustrationBanner from "@/components/guide/IllustrationBanner";
import SafetyNotice from "@/components/guide/SafetyNotice";
import ScrollScreen from "@/components/ui/ScrollScreen";
import { useTheme } from "@/hooks/useTheme";

export default function SafetyNoticeScreen(): ReactNode {
  const { tw } = useTheme();
  return (
    <ScrollScreen>
      <View style={tw`-mx-4`}>
        <IllustrationBanner />
      </View>
      <SafetyNotice />
    </ScrollScreen>
  );
}
