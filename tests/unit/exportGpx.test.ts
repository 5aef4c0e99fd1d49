import { exportGpx } from "@/lib/export/exportGpx";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

const OPTIONS = { catalogue: [{ id: "dandelion", commonName: "Dandelion" }], now: new Date("2026-05-15T10:00:00Z") };

async function exportWaypoint(overrides) {
  const storage = await createMemoryStorage([buildLogEntry({ latitude: 51.5, longitude: -2.33445, ...overrides })]);
  const { fileName, entryCount } = await exportGpx({ ...storage, ...OPTIONS });
  return { entryCount, xml: new TextDecoder().decode(await storage.fileService.temporaryDirectory.readFile(fileName)) };
}

test("an entry becomes a GPX 1.1 waypoint", async () => {
  const { xml } = await exportWaypoint({ locationLabel: "Coed Tŷ Canol", notes: "Plenty 🌿" });

  expect(xml).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Trug">
  <metadata>
    <name>Trug finds</name>
    <time>2026-05-15T10:00:00.000Z</time>
  </metadata>
  <wpt lat="51.50000" lon="-2.33445">
    <time>2026-05-10T12:00:00Z</time>
    <name>Dandelion</name>
    <desc>Coed Tŷ Canol
Plenty 🌿</desc>
  </wpt>
</gpx>
`);
});

test("an entry without coordinates is left out", async () => {
  const { xml, entryCount } = await exportWaypoint({ latitude: null, longitude: null });

  expect(xml).not.toContain("<wpt");
  expect(entryCount).toBe(0);
});

test.each([
  ["longitude 0 is kept", { longitude: 0 }, 'lon="0.00000"'],
  ["longitude 180 is written as -180", { longitude: 180 }, 'lon="-180.00000"'],
  ["markup stays text", { notes: "</desc> &amp;" }, "<desc>&lt;/desc&gt; &amp;amp;</desc>"],
  ["a CDATA section stays text", { notes: "<![CDATA[a]]>" }, "<desc>&lt;![CDATA[a]]&gt;</desc>"],
  ["characters that XML forbids are removed", { notes: "a\u0001\u000b\uffff\tb" }, "<desc>a\tb</desc>"],
  ["an unknown species is named as unknown", { speciesId: "removed-species" }, "<name>Unknown species</name>"],
])("%s", async (_, overrides, expectedXml) => {
  expect((await exportWaypoint(overrides)).xml).toContain(expectedXml);
});
