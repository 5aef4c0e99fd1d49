import { createStore, type StoreApi } from "zustand";

import type { LogEntry } from "@/lib/logTypes";

export type UndoState = {
  /** The entries that Undo would restore. They are already gone from the database. */
  deletedEntries: LogEntry[];
  /** True after a failed Undo, when `deletedEntries` must not expire. */
  hasUndoFailed: boolean;
  /** Returns the number of entries now held. */
  addDeletedEntries(entries: LogEntry[]): number;
  recordFailedUndo(entries: LogEntry[]): void;
  clearDeletedEntries(): void;
};

export function createUndoStore(): StoreApi<UndoState> {
  return createStore((set, get) => ({
    deletedEntries: [],
    hasUndoFailed: false,

    addDeletedEntries: (entries) => {
      const entriesById = new Map([...get().deletedEntries, ...entries].map((entry) => [entry.id, entry]));
      set({ deletedEntries: [...entriesById.values()] });
      return entriesById.size;
    },

    recordFailedUndo: (entries) => {
      get().addDeletedEntries(entries);
      set({ hasUndoFailed: true });
    },

    clearDeletedEntries: () => set({ deletedEntries: [], hasUndoFailed: false }),
  }));
}
