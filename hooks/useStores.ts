import { createContext, useContext } from "react";
import { useStore, type StoreApi } from "zustand";

import type { CalendarState } from "@/stores/calendarStore";
import type { CatalogueFilterState } from "@/stores/catalogueFilterStore";
import type { EntitlementState } from "@/stores/entitlementStore";
import type { PreferencesState } from "@/stores/preferencesStore";
import type { UndoState } from "@/stores/undoStore";

export type Stores = {
  calendarStore: StoreApi<CalendarState>;
  catalogueFilterStore: StoreApi<CatalogueFilterState>;
  entitlementStore: StoreApi<EntitlementState>;
  preferencesStore: StoreApi<PreferencesState>;
  undoStore: StoreApi<UndoState>;
};

export const StoresContext = createContext<Stores | null>(null);

function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error("useStores requires a StoresContext provider");
  return stores;
}

export function useCalendar<Value>(selector: (state: CalendarState) => Value): Value {
  return useStore(useStores().calendarStore, selector);
}

export function useCatalogueFilters(): CatalogueFilterState {
  return useStore(useStores().catalogueFilterStore);
}

export function useEntitlement<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useStores().entitlementStore, selector);
}

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useStores().preferencesStore, selector);
}

export function useUndo<Value>(selector: (state: UndoState) => Value): Value {
  return useStore(useStores().undoStore, selector);
}

export function useIsPremium(): boolean {
  return useEntitlement((state) => state.premiumStatus === "active");
}
