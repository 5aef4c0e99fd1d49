import type { LogEntry } from "@/lib/logTypes";

let sequenceNumber = 0;

/** Builds a minimal entry. Ids ascend, so of two entries with equal dates the later one is listed first. */
export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  sequenceNumber += 1;
  return {
    id: `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, "0")}`,
    speciesId: "dandelion",
    foundOn: "2026-05-10",
    locationLabel: null,
    latitude: null,
    longitude: null,
    accuracyMeters: null,
    notes: "",
    photoFileNames: [],
    createdAt: "2026-05-10T09:00:00.000Z",
    updatedAt: "2026-05-10T09:00:00.000Z",
    ...overrides,
  };
}
