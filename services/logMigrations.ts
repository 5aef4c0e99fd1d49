import type { SqlDatabase } from "@/services/sqlDatabase";

const BUSY_TIMEOUT_MS = 5000;

/** The migration at index N upgrades schema version N to N + 1. Append new ones; never edit an existing one. */
const MIGRATIONS = [
  // The primary key stores rows in list order, so paging and searching read the table sequentially.
  `CREATE TABLE log_entries (
    id TEXT NOT NULL UNIQUE,
    species_id TEXT NOT NULL,
    found_on TEXT NOT NULL,
    search_text TEXT NOT NULL,
    location_label TEXT,
    latitude REAL,
    longitude REAL,
    accuracy_meters REAL,
    notes TEXT NOT NULL,
    photo_file_names TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (found_on, created_at, id),
    CHECK ((latitude IS NULL) = (longitude IS NULL))
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX log_entries_by_species ON log_entries (species_id, found_on, created_at, id);
  CREATE INDEX log_entries_by_month ON log_entries (substr(found_on, 6, 2), found_on, created_at, id);
  CREATE INDEX log_entries_with_label ON log_entries (created_at, found_on, location_label)
    WHERE location_label IS NOT NULL;
  CREATE INDEX log_entries_with_photos ON log_entries (photo_file_names) WHERE photo_file_names <> '[]';

  -- count(*) scans a whole index, so triggers maintain the count.
  CREATE TABLE log_statistics (entry_count INTEGER NOT NULL) STRICT;
  INSERT INTO log_statistics VALUES (0);
  CREATE TRIGGER increment_entry_count AFTER INSERT ON log_entries
    BEGIN UPDATE log_statistics SET entry_count = entry_count + 1; END;
  CREATE TRIGGER decrement_entry_count AFTER DELETE ON log_entries
    BEGIN UPDATE log_statistics SET entry_count = entry_count - 1; END;`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Configures the connection and upgrades the schema. Rejects without writing if the schema is newer than this build. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  const storedVersion = await getSchemaVersion(database);
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(`Database schema version ${storedVersion} is newer than the supported version ${SCHEMA_VERSION}`);
  }
  await database.execAsync("PRAGMA journal_mode = WAL");
  if (storedVersion < SCHEMA_VERSION) await applyMigrations(database, MIGRATIONS.slice(storedVersion));
}

async function getSchemaVersion(database: SqlDatabase): Promise<number> {
  const [row] = await database.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  return row.user_version;
}

async function applyMigrations(database: SqlDatabase, migrations: string[]): Promise<void> {
  try {
    await database.execAsync("BEGIN IMMEDIATE");
    for (const migration of migrations) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    await database.execAsync("COMMIT");
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it may on a full disk.
    await database.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
