import { createStore, type StoreApi } from "zustand";

import type { Habitat, PlantPart } from "@/lib/catalogueTypes";
import type { CatalogueFilters } from "@/lib/speciesSearch";

const EMPTY_FILTERS: CatalogueFilters = { query: "", habitats: [], parts: [] };

export type CatalogueFilterState = CatalogueFilters & {
  setQuery(query: string): void;
  toggleHabitat(habitat: Habitat): void;
  togglePart(part: PlantPart): void;
  clearFilters(): void;
};

function toggleValue<Value>(values: Value[], toggledValue: Value): Value[] {
  return values.includes(toggledValue) ? values.filter((value) => value !== toggledValue) : [...values, toggledValue];
}

export function createCatalogueFilterStore(): StoreApi<CatalogueFilterState> {
  return createStore((set, get) => ({
    ...EMPTY_FILTERS,
    setQuery: (query) => set({ query }),
    toggleHabitat: (habitat) => set({ habitats: toggleValue(get().habitats, habitat) }),
    togglePart: (part) => set({ parts: toggleValue(get().parts, part) }),
    clearFilters: () => set(EMPTY_FILTERS),
  }));
}
