import type { ReactNode } from "react";
import { View } from "react-native";

import { getIllustration } from "@/catalogue/illustrations";
import PlantIllustration from "@/components/guide/PlantIllustration";
import PlantNames from "@/components/guide/PlantNames";
import SeverityBadge from "@/components/guide/SeverityBadge";
import Touchable from "@/components/ui/Touchable";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import type { LookAlike, Species } from "@/lib/catalogueTypes";
import { formatLookAlikeName } from "@/lib/speciesRules";

type ComparisonHeaderProps = { species: Species; lookAlike: LookAlike };

/** Shows both illustrations or neither, so that a lone picture is never taken for the wrong plant. */
export default function ComparisonHeader({ species, lookAlike }: ComparisonHeaderProps): ReactNode {
  const { tw, isLargeText, isHighContrast } = useTheme();
  const navigation = useStackNavigation();
  const hasIllustrations = getIllustration(lookAlike.id) !== null;
  const columnStyle = [tw`gap-2 rounded-2xl p-3`, isHighContrast && tw`border-2`, !isLargeText && tw`flex-1`];
  const illustrationStyle = tw`-mx-2 aspect-square`;

  return (
    <View style={[tw`gap-2`, !isLargeText && tw`flex-row`]}>
      <View style={[columnStyle, tw`border-primary bg-primary-container`]}>
        {hasIllustrations && (
          <Touchable
            aria-label={`View ${species.commonName} full screen`}
            onPress={() => navigation.navigate("SpeciesIllustration", { speciesId: species.id })}
            style={illustrationStyle}
          >
            <PlantIllustration illustrationId={species.imageAsset} />
          </Touchable>
        )}
        <PlantNames name={species.commonName} scientificName={species.scientificName} />
      </View>
      <View style={[columnStyle, tw`border-error bg-error-container`]}>
        {hasIllustrations && (
          <Touchable
            aria-label={`View ${lookAlike.name} full screen`}
            onPress={() => navigation.navigate("HazardIllustration", { plantId: lookAlike.id })}
            style={illustrationStyle}
          >
            <PlantIllustration illustrationId={lookAlike.id} />
          </Touchable>
        )}
        <PlantNames name={formatLookAlikeName(lookAlike)} scientificName={lookAlike.scientificName} />
        <SeverityBadge severity={lookAlike.severity} />
      </View>
    </View>
  );
}
