import type { Habitat, PlantPart, PoisonousPlant, Species } from "@/lib/catalogueTypes";
import { createNameMatcher } from "@/lib/nameMatching";

type SearchablePlant = Species | PoisonousPlant;

export type CatalogueFilters = { query: string; habitats: Habitat[]; parts: PlantPart[] };

function getDisplayedNames(plant: SearchablePlant): string[] {
  return ["commonName" in plant ? plant.commonName : plant.name, plant.scientificName];
}

function getAlternativeNames(plant: SearchablePlant): string[] {
  return [...plant.otherNames, ...plant.synonyms];
}

function searchPlants<Plant extends SearchablePlant>(plants: Plant[], query: string): Plant[] {
  const matchesName = createNameMatcher(query);
  return plants.filter(
    (plant) => getDisplayedNames(plant).some(matchesName) || getAlternativeNames(plant).some(matchesName),
  );
}

/** A blank `query` returns every species. */
export function searchSpecies(catalogue: Species[], query: string): Species[] {
  return searchPlants(catalogue, query);
}

/** A blank `query` returns no plants. */
export function searchPoisonousPlants(plants: PoisonousPlant[], query: string): PoisonousPlant[] {
  return query.trim() === "" ? [] : searchPlants(plants, query);
}

/** Names the folk name or synonym that matches `query`, unless a name that the row already shows matches too. */
export function getMatchedNameLabel(plant: SearchablePlant, query: string): string | undefined {
  const matchesName = createNameMatcher(query);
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
