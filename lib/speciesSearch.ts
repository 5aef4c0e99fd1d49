import type { Habitat, PlantPart, PoisonousPlant, Species } from "@/lib/catalogueTypes";
import { createExactMatcher, createSubstringMatcher, splitWords } from "@/lib/nameMatching";

type SearchablePlant = Species | PoisonousPlant;

export type CatalogueFilters = { query: string; habitats: Habitat[]; parts: PlantPart[] };

export function getDisplayedNames(plant: SearchablePlant): string[] {
  return ["commonName" in plant ? plant.commonName : plant.name, plant.scientificName];
}

function getAlternativeNames(plant: SearchablePlant): string[] {
  return [...plant.otherNames, ...plant.synonyms];
}

export function getAllNames(plant: SearchablePlant): string[] {
  return [...getDisplayedNames(plant), ...getAlternativeNames(plant)];
}

/** A blank `query` returns every species. */
export function searchSpecies(catalogue: Species[], query: string): Species[] {
  const matchesName = createSubstringMatcher(query);
  return catalogue.filter((species) => getAllNames(species).some(matchesName));
}

/** Also matches a name that is one word of `query`, so that "yew berries" gives a warning. A blank `query` gives none. */
export function searchPoisonousPlants(plants: PoisonousPlant[], query: string): PoisonousPlant[] {
  const words = splitWords(query);
  if (words.length === 0) return [];

  const matchers = [createSubstringMatcher(query), ...words.map(createExactMatcher)];
  const matchesName = (name: string): boolean => matchers.some((matcher) => matcher(name));
  const displayedNameMatches = plants.filter((plant) => getDisplayedNames(plant).some(matchesName));
  const alternativeNameMatches = plants.filter((plant) => getAlternativeNames(plant).some(matchesName));
  return [...new Set([...displayedNameMatches, ...alternativeNameMatches])];
}

/** Names the folk name or synonym that matches `query`, unless a name that the row already shows matches too. */
export function getMatchedNameLabel(plant: SearchablePlant, query: string): string | undefined {
  const matchesName = createSubstringMatcher(query);
  if (getDisplayedNames(plant).some(matchesName)) return undefined;

  const matchedName = getAlternativeNames(plant).find(matchesName);
  return matchedName && `Also called ${matchedName}`;
}

function matchesSelection<Value>(values: Value[], selectedValues: Value[]): boolean {
  return selectedValues.length === 0 || selectedValues.some((value) => values.includes(value));
}

/** Combines values with OR within a chip group, and with AND across the groups and the query. */
export function filterSpecies(catalogue: Species[], { query, habitats, parts }: CatalogueFilters): Species[] {
  return searchSpecies(catalogue, query).filter(
    (species) => matchesSelection(species.habitats, habitats) && matchesSelection(species.partsUsed, parts),
  );
}
