import * as fc from "fast-check";
import { listAllEntries } from "@/lib/export/listAllEntries";
import { createLogRepository } from "@/services/logRepository";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const fieldsArbitrary = fc.record({
  foundOn: fc.constantFrom("2025-10-26", "2026-03-29", "2026-05-10"),
  locationLabel: fc.option(fc.string({ minLength: 1 })),
  notes: fc.string({ unit: "grapheme" }),
  updatedAt: fc.constantFrom("2026-05-09T09:00:00.000Z", "2026-05-10T09:00:00.000Z", "2026-05-11T09:00:00.000Z"),
});

function selectEntry(model, index) {
  return [...model.entriesById.values()][index % model.entriesById.size];
}

async function saveEntry(model, storage, entry) {
  await storage.logRepository.saveEntry(entry);
  model.entriesById.set(entry.id, entry);
}

const ACTIONS = {
  async addEntry(model, storage, { fields }) {
    await saveEntry(model, storage, buildLogEntry(fields));
  },

  async editEntry(model, storage, { fields, index }) {
    const entry = selectEntry(model, index);
    if (entry) await saveEntry(model, storage, { ...entry, ...fields });
  },

  async deleteEntry(model, { logRepository }, { index }) {
    const entry = selectEntry(model, index);
    if (!entry) return;
    await logRepository.deleteEntry(entry.id);
    model.entriesById.delete(entry.id);
    model.deletedEntries.push(entry);
  },

  async undoDeletes(model, { logRepository }) {
    await logRepository.mergeEntries(model.deletedEntries);
    for (const entry of model.deletedEntries.splice(0)) model.entriesById.set(entry.id, entry);
  },

  async failWrites(model, { database, logRepository }, { fields, index }) {
    const entry = buildLogEntry({ ...selectEntry(model, index), ...fields });
    await database.execAsync("PRAGMA query_only = ON");
    await expect(logRepository.saveEntry(entry)).rejects.toThrow("readonly");
    await expect(logRepository.deleteEntry(entry.id)).rejects.toThrow("readonly");
    await expect(logRepository.mergeEntries(model.deletedEntries)).rejects.toThrow("readonly");
    await database.execAsync("PRAGMA query_only = OFF");
  },

  async relaunchApp(model, storage) {
    storage.logRepository = createLogRepository(async () => storage.database);
    model.deletedEntries = [];
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  fields: fieldsArbitrary,
  index: fc.nat(),
});

async function expectLogToMatchModel({ logRepository }, model) {
  const entries = await listAllEntries(logRepository);
  expect(entries).toHaveLength(model.entriesById.size);
  expect(new Map(entries.map((entry) => [entry.id, entry]))).toEqual(model.entriesById);
  expect(await logRepository.countEntries()).toBe(model.entriesById.size);
}

test("no sequence of add, edit, delete, undo, failed write and relaunch loses or duplicates an entry", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: "max" }), async (steps) => {
    const model = { entriesById: new Map(), deletedEntries: [] };
    const storage = await createMemoryStorage();
    for (const step of steps) {
      await ACTIONS[step.action](model, storage, step);
      await expectLogToMatchModel(storage, model);
    }
  });

  await fc.assert(property, { seed: 20260515, numRuns: 100 });
});
