import { useState, type ReactNode } from "react";

import SpeciesSearchResults from "@/components/guide/SpeciesSearchResults";
import ScrollScreen from "@/components/ui/ScrollScreen";
import SearchField from "@/components/ui/SearchField";
import { useServices } from "@/hooks/useServices";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useIsPremium } from "@/hooks/useStores";
import { partitionByAccess } from "@/lib/speciesRules";
import { searchSpecies } from "@/lib/speciesSearch";

export default function SpeciesPickerScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { catalogue } = useServices();
  const isPremium = useIsPremium();
  const [query, setQuery] = useState("");
  const { unlockedSpecies, lockedSpecies } = partitionByAccess(searchSpecies(catalogue, query), isPremium);

  return (
    <ScrollScreen>
      <SearchField label="Search by any name" query={query} onChangeQuery={setQuery} />
      <SpeciesSearchResults
        query={query}
        matchingSpecies={[...unlockedSpecies, ...lockedSpecies]}
        onSelectSpecies={(selectedSpeciesId) =>
          navigation.popTo("LogEntryEditor", { selectedSpeciesId }, { merge: true })
        }
        onClearFilters={() => setQuery("")}
      />
    </ScrollScreen>
  );
}
