import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, flushUpdates, renderApp } from "@/tests/support/appLifecycle";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { buildLogEntries, chooseSpecies, launchEditor, launchLog, openNewEntry } from "@/tests/support/logActions";
import { listHeadings, listLogRows } from "@/tests/support/screenQueries";
import { createTestServices } from "@/tests/support/testServices";
import { fillField, openSpecies, openTab, pressButton } from "@/tests/support/userActions";

const SEARCH_LABEL = "Search plants, places and notes";

test("an empty log prompts for the first find", async () => {
  await launchLog();

  expect(screen.getByText("No finds logged yet")).toBeVisible();
});

test("entries are grouped by month, newest first", async () => {
  await launchLog({ entries: ["2025-09-14", "2026-05-02", "2026-05-09"].map((foundOn) => buildLogEntry({ foundOn })) });

  expect(listHeadings()).toEqual(["Log", "May 2026", "September 2025"]);
  expect(listLogRows()).toEqual(["Dandelion, 9 May 2026", "Dandelion, 2 May 2026", "Dandelion, 14 Sep 2025"]);
});

test("a row previews the first non-blank line of the notes", async () => {
  await launchLog({ entries: [buildLogEntry({ locationLabel: "Canal path", notes: "\n \nFirst line\nSecond line" })] });

  expect(listLogRows()).toEqual(["Dandelion, 10 May 2026, Canal path, First line"]);
});

test("a row without a place name shows its grid reference", async () => {
  await launchLog({ entries: [buildLogEntry({ latitude: 51.39284, longitude: -2.33452 })] });

  expect(screen.getByText("ST 7682 6603")).toBeVisible();
});

test.each([
  ["sloe", "Sloe"],
  ["removed-species", "Unknown species"],
])("an entry for unavailable species %s keeps its details, with a neutral tile", async (speciesId, expectedName) => {
  await launchLog({ entries: [buildLogEntry({ speciesId, notes: "By the gate" })] });

  expect(listLogRows()).toEqual([`${expectedName}, 10 May 2026, By the gate`]);
  expect(screen.getByTestId("neutral-tile")).toBeVisible();
});

test("a free user sees the entry counter", async () => {
  await launchLog({ entries: buildLogEntries(7) });

  expect(screen.getByText("7 of 10 entries")).toBeVisible();
});

test("a subscriber sees no entry counter", async () => {
  await launchLog({ entries: buildLogEntries(7), isPremium: true });

  expect(screen.queryByText(/of 10 entries/)).toBeNull();
});

test("scrolling to the end reads the page after the last loaded entry", async () => {
  const entries = buildLogEntries(60);
  const { logRepository } = await launchLog({ entries });
  const listEntries = jest.spyOn(logRepository, "listEntries");

  fireEvent(screen.getByTestId("log-list"), "endReached");
  await flushUpdates();

  expect(await listEntries.mock.results[0].value).toEqual(entries.slice(0, 10).reverse());
});

describe("search", () => {
  beforeEach(() =>
    launchLog({
      entries: [
        buildLogEntry({ speciesId: "wild-garlic", locationLabel: "Coed Tŷ Canol" }),
        buildLogEntry({ speciesId: "blackberry", locationLabel: "Canal path", notes: "50% ripe" }),
      ],
    }),
  );

  test.each([
    ["species", "ramsons", "Wild garlic"],
    ["place, ignoring case and accents", "COED TY", "Wild garlic"],
    ["notes", "ripe", "Blackberry"],
    ["a literal percent sign", "%", "Blackberry"],
    ["species and place together", "blackberries canal", "Blackberry"],
  ])("matches by %s", async (_criterion, query, expectedName) => {
    await fillField(SEARCH_LABEL, query);

    expect(listLogRows()).toEqual([expect.stringContaining(expectedName)]);
  });

  test("says when nothing matches", async () => {
    await fillField(SEARCH_LABEL, "_");

    expect(screen.getByText("No finds match")).toBeVisible();
  });

  test("never hides an entry that was just added", async () => {
    await fillField(SEARCH_LABEL, "canal");
    await openNewEntry();
    await chooseSpecies("Chickweed");

    await pressButton("Save");
    await advanceTime(100);

    expect(listLogRows()[0]).toBe("Chickweed, 15 May 2026");
  });
});

describe("when the database cannot be read", () => {
  let listEntries;

  beforeEach(async () => {
    const services = await createTestServices({ entries: buildLogEntries(1) });
    listEntries = jest.spyOn(services.logRepository, "listEntries").mockRejectedValue(new Error("SQLITE_IOERR"));
    await renderApp(services);
    await openTab("Log");
  });

  test("the Log shows an error instead of the empty state", () => {
    expect(listHeadings()).toEqual(["Log", "Couldn’t open your log"]);
  });

  test("Retry shows the entries once it can be read", async () => {
    listEntries.mockRestore();

    await pressButton("Retry");

    expect(listLogRows()).toHaveLength(1);
  });

  test("the guide keeps working", async () => {
    await openSpecies("Wild garlic");

    expect(screen.getByText("Look-alikes")).toBeVisible();
  });
});

test("a failed refresh never falls back to the outdated empty state", async () => {
  const { logRepository } = await launchEditor();
  jest.spyOn(logRepository, "listEntries").mockRejectedValue(new Error("SQLITE_IOERR"));
  await pressButton("Save");

  fireEvent(screen.getByTestId("log-list"), "endReached");
  await flushUpdates();

  expect(listHeadings()).toEqual(["Log", "Couldn’t open your log"]);
});

test("a row marks a position worse than 100 m as approximate", async () => {
  await launchLog({ entries: [buildLogEntry({ latitude: 51.39284, longitude: -2.33452, accuracyMeters: 3000 })] });

  expect(screen.getByText("ST 7682 6603 (approximate)")).toBeVisible();
});
