import type { ReactNode } from "react";
import { View } from "react-native";

import IllustrationViewer from "@/components/guide/IllustrationViewer";
import LockedSpecies from "@/components/guide/LockedSpecies";
import SeverityBadge from "@/components/guide/SeverityBadge";
import AppText from "@/components/ui/AppText";
import GroupHeading from "@/components/ui/GroupHeading";
import { useScreenTitle } from "@/hooks/useScreenTitle";
import { useSpecies } from "@/hooks/useSpecies";
import type { ScreenProps } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import { groupLookAlikeNames } from "@/lib/speciesRules";

export default function SpeciesIllustrationScreen({ route }: ScreenProps<"SpeciesIllustration">): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { speciesName, unlockedSpecies: species } = useSpecies(route.params.speciesId);
  useScreenTitle(speciesName);

  if (!species) return <LockedSpecies speciesName={speciesName} />;

  return (
    <IllustrationViewer illustrationId={species.imageAsset}>
      <GroupHeading color="error">Look-alikes</GroupHeading>
      {groupLookAlikeNames(species).map(({ severity, names }) => (
        <View key={severity} accessible style={[tw`gap-x-2`, !isLargeText && tw`flex-row items-start`]}>
          <View style={tw`min-w-22`}>
            <SeverityBadge severity={severity} />
          </View>
          <AppText variant="secondary" face="semibold" style={tw`shrink pt-px`}>
            {names.join(", ")}
          </AppText>
        </View>
      ))}
    </IllustrationViewer>
  );
}
