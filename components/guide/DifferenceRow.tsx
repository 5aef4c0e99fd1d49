import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import GroupHeading from "@/components/ui/GroupHeading";
import { useTheme } from "@/hooks/useTheme";
import type { TraitDifference } from "@/lib/catalogueTypes";

type DifferenceRowProps = { difference: TraitDifference; speciesName: string; lookAlikeName: string };

/** Each cell names its plant, so the meaning never depends on colour, position or a header that has scrolled away. */
export default function DifferenceRow({ difference, speciesName, lookAlikeName }: DifferenceRowProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const cells = [
    { plantName: speciesName, trait: difference.edibleTrait, nameColor: "primary", traitColor: "foreground" },
    { plantName: lookAlikeName, trait: difference.lookAlikeTrait, nameColor: "error", traitColor: "error" },
  ] as const;

  return (
    <View style={tw`gap-1.5 p-3`}>
      <GroupHeading>{difference.feature}</GroupHeading>
      <View style={isLargeText ? tw`gap-2` : tw`flex-row gap-8`}>
        {cells.map(({ plantName, trait, nameColor, traitColor }) => (
          <View key={plantName} accessible aria-label={`${plantName}: ${trait}`} style={!isLargeText && tw`flex-1`}>
            <AppText variant="label" color={nameColor}>
              {plantName}
            </AppText>
            <AppText color={traitColor}>{trait}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
