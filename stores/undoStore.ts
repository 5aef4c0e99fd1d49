import { createStore, type StoreApi } from "zustand";

import type { LogEntry } from "@/lib/logTypes";

export type UndoState = {
  /** The entries that Undo would restore. They are already gone from the database. */
  deletedEntries: LogEntry[];
  /** Returns the number of entries now held. */
  addDeletedEntries(entries: LogEntry[]): number;
  clearDeletedEntries(): void;
};

export function createUndoStore(): StoreApi<UndoState> {
  return createStore((set, get) => ({
    deletedEntries: [],

    addDeletedEntries: (entries) => {
      const entriesById = new Map([...get().deletedEntries, ...entries].map((entry) => [entry.id, entry]));
      set({ deletedEntries: [...entriesById.values()] });
      return entriesById.size;
    },

    clearDeletedEntries: () => set({ deletedEntries: [] }),
  }));
}
