import type { LogEntry } from "@/lib/logTypes";
import { foldText } from "@/lib/textFolding";

export type LogEntryRow = Omit<LogEntry, "photoFileNames"> & { photoFileNames: string };

/** Selects `LogEntryRow` objects. */
export const SELECT_ENTRIES_SQL = `
  SELECT id, species_id AS speciesId, found_on AS foundOn, location_label AS locationLabel, latitude, longitude,
    accuracy_meters AS accuracyMeters, notes, photo_file_names AS photoFileNames, created_at AS createdAt,
    updated_at AS updatedAt
  FROM log_entries`;

/**
 * Takes the result of `serializeEntries`, so that any number of entries is one atomic statement.
 * SQLite's parser needs a WHERE clause between SELECT and ON CONFLICT.
 */
export const UPSERT_ENTRIES_SQL = `
  INSERT INTO log_entries (id, species_id, found_on, search_text, location_label, latitude, longitude,
    accuracy_meters, notes, photo_file_names, created_at, updated_at)
  SELECT value ->> 'id', value ->> 'speciesId', value ->> 'foundOn', value ->> 'searchText',
    value ->> 'locationLabel', value ->> 'latitude', value ->> 'longitude', value ->> 'accuracyMeters',
    value ->> 'notes', value -> 'photoFileNames', value ->> 'createdAt', value ->> 'updatedAt'
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET species_id = excluded.species_id, found_on = excluded.found_on,
    search_text = excluded.search_text, location_label = excluded.location_label, latitude = excluded.latitude,
    longitude = excluded.longitude, accuracy_meters = excluded.accuracy_meters, notes = excluded.notes,
    photo_file_names = excluded.photo_file_names, created_at = excluded.created_at, updated_at = excluded.updated_at`;

export function parseEntryRow(row: LogEntryRow): LogEntry {
  return { ...row, photoFileNames: JSON.parse(row.photoFileNames) };
}

export function serializeEntries(entries: LogEntry[]): string {
  return JSON.stringify(
    entries.map((entry) => {
      const locationLabel = entry.locationLabel && removeNullCharacters(entry.locationLabel);
      const notes = removeNullCharacters(entry.notes);
      return { ...entry, locationLabel, notes, searchText: foldText(`${locationLabel ?? ""}\n${notes}`) };
    }),
  );
}

/** expo-sqlite on iOS reads columns as C strings, so it would drop all text after a U+0000. */
function removeNullCharacters(text: string): string {
  return text.replaceAll("\0", "");
}
