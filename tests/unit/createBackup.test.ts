import { unzipSync } from "fflate";
import { MAX_PHOTO_BYTES } from "@/lib/backup/backupLimits";
import { createBackup } from "@/lib/backup/createBackup";
import { BACKUP_DATE, buildPhotoFileName, createBackupBytes } from "@/tests/support/backupSteps";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { failOnCall, INJECTED_FAILURE_MESSAGE } from "@/tests/support/failOnCall";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const [STORED_PHOTO, MISSING_PHOTO, UNREFERENCED_PHOTO] = [1, 2, 3].map(buildPhotoFileName);
const ENTRY = buildLogEntry({ photoFileNames: [STORED_PHOTO, MISSING_PHOTO] });

let storage;

beforeEach(async () => {
  storage = await createMemoryStorage([ENTRY], {
    [STORED_PHOTO]: Uint8Array.of(1),
    [UNREFERENCED_PHOTO]: Uint8Array.of(3),
  });
});

test("the result counts entries, photos and missing photos", async () => {
  const result = await createBackup({ ...storage, now: BACKUP_DATE });

  expect(result).toMatchObject({ entryCount: 1, photoCount: 1, missingPhotoCount: 1 });
});

test("the file is named for the local date and time", async () => {
  const { fileName } = await createBackup({ ...storage, now: new Date(2026, 4, 15, 0, 30, 5) });

  expect(fileName).toBe("trug-backup-2026-05-15-003005.zip");
});

test("the archive holds only the manifest and the referenced photos", async () => {
  const files = unzipSync(await createBackupBytes(storage));

  expect(Object.keys(files)).toEqual(["trug-backup.json", `photos/${STORED_PHOTO}`]);
});

test("the manifest holds the log and no other state", async () => {
  const files = unzipSync(await createBackupBytes(storage));

  const manifest = JSON.parse(new TextDecoder().decode(files["trug-backup.json"]));
  expect(manifest).toEqual({
    format: "trug-backup",
    version: 1,
    createdAt: BACKUP_DATE.toISOString(),
    entries: [ENTRY],
  });
});

test("progress rises to 1, and timers run between reports", async () => {
  const events = [];
  function onProgress(fraction) {
    events.push(fraction);
    setTimeout(() => events.push("timer"), 0);
  }

  await createBackup({ ...storage, now: BACKUP_DATE, onProgress });

  expect(events).toEqual([0.33, "timer", 0.66, "timer", 1, "timer"]);
});

test("a failed write leaves no partial archive", async () => {
  const { temporaryDirectory } = storage.fileService;
  failOnCall(temporaryDirectory, "appendToFile", 3);

  await expect(createBackupBytes(storage)).rejects.toThrow(INJECTED_FAILURE_MESSAGE);

  expect(await temporaryDirectory.listFileNames()).toEqual([]);
});

test("a photo that a restore would refuse fails the backup", async () => {
  await storage.fileService.photoDirectory.writeFile(STORED_PHOTO, new Uint8Array(MAX_PHOTO_BYTES + 1));

  await expect(createBackupBytes(storage)).rejects.toMatchObject({ code: "tooLarge" });
});

test("an entry that a restore would refuse fails the backup", async () => {
  await storage.logRepository.saveEntry(buildLogEntry({ foundOn: "yesterday" }));

  await expect(createBackupBytes(storage)).rejects.toMatchObject({ code: "invalidManifest" });
});
