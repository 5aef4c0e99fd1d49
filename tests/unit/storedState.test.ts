import { listDrafts } from "@/lib/logDrafts";
import { loadStoredState } from "@/lib/storedState";
import VERSION_1_FIELDS from "@/tests/fixtures/settings-v1.json";
import { createMemoryKeyValueStorage } from "@/tests/support/memoryKeyValueStorage";

const DEFAULT_STATE = {
  safetyAcknowledgedAt: null,
  highContrast: false,
  lastBackupAt: null,
  entitlementCache: null,
  appUserId: "new-id",
};
const { "logDraft:7c0e6f0a-3b1d-4c55-9a55-0d5f1c2b7e11": VERSION_1_DRAFT, ...VERSION_1_STATE } = VERSION_1_FIELDS;

async function loadState(storage) {
  const writeField = jest.fn();
  return { state: await loadStoredState({ storage, writeField, createUuid: () => "new-id" }), writeField };
}

function createUnreadableStorage() {
  return { getItem: () => Promise.reject(new Error("EIO")) };
}

test("version 1 settings load whole", async () => {
  const { state } = await loadState(createMemoryKeyValueStorage(VERSION_1_FIELDS));

  expect(state).toEqual(VERSION_1_STATE);
});

test("a version 1 draft loads whole", async () => {
  expect(await listDrafts(createMemoryKeyValueStorage(VERSION_1_FIELDS))).toEqual([VERSION_1_DRAFT]);
});

test("a malformed draft does not hide another", async () => {
  const storage = createMemoryKeyValueStorage({ ...VERSION_1_FIELDS, "logDraft:malformed": { values: 1 } });

  expect(await listDrafts(storage)).toHaveLength(1);
});

test("the first launch stores only a new anonymous id", async () => {
  const { writeField } = await loadState(createMemoryKeyValueStorage());

  expect(writeField.mock.calls).toEqual([["appUserId", "new-id"]]);
});

test("a failed read gives the defaults", async () => {
  const { state } = await loadState(createUnreadableStorage());

  expect(state).toEqual(DEFAULT_STATE);
});

test("defaults after a failed read are not written back", async () => {
  const { writeField } = await loadState(createUnreadableStorage());

  expect(writeField).not.toHaveBeenCalled();
});

test("a malformed field does not affect the others", async () => {
  const storage = createMemoryKeyValueStorage(VERSION_1_FIELDS);
  await storage.setItem("entitlementCache", "{");

  const { state } = await loadState(storage);

  expect(state).toEqual({ ...VERSION_1_STATE, entitlementCache: null });
});
