import { createSampleLogEntries } from "@/dev/sampleLogEntries";
import { encodeManifest } from "@/lib/backup/backupManifest";

const OPTIONS = { count: 500, speciesIds: ["sloe", "hazel"], now: new Date(2026, 4, 15, 0, 30) };

test("equal options give equal entries", () => {
  expect(createSampleLogEntries(OPTIONS)).toEqual(createSampleLogEntries(OPTIONS));
});

test("no entry is dated today or later", () => {
  expect(createSampleLogEntries(OPTIONS).filter((entry) => entry.foundOn >= "2026-05-15")).toEqual([]);
});

test("the entries pass backup validation", () => {
  const entries = createSampleLogEntries(OPTIONS);

  expect(() => encodeManifest({ createdAt: OPTIONS.now.toISOString(), entries })).not.toThrow();
});
