import * as fc from "fast-check";
import { readFileSync } from "node:fs";
import { MAX_LOCATION_LABEL_LENGTH, MAX_NOTES_LENGTH, MAX_PHOTO_COUNT } from "@/lib/logLimits";
import { VERSION_1_ENTRIES, VERSION_1_PHOTOS } from "@/tests/fixtures/version1Entries";
import { createBackupBytes, readStoredLog, restoreBackupBytes } from "@/tests/support/backupSteps";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const ZIP_SIGNATURES = ["PK\x01\x02", "PK\x03\x04", "PK\x05\x06", "PK\x06\x07", "PK\x07\x08"].map((text) => [
  ...Buffer.from(text),
]);

const photoArbitrary = fc.tuple(
  fc.uuid().map((id) => `${id}.jpg`),
  fc
    .array(fc.oneof(fc.array(fc.nat(255)), fc.constantFrom(...ZIP_SIGNATURES)))
    .map((chunks) => Uint8Array.from(chunks.flat())),
);
const timestampArbitrary = fc
  .date({ min: new Date("1970-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const createDegreesArbitrary = (limit) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
const positionArbitrary = fc.record({
  latitude: createDegreesArbitrary(90),
  longitude: createDegreesArbitrary(180),
  accuracyMeters: fc.option(fc.double({ min: 0.1, max: 10_000, noNaN: true })),
});
const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "binary" })).filter((text) => !text.includes("\0"));
const entryArbitrary = fc.record({
  id: fc.uuid(),
  speciesId: fc.constantFrom("sloe", "removed-species"),
  foundOn: timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
  locationLabel: fc.option(textArbitrary),
  notes: textArbitrary,
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  position: fc.option(positionArbitrary),
  photos: fc.array(photoArbitrary, { maxLength: MAX_PHOTO_COUNT }),
});

async function restoreToEmptyLog(bytes) {
  const storage = await createMemoryStorage();
  await restoreBackupBytes(storage, bytes);
  return readStoredLog(storage);
}

test("backup then restore returns every field and every photo byte", async () => {
  const property = fc.asyncProperty(
    fc.uniqueArray(entryArbitrary, { selector: (sample) => sample.id }),
    async (samples) => {
      const entries = samples.map(({ position, photos, ...fields }) =>
        buildLogEntry({ ...fields, ...position, photoFileNames: photos.map(([name]) => name) }),
      );
      const photos = Object.fromEntries(samples.flatMap((sample) => sample.photos));

      const restoredLog = await restoreToEmptyLog(await createBackupBytes(await createMemoryStorage(entries, photos)));

      expect(new Set(restoredLog.entries)).toEqual(new Set(entries));
      expect(restoredLog.photos).toEqual(photos);
    },
  );

  await fc.assert(property, { seed: 20260515, numRuns: 100 });
});

test("many entries with the longest text that the editor allows are restored", async () => {
  const emojiArbitrary = fc.integer({ min: 0x1f300, max: 0x1f5ff }).map((codePoint) => String.fromCodePoint(codePoint));
  const notesArbitrary = fc.string({ unit: emojiArbitrary, minLength: MAX_NOTES_LENGTH, maxLength: MAX_NOTES_LENGTH });
  const locationLabel = "🌿".repeat(MAX_LOCATION_LABEL_LENGTH);
  const entries = fc
    .sample(notesArbitrary, { seed: 1, numRuns: 50 })
    .map((notes) => buildLogEntry({ locationLabel, notes }));

  const restoredLog = await restoreToEmptyLog(await createBackupBytes(await createMemoryStorage(entries)));

  expect(restoredLog.entries).toEqual(entries.reverse());
});

test.each([
  ["a version 1 backup", "backup-v1.zip"],
  ["a version 1 backup zipped again as ZIP64 by Info-ZIP", "backup-v1-zip64.zip"],
])("%s restores whole", async (_, fileName) => {
  const bytes = new Uint8Array(readFileSync(require.resolve(`@/tests/fixtures/${fileName}`)));

  expect(await restoreToEmptyLog(bytes)).toEqual({ entries: VERSION_1_ENTRIES, photos: VERSION_1_PHOTOS });
});
