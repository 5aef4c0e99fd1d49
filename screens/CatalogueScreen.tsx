import type { ReactNode } from "react";
import { View } from "react-native";

import PoisonHelpButton from "@/components/guide/PoisonHelpButton";
import SpeciesSearchResults from "@/components/guide/SpeciesSearchResults";
import UpgradeBanner from "@/components/premium/UpgradeBanner";
import Card from "@/components/ui/Card";
import Chip from "@/components/ui/Chip";
import ChipRow from "@/components/ui/ChipRow";
import ScreenTitle from "@/components/ui/ScreenTitle";
import SearchField from "@/components/ui/SearchField";
import TabScreen from "@/components/ui/TabScreen";
import { useServices } from "@/hooks/useServices";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useCatalogueFilters, useIsPremium } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import { HABITATS, PLANT_PARTS } from "@/lib/catalogueTypes";
import { isSpeciesUnlocked } from "@/lib/speciesRules";
import { filterSpecies } from "@/lib/speciesSearch";
import { capitalizeText } from "@/lib/textFormatting";

export default function CatalogueScreen(): ReactNode {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const { catalogue } = useServices();
  const isPremium = useIsPremium();
  const { query, habitats, parts, setQuery, toggleHabitat, togglePart, clearFilters } = useCatalogueFilters();
  const matchingSpecies = filterSpecies(catalogue, { query, habitats, parts });
  const hasLockedMatch = matchingSpecies.some((species) => !isSpeciesUnlocked(species, isPremium));

  return (
    <TabScreen>
      <View style={tw`-mb-2 gap-2`}>
        <ScreenTitle title="Catalogue" accessory={<PoisonHelpButton />} />
        <SearchField label="Search by any name" query={query} onChangeQuery={setQuery} />
        <View>
          <ChipRow>
            {HABITATS.map((habitat) => (
              <Chip
                key={habitat}
                label={capitalizeText(habitat)}
                isChecked={habitats.includes(habitat)}
                onPress={() => toggleHabitat(habitat)}
              />
            ))}
          </ChipRow>
          <ChipRow>
            {PLANT_PARTS.map((part) => (
              <Chip
                key={part}
                label={capitalizeText(part)}
                isChecked={parts.includes(part)}
                onPress={() => togglePart(part)}
              />
            ))}
          </ChipRow>
        </View>
      </View>

      <SpeciesSearchResults
        query={query}
        matchingSpecies={matchingSpecies}
        selectedHabitats={habitats}
        onSelectSpecies={(speciesId) => navigation.navigate("SpeciesDetail", { speciesId })}
        onClearFilters={clearFilters}
      />

      {hasLockedMatch && (
        <Card>
          <UpgradeBanner />
        </Card>
      )}
    </TabScreen>
  );
}
