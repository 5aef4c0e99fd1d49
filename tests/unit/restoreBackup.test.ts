import { restoreBackup } from "@/lib/backup/restoreBackup";
import {
  BACKUP_DATE,
  buildPhotoFileName,
  createBackupBytes,
  inspectBackupBytes,
  readStoredLog,
  restoreBackupBytes,
} from "@/tests/support/backupSteps";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { failOnCall, INJECTED_FAILURE_MESSAGE } from "@/tests/support/failOnCall";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const LATER_TIMESTAMP = "2026-05-12T09:00:00.000Z";
const [NEW_PHOTO, ADDED_PHOTO, SHARED_PHOTO, REMOVED_PHOTO, MISSING_PHOTO] = [1, 2, 3, 4, 5].map(buildPhotoFileName);

const NEW_ENTRY = buildLogEntry({ id: "d", photoFileNames: [NEW_PHOTO, MISSING_PHOTO] });
const ENTRY_EDITED_IN_BACKUP = buildLogEntry({
  id: "c",
  photoFileNames: [SHARED_PHOTO, ADDED_PHOTO],
  updatedAt: LATER_TIMESTAMP,
});
const ENTRY_EDITED_ON_DEVICE = buildLogEntry({ id: "b", notes: "Edited", updatedAt: LATER_TIMESTAMP });
const DEVICE_ONLY_ENTRY = buildLogEntry({ id: "a" });

let backupBytes;
let storage;

function buildPhotos(fileNames) {
  return Object.fromEntries(fileNames.map((name) => [name, Uint8Array.from(Buffer.from(name))]));
}

beforeEach(async () => {
  const source = await createMemoryStorage(
    [NEW_ENTRY, ENTRY_EDITED_IN_BACKUP, buildLogEntry({ id: "b", photoFileNames: [REMOVED_PHOTO] })],
    buildPhotos([NEW_PHOTO, ADDED_PHOTO, SHARED_PHOTO, REMOVED_PHOTO]),
  );
  backupBytes = await createBackupBytes(source);
  storage = await createMemoryStorage(
    [buildLogEntry({ id: "c", photoFileNames: [SHARED_PHOTO] }), ENTRY_EDITED_ON_DEVICE, DEVICE_ONLY_ENTRY],
    buildPhotos([SHARED_PHOTO]),
  );
});

test("the preview says what the backup holds and what would change", async () => {
  expect(await inspectBackupBytes(storage, backupBytes)).toMatchObject({
    createdAt: BACKUP_DATE.toISOString(),
    entryCount: 3,
    photoCount: 4,
    missingPhotoCount: 1,
    newEntryCount: 1,
    updatedEntryCount: 1,
  });
});

test("inspecting writes nothing", async () => {
  const originalLog = await readStoredLog(storage);

  await inspectBackupBytes(storage, backupBytes);

  expect(await readStoredLog(storage)).toEqual(originalLog);
});

test("the later version of each entry wins, with only the photos that it references", async () => {
  await restoreBackupBytes(storage, backupBytes);

  expect(await readStoredLog(storage)).toEqual({
    entries: [NEW_ENTRY, ENTRY_EDITED_IN_BACKUP, ENTRY_EDITED_ON_DEVICE, DEVICE_ONLY_ENTRY],
    photos: buildPhotos([NEW_PHOTO, ADDED_PHOTO, SHARED_PHOTO]),
  });
});

test("restoring twice changes nothing", async () => {
  await restoreBackupBytes(storage, backupBytes);
  const restoredLog = await readStoredLog(storage);

  await restoreBackupBytes(storage, backupBytes);

  expect(await readStoredLog(storage)).toEqual(restoredLog);
});

test("a lost photo of an unchanged entry is recovered", async () => {
  const { photoDirectory } = storage.fileService;
  await restoreBackupBytes(storage, backupBytes);
  await photoDirectory.deleteFile(NEW_PHOTO);

  await restoreBackupBytes(storage, backupBytes);

  expect(await photoDirectory.listFileNames()).toContain(NEW_PHOTO);
});

test("an edit made after the preview is kept", async () => {
  const preview = await inspectBackupBytes(storage, backupBytes);
  const editedEntry = buildLogEntry({ id: "c", updatedAt: "2026-06-01T09:00:00.000Z" });
  await storage.logRepository.saveEntry(editedEntry);

  await restoreBackup({ ...storage, preview });

  expect(await storage.logRepository.getEntry("c")).toEqual(editedEntry);
});

test("progress rises to 1", async () => {
  const preview = await inspectBackupBytes(storage, backupBytes);
  const onProgress = jest.fn();

  await restoreBackup({ ...storage, preview, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.33, 0.66, 1]);
});

describe("a failed restore leaves the log as it was", () => {
  test.each([
    ["reading the stored timestamps", "database", "getAllAsync", 1],
    ["reading the stored photo names", "database", "getAllAsync", 2],
    ["listing the photo directory", "photoDirectory", "listFileNames", 1],
    ["reading the first photo's header", "file", "readBytes", 1],
    ["reading the first photo", "file", "readBytes", 2],
    ["writing the first photo", "photoDirectory", "writeFile", 1],
    ["reading the last photo's header", "file", "readBytes", 3],
    ["reading the last photo", "file", "readBytes", 4],
    ["writing the last photo", "photoDirectory", "writeFile", 2],
    ["writing the entries", "database", "runAsync", 1],
  ])("when %s fails", async (_, targetName, methodName, callNumber) => {
    const originalLog = await readStoredLog(storage);
    const preview = await inspectBackupBytes(storage, backupBytes);
    const targets = { ...storage, ...storage.fileService, file: preview.archive.file };
    failOnCall(targets[targetName], methodName, callNumber);

    await expect(restoreBackup({ ...storage, preview })).rejects.toThrow(INJECTED_FAILURE_MESSAGE);

    expect(await readStoredLog(storage)).toEqual(originalLog);
  });

  test("when SQLite fails after writing some of the entries", async () => {
    const originalLog = await readStoredLog(storage);
    await storage.database.execAsync(
      "CREATE TRIGGER fail_update BEFORE UPDATE ON log_entries BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );

    await expect(restoreBackupBytes(storage, backupBytes)).rejects.toThrow("disk is full");

    expect(await readStoredLog(storage)).toEqual(originalLog);
  });
});
