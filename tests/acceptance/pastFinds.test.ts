import { screen } from "@testing-library/react-native";

import { launchApp } from "@/tests/support/appLifecycle";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { listLabels } from "@/tests/support/screenQueries";
import { openSpecies, pressButton } from "@/tests/support/userActions";

function listEntryLinks() {
  return listLabels(/ · /);
}

beforeEach(() =>
  launchApp({
    entries: [
      buildLogEntry({ speciesId: "wild-garlic", foundOn: "2025-05-03", locationLabel: "Beech wood" }),
      buildLogEntry({ speciesId: "wild-garlic", foundOn: "2026-05-01", locationLabel: "Railway cutting" }),
      buildLogEntry({ speciesId: "elderflower", foundOn: "2024-06-20", locationLabel: "Mill Lane" }),
    ],
  }),
);

describe("This time last year", () => {
  test("lists the current month's finds from earlier years only", () => {
    expect(listEntryLinks()).toEqual(["Beech wood, Wild garlic · 3 May 2025"]);
  });

  test("follows the month that is shown", async () => {
    await pressButton("Next month");

    expect(listEntryLinks()).toEqual(["Mill Lane, Elderflower · 20 Jun 2024"]);
  });

  test("is absent for a month without finds", async () => {
    await pressButton("Previous month");

    expect(screen.queryByText("This time last year")).toBeNull();
  });

  test("opens an entry", async () => {
    await pressButton(/^Beech wood/);

    expect(screen.getByLabelText("Location")).toHaveDisplayValue("Beech wood");
  });
});

describe("Your finds", () => {
  test("lists the species' finds, newest first", async () => {
    await openSpecies("Wild garlic");

    expect(listEntryLinks()).toEqual([
      "Railway cutting, Wild garlic · 1 May 2026",
      "Beech wood, Wild garlic · 3 May 2025",
    ]);
  });

  test("is absent for a species without finds", async () => {
    await openSpecies("Chickweed");

    expect(screen.queryByText("Your finds")).toBeNull();
  });
});
