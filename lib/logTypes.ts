export type Coordinates = { latitude: number; longitude: number };

export type Position = Coordinates & { accuracyMeters: number | null };

export type LogEntry = {
  id: string;
  /** May be absent from the catalogue. */
  speciesId: string;
  /** The local calendar date, `YYYY-MM-DD`. */
  foundOn: string;
  locationLabel: string | null;
  /** `latitude` and `longitude` are both set or both null. */
  latitude: number | null;
  longitude: number | null;
  accuracyMeters: number | null;
  notes: string;
  /** Names in the photo directory, each `<uuid>.jpg`. A file's content never changes. */
  photoFileNames: string[];
  /** Timestamps have the format of `Date.toISOString`, so they sort as text. */
  createdAt: string;
  updatedAt: string;
};

/** One word of a log search. An entry matches if its place or notes contain `text`, or its species is listed. */
export type LogSearchTerm = { text: string; speciesIds: string[] };

/** The sort key of the last entry of the previous page. */
export type LogCursor = Pick<LogEntry, "foundOn" | "createdAt" | "id">;

export type LogQuery = {
  limit: number;
  cursor?: LogCursor;
  speciesId?: string;
  /** Every term must match. */
  searchTerms?: LogSearchTerm[];
};

/** Lists are ordered by `foundOn`, `createdAt` and `id`, descending. Every write is atomic. */
export type LogRepository = {
  listEntries(query: LogQuery): Promise<LogEntry[]>;
  /** Lists entries found in `month` (1–12) of any year before `beforeYear`. */
  listEntriesInMonth(query: { month: number; beforeYear: number; limit: number }): Promise<LogEntry[]>;
  listRecentLocationLabels(limit: number): Promise<string[]>;
  listPhotoFileNames(): Promise<string[]>;
  /** Maps the id of every stored entry to its `updatedAt`. */
  getUpdatedAtById(): Promise<Map<string, string>>;
  getEntry(id: string): Promise<LogEntry | null>;
  countEntries(): Promise<number>;
  /** Inserts the entry, or replaces the stored entry with the same id. */
  saveEntry(entry: LogEntry): Promise<void>;
  /** Inserts each entry, replacing a stored entry with the same id only if `updatedAt` is later. */
  mergeEntries(entries: LogEntry[]): Promise<void>;
  deleteEntry(id: string): Promise<void>;
};
