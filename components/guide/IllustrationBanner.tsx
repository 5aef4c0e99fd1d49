import type { ReactNode } from "react";
import { View } from "react-native";

import PlantIllustration from "@/components/guide/PlantIllustration";
import { useTheme } from "@/hooks/useTheme";

const ILLUSTRATION_IDS = ["blackberry", "wild-garlic", "rosehip"];

/** Decoration only: the plants are unnamed and hidden from screen readers. */
export default function IllustrationBanner(): ReactNode {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`overflow-hidden`}>
      <View style={tw`-mx-7 flex-row`}>
        {ILLUSTRATION_IDS.map((illustrationId) => (
          <View key={illustrationId} style={tw`aspect-square flex-1`}>
            <PlantIllustration illustrationId={illustrationId} />
          </View>
        ))}
      </View>
    </View>
  );
}
