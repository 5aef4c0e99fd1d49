import { listAllEntries } from "@/lib/export/listAllEntries";
import { VERSION_1_ENTRIES } from "@/tests/fixtures/version1Entries";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

let logRepository;

beforeEach(async () => {
  ({ logRepository } = await createMemoryStorage());
});

describe("saving", () => {
  test("stores every field", async () => {
    const [entry] = VERSION_1_ENTRIES;

    await logRepository.saveEntry(entry);

    expect(await logRepository.getEntry(entry.id)).toEqual(entry);
  });

  test("replaces every field of the entry with the same id, even if the clock has gone back", async () => {
    const [entry] = VERSION_1_ENTRIES;
    await logRepository.saveEntry(buildLogEntry({ id: entry.id, updatedAt: "2030-01-01T00:00:00.000Z" }));

    await logRepository.saveEntry(entry);

    expect(await listAllEntries(logRepository)).toEqual([entry]);
  });

  test.each(["'); DROP TABLE log_entries; --", '{"a": [1]}', "007", "null", "back\\slash\r\n\u0007"])(
    "keeps %j as text",
    async (text) => {
      const entry = buildLogEntry({ locationLabel: text, notes: text });

      await logRepository.saveEntry(entry);

      expect(await logRepository.getEntry(entry.id)).toEqual(entry);
    },
  );

  test("keeps the text after a null character", async () => {
    const entry = buildLogEntry({ notes: "before\0 after" });

    await logRepository.saveEntry(entry);

    expect(await logRepository.getEntry(entry.id)).toMatchObject({ notes: "before after" });
  });
});

describe("merging", () => {
  test.each([
    ["later", "2026-05-10T09:00:00.001Z", "merged"],
    ["equal", "2026-05-10T09:00:00.000Z", "stored"],
    ["earlier", "2026-05-10T08:59:59.999Z", "stored"],
  ])("an entry whose updatedAt is %s (%s) leaves the %s version", async (_, updatedAt, expectedNotes) => {
    const entry = buildLogEntry({ notes: "stored", updatedAt: "2026-05-10T09:00:00.000Z" });
    await logRepository.saveEntry(entry);

    await logRepository.mergeEntries([{ ...entry, notes: "merged", updatedAt }]);

    expect(await listAllEntries(logRepository)).toMatchObject([{ notes: expectedNotes }]);
  });

  test("stores nothing if one entry violates a constraint", async () => {
    const entries = [buildLogEntry(), buildLogEntry({ latitude: 51, longitude: null })];

    await expect(logRepository.mergeEntries(entries)).rejects.toThrow("CHECK constraint failed");

    expect(await listAllEntries(logRepository)).toEqual([]);
    expect(await logRepository.countEntries()).toBe(0);
  });
});

test("deleting removes only the entry with that id", async () => {
  const [deletedEntry, keptEntry] = [buildLogEntry(), buildLogEntry()];
  await logRepository.mergeEntries([deletedEntry, keptEntry]);

  await logRepository.deleteEntry(deletedEntry.id);

  expect(await listAllEntries(logRepository)).toEqual([keptEntry]);
});

test("an unknown id gives no entry", async () => {
  expect(await logRepository.getEntry("unknown")).toBeNull();
});
