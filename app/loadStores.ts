import { randomUUID } from "expo-crypto";

import { showToast } from "@/hooks/showToast";
import type { Stores } from "@/hooks/useStores";
import { SAVE_ERROR_MESSAGE } from "@/lib/messages";
import type { Services } from "@/lib/serviceTypes";
import { createStoredFieldWriter, loadStoredState } from "@/lib/storedState";
import { createCalendarStore } from "@/stores/calendarStore";
import { createCatalogueFilterStore } from "@/stores/catalogueFilterStore";
import { createEntitlementStore } from "@/stores/entitlementStore";
import { createPreferencesStore } from "@/stores/preferencesStore";
import { createUndoStore } from "@/stores/undoStore";

export async function loadStores(services: Services): Promise<Stores> {
  const storage = services.keyValueStorage;
  const writeField = createStoredFieldWriter(storage, () => showToast(SAVE_ERROR_MESSAGE));
  const storedState = await loadStoredState({ storage, writeField, createUuid: randomUUID });

  return {
    calendarStore: createCalendarStore(),
    catalogueFilterStore: createCatalogueFilterStore(),
    entitlementStore: createEntitlementStore(storedState, writeField, services),
    preferencesStore: createPreferencesStore(storedState, writeField),
    undoStore: createUndoStore(),
  };
}
