import * as fc from "fast-check";

import { listAllEntries } from "@/lib/export/listAllEntries";
import { createBlankFormValues } from "@/lib/logForm";
import { saveLogEntry } from "@/lib/saveLogEntry";
import { createLogRepository } from "@/services/logRepository";
import { createUndoStore } from "@/stores/undoStore";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const trimText = (text) => text.trim();

const fieldsArbitrary = fc.record({
  foundOn: fc.constantFrom("2025-10-26", "2026-03-29", "2026-05-10"),
  locationLabel: fc.string().map(trimText).filter(Boolean),
  notes: fc.string({ unit: "grapheme" }).map(trimText),
});

function selectEntryId(model, index) {
  return [...model.fieldsById.keys()][index % model.fieldsById.size];
}

function saveFields({ logRepository }, entryId, fields) {
  const values = { ...createBlankFormValues(fields.foundOn, "dandelion"), ...fields };
  return saveLogEntry(logRepository, { entryId, values, isPremium: true, now: new Date("2026-05-15T12:00:00Z") });
}

const ACTIONS = {
  async addEntry(model, system, { fields }) {
    const { id } = buildLogEntry();
    await saveFields(system, id, fields);
    model.fieldsById.set(id, fields);
  },

  async editEntry(model, system, { fields, index }) {
    const id = selectEntryId(model, index);
    if (!id) return;
    await saveFields(system, id, fields);
    model.fieldsById.set(id, fields);
  },

  async deleteEntry(model, { logRepository, undoStore }, { index }) {
    const id = selectEntryId(model, index);
    if (!id) return;
    undoStore.getState().addDeletedEntries([await logRepository.getEntry(id)]);
    await logRepository.deleteEntry(id);
    model.deletedFieldsById.set(id, model.fieldsById.get(id));
    model.fieldsById.delete(id);
  },

  async undoDeletions(model, { logRepository, undoStore }) {
    await logRepository.mergeEntries(undoStore.getState().deletedEntries);
    undoStore.getState().clearDeletedEntries();
    model.fieldsById = new Map([...model.fieldsById, ...model.deletedFieldsById]);
    model.deletedFieldsById.clear();
  },

  async failWrites(model, system, { fields, index }) {
    const { database, logRepository, undoStore } = system;
    const id = selectEntryId(model, index) ?? buildLogEntry().id;
    await database.execAsync("PRAGMA query_only = ON");
    await expect(saveFields(system, id, fields)).rejects.toThrow("readonly");
    await expect(logRepository.deleteEntry(id)).rejects.toThrow("readonly");
    await expect(logRepository.mergeEntries(undoStore.getState().deletedEntries)).rejects.toThrow("readonly");
    await database.execAsync("PRAGMA query_only = OFF");
  },

  async relaunchApp(model, system) {
    system.logRepository = createLogRepository(async () => system.database);
    system.undoStore = createUndoStore();
    model.deletedFieldsById.clear();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  fields: fieldsArbitrary,
  index: fc.nat(),
});

async function expectLogToMatchModel({ logRepository }, { fieldsById }) {
  const entries = await listAllEntries(logRepository);
  expect(entries).toHaveLength(fieldsById.size);
  expect(
    new Map(entries.map(({ id, foundOn, locationLabel, notes }) => [id, { foundOn, locationLabel, notes }])),
  ).toEqual(fieldsById);
  expect(await logRepository.countEntries()).toBe(fieldsById.size);
}

test("no sequence of add, edit, delete, undo, failed write and relaunch loses or duplicates an entry", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: "max" }), async (steps) => {
    const model = { fieldsById: new Map(), deletedFieldsById: new Map() };
    const system = { ...(await createMemoryStorage()), undoStore: createUndoStore() };
    for (const step of steps) {
      await ACTIONS[step.action](model, system, step);
      await expectLogToMatchModel(system, model);
    }
  });

  await fc.assert(property, { seed: 20260515, numRuns: 100 });
});
