import type { LogEntry, LogRepository } from "@/lib/logTypes";
import { foldText } from "@/lib/textFolding";
import {
  type LogEntryRow,
  parseEntryRow,
  SELECT_ENTRIES_SQL,
  serializeEntries,
  UPSERT_ENTRIES_SQL,
} from "@/services/logEntryRows";
import { migrateDatabase } from "@/services/logMigrations";
import { buildQueryCondition, type SqlCondition } from "@/services/logQueryCondition";
import type { SqlDatabase, SqlValue } from "@/services/sqlDatabase";

/** Recent labels come from this many of the latest labelled entries, which bounds the cost of the query. */
const RECENT_LABEL_ROW_COUNT = 60;

export function createLogRepository(openDatabase: () => Promise<SqlDatabase>): LogRepository {
  const getConnection = createLazyConnection(openDatabase);

  async function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return (await getConnection()).getAllAsync<Row>(sql, parameters);
  }

  async function runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await (await getConnection()).runAsync(sql, parameters);
  }

  async function selectEntries(condition: SqlCondition, limit: number): Promise<LogEntry[]> {
    const rows = await selectRows<LogEntryRow>(
      `${SELECT_ENTRIES_SQL} WHERE ${condition.sql} ORDER BY found_on DESC, created_at DESC, id DESC LIMIT ?`,
      [...condition.parameters, limit],
    );
    return rows.map(parseEntryRow);
  }

  return {
    listEntries(query) {
      return selectEntries(buildQueryCondition(query), query.limit);
    },

    listEntriesInMonth({ month, beforeYear, limit }) {
      const parameters = [String(month).padStart(2, "0"), `${beforeYear}-01-01`];
      return selectEntries({ sql: "substr(found_on, 6, 2) = ? AND found_on < ?", parameters }, limit);
    },

    async listRecentLocationLabels(limit) {
      const rows = await selectRows<{ label: string }>(
        `SELECT location_label AS label FROM log_entries WHERE location_label IS NOT NULL
         ORDER BY created_at DESC, found_on DESC LIMIT ?`,
        [RECENT_LABEL_ROW_COUNT],
      );
      return removeDuplicateLabels(rows.map((row) => row.label)).slice(0, limit);
    },

    async listPhotoFileNames() {
      const rows = await selectRows<{ value: string }>(
        "SELECT DISTINCT value FROM log_entries, json_each(photo_file_names) WHERE photo_file_names <> '[]'",
      );
      return rows.map((row) => row.value);
    },

    async getUpdatedAtById() {
      const rows = await selectRows<{ id: string; updated_at: string }>("SELECT id, updated_at FROM log_entries");
      return new Map(rows.map((row) => [row.id, row.updated_at]));
    },

    async getEntry(id) {
      const [entry] = await selectEntries({ sql: "id = ?", parameters: [id] }, 1);
      return entry ?? null;
    },

    async countEntries() {
      const [row] = await selectRows<{ entry_count: number }>("SELECT entry_count FROM log_statistics");
      return row.entry_count;
    },

    saveEntry(entry) {
      return runStatement(UPSERT_ENTRIES_SQL, [serializeEntries([entry])]);
    },

    mergeEntries(entries) {
      const sql = `${UPSERT_ENTRIES_SQL} WHERE excluded.updated_at > log_entries.updated_at`;
      return runStatement(sql, [serializeEntries(entries)]);
    },

    deleteEntry(id) {
      return runStatement("DELETE FROM log_entries WHERE id = ?", [id]);
    },
  };
}

/** Concurrent calls share one attempt to open and migrate. After a failure, the next call repeats the failed step. */
function createLazyConnection(openDatabase: () => Promise<SqlDatabase>): () => Promise<SqlDatabase> {
  let database: SqlDatabase | undefined;
  let connectionPromise: Promise<SqlDatabase> | undefined;

  async function openConnection(): Promise<SqlDatabase> {
    database ??= await openDatabase();
    await migrateDatabase(database);
    return database;
  }

  return () => {
    connectionPromise ??= openConnection().catch((error: unknown) => {
      connectionPromise = undefined;
      throw error;
    });
    return connectionPromise;
  };
}

/** Keeps the first spelling of labels that differ only in case or accents. */
function removeDuplicateLabels(labels: string[]): string[] {
  const foldedLabels = labels.map(foldText);
  return labels.filter((_, index) => foldedLabels.indexOf(foldedLabels[index]) === index);
}
