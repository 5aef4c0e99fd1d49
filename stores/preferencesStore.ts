import { createStore, type StoreApi } from "zustand";

import type { StoredFieldWriter, StoredState } from "@/lib/storedState";

export type PreferencesState = Pick<StoredState, "safetyAcknowledgedAt" | "highContrast" | "lastBackupAt"> & {
  acknowledgeSafetyNotice(): void;
  setHighContrast(highContrast: boolean): void;
  recordBackup(): void;
};

/** A change applies in memory at once, whether or not it can be written. */
export function createPreferencesStore(
  storedState: StoredState,
  writeField: StoredFieldWriter,
): StoreApi<PreferencesState> {
  return createStore((set) => ({
    safetyAcknowledgedAt: storedState.safetyAcknowledgedAt,
    highContrast: storedState.highContrast,
    lastBackupAt: storedState.lastBackupAt,

    acknowledgeSafetyNotice: () => {
      const safetyAcknowledgedAt = new Date().toISOString();
      set({ safetyAcknowledgedAt });
      writeField("safetyAcknowledgedAt", safetyAcknowledgedAt);
    },

    setHighContrast: (highContrast) => {
      set({ highContrast });
      writeField("highContrast", highContrast);
    },

    recordBackup: () => {
      const lastBackupAt = new Date().toISOString();
      set({ lastBackupAt });
      writeField("lastBackupAt", lastBackupAt);
    },
  }));
}
