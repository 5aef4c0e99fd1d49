import type { ReactNode } from "react";
import { View } from "react-native";

import PlantNames from "@/components/guide/PlantNames";
import PlantThumbnail from "@/components/guide/PlantThumbnail";
import RiskIndicator from "@/components/guide/RiskIndicator";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Tag from "@/components/ui/Tag";
import Touchable from "@/components/ui/Touchable";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useIsPremium } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import type { Habitat, Species } from "@/lib/catalogueTypes";
import { formatRiskLabel, isSpeciesUnlocked } from "@/lib/speciesRules";
import { capitalizeText, joinNonEmpty } from "@/lib/textFormatting";

type SpeciesRowProps = {
  species: Species;
  /** An extra line, shown only if the species is unlocked. */
  note?: string;
  /** The habitat to show, if not the main one. */
  habitat?: Habitat;
  /** Called only if the species is unlocked. A locked row opens the Paywall. */
  onSelect(speciesId: string): void;
};

export default function SpeciesRow({ species, note, habitat, onSelect }: SpeciesRowProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const { commonName, scientificName } = species;

  if (!isSpeciesUnlocked(species, isPremium)) {
    return (
      <Touchable
        aria-label={`${commonName}, locked`}
        onPress={() => navigation.navigate("Paywall")}
        style={tw`flex-row items-center gap-3 px-4 py-3`}
      >
        <AppText variant="body" style={tw`flex-1`}>
          {commonName}
        </AppText>
        <Icon name="lock-closed" color="foreground-secondary" size={18} />
      </Touchable>
    );
  }

  const habitatLabel = capitalizeText(habitat ?? species.habitats[0]);
  return (
    <Touchable
      aria-label={joinNonEmpty([commonName, scientificName, habitatLabel, formatRiskLabel(species), note], ", ")}
      onPress={() => onSelect(species.id)}
      style={[tw`gap-3 p-3`, !isLargeText && tw`flex-row items-center`]}
    >
      <PlantThumbnail illustrationId={species.imageAsset} size={76} />
      <View style={tw`shrink grow gap-1.5`}>
        <PlantNames name={commonName} scientificName={scientificName} />
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Tag label={habitatLabel} />
          <RiskIndicator species={species} />
        </View>
        {!!note && (
          <AppText variant="label" color="primary">
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
