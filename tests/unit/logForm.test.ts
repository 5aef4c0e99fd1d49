import { createBlankFormValues, toEntryFields, toFormValues, validateLogForm } from "@/lib/logForm";
import { saveLogEntry } from "@/lib/saveLogEntry";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const NOW = new Date("2026-05-15T12:00:00");
const VALID_VALUES = createBlankFormValues("2026-05-15", "dandelion");

test("length is counted in code points", () => {
  expect(validateLogForm({ ...VALID_VALUES, locationLabel: "🌿".repeat(80) }, NOW)).toEqual({});
});

test("length is counted after trimming", () => {
  expect(validateLogForm({ ...VALID_VALUES, notes: ` ${"a".repeat(2000)}\n` }, NOW)).toEqual({});
});

test("an unchanged stored date passes even if it is in the future", () => {
  expect(validateLogForm({ ...VALID_VALUES, foundOn: "2026-05-16" }, NOW, "2026-05-16")).toEqual({});
});

test("a blank label is stored as null", () => {
  expect(toEntryFields({ ...VALID_VALUES, locationLabel: "  " }).locationLabel).toBeNull();
});

test("an edit moves updatedAt forward even if the clock went back", async () => {
  const entry = buildLogEntry({ updatedAt: "2026-06-01T00:00:00.000Z" });
  const { logRepository } = await createMemoryStorage([entry]);

  await saveLogEntry(logRepository, { entryId: entry.id, values: toFormValues(entry), isPremium: false, now: NOW });

  expect(await logRepository.getEntry(entry.id)).toMatchObject({ updatedAt: "2026-06-01T00:00:00.001Z" });
});
