import { strToU8, Zip, ZipDeflate, zipSync } from "fflate";
import { BackupError } from "@/lib/backup/backupError";
import { getBackupErrorMessage } from "@/lib/backup/backupErrorMessages";
import { MAX_BACKUP_ENTRY_COUNT, MAX_MANIFEST_BYTES, MAX_PHOTO_BYTES } from "@/lib/backup/backupLimits";
import { VERSION_1_ENTRIES, VERSION_1_PHOTOS } from "@/tests/fixtures/version1Entries";
import { BACKUP_DATE, inspectBackupBytes, readStoredLog, restoreBackupBytes } from "@/tests/support/backupSteps";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const [[PHOTO_NAME, PHOTO_BYTES]] = Object.entries(VERSION_1_PHOTOS);
const MANIFEST_PATH = "trug-backup.json";
const PHOTO_PATH = `photos/${PHOTO_NAME}`;
const MANIFEST = { format: "trug-backup", version: 1, createdAt: BACKUP_DATE, entries: VERSION_1_ENTRIES };
const FILES = { [MANIFEST_PATH]: strToU8(JSON.stringify(MANIFEST)), [PHOTO_PATH]: PHOTO_BYTES };
const RESTORED_LOG = { entries: VERSION_1_ENTRIES, photos: VERSION_1_PHOTOS };
const EMPTY_LOG = { entries: [], photos: {} };

/** Offsets of fields in a central directory record. */
const FIELD_OFFSETS = { flagsAndMethod: 8, size: 24, path: 46 };

let storage;

function renameFiles(getPath) {
  return Object.fromEntries(Object.entries(FILES).map(([path, bytes]) => [getPath(path), bytes]));
}

function zipWithManifestText(text) {
  return zipSync({ ...FILES, [MANIFEST_PATH]: strToU8(text) });
}

function zipWithManifest(overrides) {
  return zipWithManifestText(JSON.stringify({ ...MANIFEST, ...overrides }));
}

function zipWithDirectoryField(path, fieldName, value) {
  const bytes = Buffer.from(zipSync(FILES));
  bytes.writeUInt32LE(value, bytes.lastIndexOf(path) - FIELD_OFFSETS.path + FIELD_OFFSETS[fieldName]);
  return new Uint8Array(bytes);
}

/** Finder adds an enclosing directory and metadata files, deflates everything and writes data descriptors. */
function zipLikeFinder() {
  const metadataFiles = {
    "Siân’s log/": new Uint8Array(),
    "__MACOSX/Siân’s log/._trug-backup.json": strToU8("Mac OS X"),
  };
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries({ ...metadataFiles, ...renameFiles((name) => `Siân’s log/${name}`) })) {
    const stream = new ZipDeflate(path);
    zip.add(stream);
    stream.push(bytes, true);
  }
  zip.end();
  return new Uint8Array(Buffer.concat(chunks));
}

beforeEach(async () => {
  storage = await createMemoryStorage();
});

test.each([
  ["zipped again by Finder", zipLikeFinder()],
  ["with backslashes in its paths", zipSync(renameFiles((path) => `Backup/${path}`.replaceAll("/", "\\")))],
  ["with the manifest last", zipSync({ [PHOTO_PATH]: PHOTO_BYTES, ...FILES })],
  ["with unrelated files", zipSync({ ...FILES, "photos/Thumbs.db": PHOTO_BYTES, "photos/../../log.db": PHOTO_BYTES })],
  ["with paths that leave the archive", zipSync(renameFiles((path) => `../../${path}`))],
  ["whose manifest has a byte order mark", zipWithManifestText(`\ufeff${JSON.stringify(MANIFEST)}`)],
  ["whose manifest has unknown fields", zipWithManifest({ premium: true })],
])("a backup %s restores exactly its entries and photos", async (_, bytes) => {
  await restoreBackupBytes(storage, bytes);

  expect(await readStoredLog(storage)).toEqual(RESTORED_LOG);
});

test.each([
  ["a text file", "isn’t a Trug backup", strToU8("Date,Species\r\n2026-05-10,Dandelion")],
  ["an empty archive", "isn’t a Trug backup", zipSync({})],
  ["an archive without a manifest", "isn’t a Trug backup", zipSync({ [PHOTO_PATH]: PHOTO_BYTES })],
  ["a manifest of another format", "isn’t a Trug backup", zipWithManifest({ format: "other" })],
  ["a newer version", "newer version of Trug", zipWithManifest({ version: 2, entries: undefined })],
  ["a manifest that is not JSON", "can’t be read", zipWithManifestText("{")],
  ["a repeated id", "can’t be read", zipWithManifest({ entries: [...VERSION_1_ENTRIES, ...VERSION_1_ENTRIES] })],
  ["two backups in one archive", "more than one", zipSync({ ...FILES, ...renameFiles((path) => `old/${path}`) })],
  ["an encrypted archive", "password", zipWithDirectoryField(MANIFEST_PATH, "flagsAndMethod", 1)],
  ["LZMA compression", "compression", zipWithDirectoryField(MANIFEST_PATH, "flagsAndMethod", 14 << 16)],
  ["too many entries", "up to 100,000", zipWithManifest({ entries: Array(MAX_BACKUP_ENTRY_COUNT + 1).fill(null) })],
  ["an oversized manifest", "too large", zipWithDirectoryField(MANIFEST_PATH, "size", MAX_MANIFEST_BYTES + 1)],
  ["an oversized photo", "too large", zipWithDirectoryField(PHOTO_PATH, "size", MAX_PHOTO_BYTES + 1)],
  ["data that inflates past its declared size", "damaged", zipWithDirectoryField(MANIFEST_PATH, "size", 10)],
])('%s is refused with "%s" and changes nothing', async (_, expectedText, bytes) => {
  const message = await restoreBackupBytes(storage, bytes).catch(getBackupErrorMessage);

  expect(message).toContain(expectedText);
  expect(await readStoredLog(storage)).toEqual(EMPTY_LOG);
});

test.each([
  { id: "" },
  { foundOn: "2026-02-30" },
  { updatedAt: "2026-05-10T10:00:00+01:00" },
  { latitude: 91, longitude: 0 },
  { latitude: 51, longitude: null },
  { notes: null },
  { photoFileNames: [`../${PHOTO_NAME}`] },
])("an entry with %j is refused", async (overrides) => {
  const bytes = zipWithManifest({ entries: [buildLogEntry(overrides)] });

  await expect(inspectBackupBytes(storage, bytes)).rejects.toMatchObject({ code: "invalidManifest" });
});

test("a backup truncated at any length is reported as damaged", async () => {
  const bytes = zipSync(FILES);

  for (let length = 0; length < bytes.length; length += 1) {
    await expect(inspectBackupBytes(storage, bytes.slice(0, length))).rejects.toMatchObject({ code: "damaged" });
  }
});

async function clearStoredLog() {
  const { entries, photos } = await readStoredLog(storage);
  for (const entry of entries) await storage.logRepository.deleteEntry(entry.id);
  for (const fileName of Object.keys(photos)) await storage.fileService.photoDirectory.deleteFile(fileName);
}

/** Resolves to the log that the user was told to expect: nothing after a refusal, or no photo if it was reported missing. */
async function restoreAndPredictLog(bytes) {
  try {
    const { missingPhotoCount } = await inspectBackupBytes(storage, bytes);
    await restoreBackupBytes(storage, bytes);
    return missingPhotoCount > 0 ? { ...RESTORED_LOG, photos: {} } : RESTORED_LOG;
  } catch (error) {
    if (error instanceof BackupError) return EMPTY_LOG;
    throw error;
  }
}

test.each([0, 6])("no corrupted byte at compression level %i restores wrong data", async (level) => {
  const originalBytes = zipSync(FILES, { level });

  for (const index of originalBytes.keys()) {
    const bytes = originalBytes.slice();
    bytes[index] ^= 0xff;
    await clearStoredLog();

    const expectedLog = await restoreAndPredictLog(bytes);

    expect(await readStoredLog(storage)).toEqual(expectedLog);
  }
});

test("an unexpected error is described without its technical message", () => {
  expect(getBackupErrorMessage(new Error("ENOSPC"))).toMatch(/^That didn’t work\. .* try again\.$/);
});
