import { useServices } from "@/hooks/useServices";
import { useIsPremium } from "@/hooks/useStores";
import type { Species } from "@/lib/catalogueTypes";
import { UNKNOWN_SPECIES_NAME } from "@/lib/messages";
import { isSpeciesUnlocked } from "@/lib/speciesRules";

type SpeciesAccess = {
  speciesName: string;
  /** Null if the species is locked or unknown, so that callers cannot show part of its content. */
  unlockedSpecies: Species | null;
};

export function useSpecies(speciesId: string): SpeciesAccess {
  const { catalogue } = useServices();
  const isPremium = useIsPremium();
  const species = catalogue.find((candidate) => candidate.id === speciesId);

  return {
    speciesName: species?.commonName ?? UNKNOWN_SPECIES_NAME,
    unlockedSpecies: species && isSpeciesUnlocked(species, isPremium) ? species : null,
  };
}
