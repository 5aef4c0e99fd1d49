import initSqlJs from "sql.js";
import type { SqlDatabase, SqlValue } from "@/services/sqlDatabase";

/** Creates an empty SQLite database. The first call loads WebAssembly, so make it before installing fake timers. */
export async function createMemoryDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();

  async function executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const rows: Row[] = [];
    database.each(
      sql,
      parameters,
      (row) => rows.push(row as Row),
      () => undefined,
    );
    return rows;
  }

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    runAsync: executeStatement,
    getAllAsync: executeStatement,
  };
}
