import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDatabase } from "@/services/sqlDatabase";

const DATABASE_FILE_NAME = "log.db";

export function openDeviceDatabase(): Promise<SqlDatabase> {
  // Android otherwise shares one native handle between wrappers and closes it when any of them is garbage-collected.
  return openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
}
