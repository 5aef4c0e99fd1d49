import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

describe("listing", () => {
  const orderedEntries = [
    buildLogEntry({ id: "a", foundOn: "2026-05-11", createdAt: "2026-05-11T08:00:00.000Z" }),
    buildLogEntry({ id: "b", foundOn: "2026-05-10", createdAt: "2026-05-12T08:00:00.000Z", speciesId: "sloe" }),
    buildLogEntry({ id: "d", foundOn: "2026-05-10" }),
    buildLogEntry({ id: "c", foundOn: "2026-05-10" }),
  ];

  test.each([
    ["orders by date, creation time and id, descending", {}, ["a", "b", "d", "c"]],
    ["stops at the limit", { limit: 2 }, ["a", "b"]],
    ["continues after a cursor between equal dates", { cursor: orderedEntries[2] }, ["c"]],
    ["filters by species", { speciesId: "sloe" }, ["b"]],
  ])("%s", async (_, query, expectedIds) => {
    const { logRepository } = await createMemoryStorage(orderedEntries);

    const entries = await logRepository.listEntries({ limit: 10, ...query });

    expect(entries.map((entry) => entry.id)).toEqual(expectedIds);
  });
});

describe("searching", () => {
  const storedEntries = [
    buildLogEntry({ id: "c", locationLabel: "Behind the CAFÉ", notes: "50% ripe" }),
    buildLogEntry({ id: "b", notes: "Ripe at gate_2", speciesId: "sloe" }),
    buildLogEntry({ id: "a", locationLabel: "St Mary’s" }),
  ];
  const buildTerm = (text, speciesIds = []) => ({ text, speciesIds });

  test.each([
    ["ignores case and accents in the place", [buildTerm("cafe")], ["c"]],
    ["ignores the style of an apostrophe", [buildTerm("mary's")], ["a"]],
    ["matches notes", [buildTerm("ripe")], ["c", "b"]],
    ["matches either the text or a listed species", [buildTerm("cafe", ["sloe"])], ["c", "b"]],
    ["needs every term to match", [buildTerm("ripe"), buildTerm("sloe", ["sloe"])], ["b"]],
    ["treats a percent sign as text", [buildTerm("%")], ["c"]],
    ["treats an underscore as text", [buildTerm("_")], ["b"]],
    ["does not join the place to the notes", [buildTerm("cafe50")], []],
  ])("%s", async (_, searchTerms, expectedIds) => {
    const { logRepository } = await createMemoryStorage(storedEntries);

    const entries = await logRepository.listEntries({ limit: 10, searchTerms });

    expect(entries.map((entry) => entry.id)).toEqual(expectedIds);
  });
});

test("a month's entries come from earlier years only, newest first", async () => {
  const dates = ["2024-05-31", "2025-04-30", "2025-05-01", "2025-06-05", "2026-05-02"];
  const { logRepository } = await createMemoryStorage(dates.map((foundOn) => buildLogEntry({ foundOn })));

  const entries = await logRepository.listEntriesInMonth({ month: 5, beforeYear: 2026, limit: 5 });

  expect(entries.map((entry) => entry.foundOn)).toEqual(["2025-05-01", "2024-05-31"]);
});

test.each([
  ["are latest first", ["Moor", "Leigh Woods"], ["Leigh Woods", "Moor"]],
  ["appear once, in their latest spelling", ["canal path", "Canal path"], ["Canal path"]],
  ["skip entries without a label", ["Moor", null], ["Moor"]],
  ["stop at the limit", ["Moor", "Heath", "Fen"], ["Fen", "Heath"]],
])("recent labels %s", async (_behavior, labels, expectedLabels) => {
  const entries = labels.map((locationLabel, index) =>
    buildLogEntry({ locationLabel, createdAt: `2026-05-10T09:0${index}:00.000Z` }),
  );
  const { logRepository } = await createMemoryStorage(entries);

  expect(await logRepository.listRecentLocationLabels(2)).toEqual(expectedLabels);
});

test("each referenced photo is listed once", async () => {
  const entries = [["a.jpg", "b.jpg"], [], ["b.jpg"]].map((photoFileNames) => buildLogEntry({ photoFileNames }));
  const { logRepository } = await createMemoryStorage(entries);

  expect((await logRepository.listPhotoFileNames()).sort()).toEqual(["a.jpg", "b.jpg"]);
});

test.each([
  ["listEntries", { limit: 30, cursor: buildLogEntry() }, "PRIMARY KEY"],
  ["listEntries", { limit: 30, speciesId: "sloe" }, "log_entries_by_species"],
  ["listEntriesInMonth", { month: 5, beforeYear: 2026, limit: 3 }, "log_entries_by_month"],
  ["listRecentLocationLabels", 5, "log_entries_with_label"],
])("%s (case %#) reads an index and needs no sort", async (methodName, parameter, expectedIndexName) => {
  const { database, logRepository } = await createMemoryStorage();
  const querySpy = jest.spyOn(database, "getAllAsync");
  await logRepository[methodName](parameter);
  const [sql, parameters] = querySpy.mock.lastCall;

  const planSteps = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(planSteps).toMatchObject([{ detail: expect.stringContaining(expectedIndexName) }]);
});
