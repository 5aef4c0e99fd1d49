import { screen, within } from "@testing-library/react-native";

import { STANDARD_PALETTE } from "@/lib/designTokens";
import { advanceTime, launchApp, resumeApp } from "@/tests/support/appLifecycle";
import { listLabels, listSpeciesNames } from "@/tests/support/screenQueries";
import { getButton, pressButton } from "@/tests/support/userActions";

const FREE_MAY_SPECIES = ["Blackberry", "Chickweed", "Dandelion", "Elderflower", "Stinging nettle", "Wild garlic"];
const PREMIUM_MAY_SPECIES = [
  "Burdock",
  "Cleavers",
  "Common sorrel",
  "Garlic mustard",
  "Hawthorn",
  "Mallow",
  "Sea beet",
  "Sea purslane",
  "Watercress",
  "Wood sorrel",
  "Yarrow",
];

function getHeading(name) {
  return screen.getByRole("heading", { name });
}

test("15 May lists only May's species, under the heading May", async () => {
  await launchApp({ isPremium: true });

  expect(getHeading("May")).toBeVisible();
  expect(listSpeciesNames()).toEqual([...FREE_MAY_SPECIES, ...PREMIUM_MAY_SPECIES].sort());
});

test("readable species come before locked ones", async () => {
  await launchApp();

  expect(listSpeciesNames()).toEqual([...FREE_MAY_SPECIES, ...PREMIUM_MAY_SPECIES]);
});

test("a row shows both names, the habitat and the highest risk", async () => {
  await launchApp();

  expect(getButton(/^Wild garlic/)).toHaveTextContent("Wild garlicAllium ursinumWoodlandDeadly look-alike");
});

test("a locked row shows only its name", async () => {
  await launchApp();

  expect(getButton("Cleavers, locked")).toHaveTextContent(/^Cleavers\W?$/);
});

test("rows mark the first month of a season", async () => {
  await launchApp();

  expect(listLabels(/First month/)).toEqual([expect.stringMatching(/^Elderflower/)]);
});

test("rows mark the last month of a season", async () => {
  await launchApp();

  expect(listLabels(/Last month/)).toEqual([expect.stringMatching(/^Stinging nettle/)]);
});

test("a month without species links to the Catalogue", async () => {
  await launchApp({ catalogue: [] });
  expect(screen.getByText("Nothing harvestable this month")).toBeVisible();

  await pressButton("Browse the Catalogue");

  expect(getHeading("Catalogue")).toBeVisible();
});

describe("at 23:59 on 31 August", () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date("2026-08-31T23:59:00"));
    await launchApp();
  });

  test("returning to the foreground on 1 September shows September", async () => {
    expect(listSpeciesNames()).not.toContain("Rosehip");

    await resumeApp("2026-09-01T00:00:30");

    expect(getHeading("September")).toBeVisible();
    expect(listSpeciesNames()).toContain("Rosehip");
  });

  test("the month changes at midnight while the app stays open", async () => {
    await advanceTime(60_000);

    expect(getHeading("September")).toBeVisible();
  });
});

describe("after stepping to the next month", () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton("Next month");
  });

  test("that month's species are listed", () => {
    expect(getHeading("June")).toBeVisible();
    expect(listSpeciesNames()).toContain("Marsh samphire");
  });

  test("the screen no longer says that they are in season now", () => {
    expect(getHeading("Planning ahead")).toBeVisible();
    expect(screen.queryByText("In season now")).toBeNull();
  });

  test("one tap returns to the current month", async () => {
    await pressButton("Back to May");

    expect(getHeading("May")).toBeVisible();
  });

  test("returning to the foreground shows the current month", async () => {
    await resumeApp();

    expect(getHeading("May")).toBeVisible();
  });
});

test.each([
  ["Wild garlic", "deadly"],
  ["Chickweed", "harmful"],
  ["Mallow", "inedible"],
])("the risk dot of %s has the %s colour", async (commonName, expectedSeverity) => {
  await launchApp({ isPremium: true });

  const riskDot = within(getButton(new RegExp(`^${commonName},`))).getByTestId("risk-dot");

  expect(riskDot).toHaveStyle({ backgroundColor: STANDARD_PALETTE[expectedSeverity] });
});
