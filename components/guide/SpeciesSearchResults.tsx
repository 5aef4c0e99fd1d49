import type { ReactNode } from "react";
import { View } from "react-native";

import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import PoisonousPlantRow from "@/components/guide/PoisonousPlantRow";
import SpeciesRow from "@/components/guide/SpeciesRow";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import GroupHeading from "@/components/ui/GroupHeading";
import StatusMessage from "@/components/ui/StatusMessage";
import WarningCard from "@/components/ui/WarningCard";
import { useTheme } from "@/hooks/useTheme";
import type { Habitat, Species } from "@/lib/catalogueTypes";
import { getMatchedNameLabel, searchPoisonousPlants } from "@/lib/speciesSearch";

type SpeciesSearchResultsProps = {
  query: string;
  matchingSpecies: Species[];
  selectedHabitats?: Habitat[];
  onSelectSpecies(speciesId: string): void;
  onClearFilters(): void;
};

/** Lists the poisonous plants that match `query` first, in a card of their own, and then `matchingSpecies`. */
export default function SpeciesSearchResults({
  query,
  matchingSpecies,
  selectedHabitats,
  onSelectSpecies,
  onClearFilters,
}: SpeciesSearchResultsProps): ReactNode {
  const { tw } = useTheme();
  const poisonousPlants = searchPoisonousPlants(POISONOUS_PLANTS, query);

  if (poisonousPlants.length === 0 && matchingSpecies.length === 0) {
    return (
      <StatusMessage
        title="No species match"
        message="A plant that isn’t listed here may be poisonous. Check the spelling or try another name."
      >
        <Button label="Clear filters" onPress={onClearFilters} />
      </StatusMessage>
    );
  }

  return (
    <>
      {poisonousPlants.length > 0 && (
        <WarningCard heading="Poisonous: don’t eat" iconName="skull">
          {poisonousPlants.map((plant) => (
            <PoisonousPlantRow key={plant.id} plant={plant} note={getMatchedNameLabel(plant, query)} />
          ))}
        </WarningCard>
      )}
      {matchingSpecies.length > 0 && (
        <View style={tw`gap-2`}>
          {poisonousPlants.length > 0 && <GroupHeading>Other plants that match</GroupHeading>}
          <Card>
            {matchingSpecies.map((species) => (
              <SpeciesRow
                key={species.id}
                species={species}
                note={getMatchedNameLabel(species, query)}
                habitat={species.habitats.find((habitat) => selectedHabitats?.includes(habitat))}
                onSelect={onSelectSpecies}
              />
            ))}
          </Card>
        </View>
      )}
    </>
  );
}
