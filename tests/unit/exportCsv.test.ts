import { parse } from "papaparse";
import { exportCsv } from "@/lib/export/exportCsv";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const CATALOGUE = [{ id: "dandelion", commonName: "Dandelion", scientificName: "Taraxacum officinale" }];
const LOCATION = { locationLabel: "Canal path", latitude: 51.39284, longitude: -2.33445, accuracyMeters: 8 };

async function exportEntry(overrides, includeLocations = true) {
  const storage = await createMemoryStorage([buildLogEntry(overrides)]);
  const result = await exportCsv({ ...storage, catalogue: CATALOGUE, includeLocations, now: new Date(2026, 4, 15, 9) });
  const text = Buffer.from(await storage.fileService.temporaryDirectory.readFile(result.fileName)).toString();
  return { result, text, row: parse(text, { header: true }).data[0] };
}

test("the result names the file and counts its entries", async () => {
  const { result } = await exportEntry({});

  expect(result).toEqual({ fileName: "trug-finds-2026-05-15-090000.csv", entryCount: 1 });
});

test("the file starts with a byte order mark, which Excel needs to read UTF-8", async () => {
  const { text } = await exportEntry({});

  expect(text).toMatch(/^\ufeffDate,/);
});

test("locations are left out unless they are switched on", async () => {
  const { text } = await exportEntry({ ...LOCATION, notes: "Plenty" }, false);

  expect(text.slice(1).split("\r\n")).toEqual([
    "Date,Species,Scientific name,Notes,Photos",
    "2026-05-10,Dandelion,Taraxacum officinale,Plenty,0",
  ]);
});

test("locations are written with a negative longitude as a number", async () => {
  const { text } = await exportEntry(LOCATION);

  expect(text).toContain(",Canal path,51.39284,-2.33445,8,ST 7682 6603,");
});

test("a position outside Great Britain has coordinates but no grid reference", async () => {
  const { row } = await exportEntry({ latitude: 45, longitude: 0 });

  expect(row).toMatchObject({ Latitude: "45", Longitude: "0", "Grid reference": "" });
});

test("accents, emoji, quotes, commas and line breaks stay intact", async () => {
  const notes = 'Siân said "yes", twice 🌿\nSecond line\r\nThird line';

  const { row } = await exportEntry({ notes });

  expect(row.Notes).toBe(notes);
});

test.each(["=1+1", "+44 1225", "-2.5", "@home", "\t=1+1", "=1+1\nSecond line"])("%j stays text", async (text) => {
  const { row } = await exportEntry({ locationLabel: text, notes: text });

  expect(row).toMatchObject({ Place: `'${text}`, Notes: `'${text}` });
});

test("a species that is not in the catalogue is named as unknown", async () => {
  const { row } = await exportEntry({ speciesId: "removed-species" });

  expect(row).toMatchObject({ Species: "Unknown species", "Scientific name": "" });
});
