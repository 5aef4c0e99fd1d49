import { readFileSync } from "node:fs";
import { listAllEntries } from "@/lib/export/listAllEntries";
import { migrateDatabase, SCHEMA_VERSION } from "@/services/logMigrations";
import { createLogRepository } from "@/services/logRepository";
import { VERSION_1_ENTRIES } from "@/tests/fixtures/version1Entries";
import { failOnCall, INJECTED_FAILURE_MESSAGE } from "@/tests/support/failOnCall";
import { createMemoryDatabase } from "@/tests/support/memoryDatabase";

const VERSION_1_DUMP = readFileSync(require.resolve("@/tests/fixtures/log-v1.sql"), "utf8");

let database;
let openDatabase;
let logRepository;

function readSchema(sourceDatabase) {
  return sourceDatabase.getAllAsync("SELECT name, sql FROM sqlite_schema ORDER BY name", []);
}

beforeEach(async () => {
  database = await createMemoryDatabase();
  openDatabase = jest.fn(async () => database);
  logRepository = createLogRepository(openDatabase);
});

test("the database is not opened before the first call", () => {
  expect(openDatabase).not.toHaveBeenCalled();
});

test("concurrent first calls open the database once", async () => {
  await Promise.all([logRepository.countEntries(), listAllEntries(logRepository)]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test("the connection uses WAL", async () => {
  await migrateDatabase(database);

  expect(await database.getAllAsync("PRAGMA journal_mode", [])).toEqual([{ journal_mode: "wal" }]);
});

test("the connection has a busy timeout", async () => {
  await migrateDatabase(database);

  expect(await database.getAllAsync("PRAGMA busy_timeout", [])).toEqual([{ timeout: 5000 }]);
});

test("a failed open is retried by the next call", async () => {
  openDatabase.mockRejectedValueOnce(new Error("unable to open database file"));
  await expect(logRepository.countEntries()).rejects.toThrow("unable to open");

  expect(await logRepository.countEntries()).toBe(0);
});

test.each([1, 2, 3, 4, 5, 6])(
  "a migration that fails at statement %i is rolled back and retried",
  async (callNumber) => {
    failOnCall(database, "execAsync", callNumber);

    await expect(logRepository.countEntries()).rejects.toThrow(INJECTED_FAILURE_MESSAGE);

    expect(await readSchema(database)).toEqual([]);
    expect(await logRepository.countEntries()).toBe(0);
  },
);

test("a version 1 database opens whole", async () => {
  await database.execAsync(VERSION_1_DUMP);

  expect(await listAllEntries(logRepository)).toEqual(VERSION_1_ENTRIES);
  expect(await logRepository.countEntries()).toBe(VERSION_1_ENTRIES.length);
});

test("a version 1 database migrates to the same schema as a new one", async () => {
  const newDatabase = await createMemoryDatabase();
  await database.execAsync(VERSION_1_DUMP);

  await Promise.all([migrateDatabase(database), migrateDatabase(newDatabase)]);

  expect(await readSchema(database)).toEqual(await readSchema(newDatabase));
});

test("a newer schema is refused and left untouched", async () => {
  await database.execAsync(`${VERSION_1_DUMP} PRAGMA user_version = ${SCHEMA_VERSION + 1};`);

  await expect(logRepository.deleteEntry(VERSION_1_ENTRIES[0].id)).rejects.toThrow("newer than the supported version");

  expect(await database.getAllAsync("SELECT id FROM log_entries", [])).toHaveLength(VERSION_1_ENTRIES.length);
  expect(await database.getAllAsync("PRAGMA user_version", [])).toEqual([{ user_version: SCHEMA_VERSION + 1 }]);
});
