export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the log uses. */
export type SqlDatabase = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
};
