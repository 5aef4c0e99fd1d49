import { screen } from "@testing-library/react-native";

import { WILD_GARLIC } from "@/catalogue/species/wild-garlic";
import { launchApp, resumeApp } from "@/tests/support/appLifecycle";
import { listHeadings, listLabels } from "@/tests/support/screenQueries";
import { getButton, openSpecies, pressButton } from "@/tests/support/userActions";

describe("wild garlic in May", () => {
  beforeEach(async () => {
    await launchApp();
    await openSpecies("Wild garlic");
  });

  test("warnings come before identification and harvest advice", () => {
    const expectedHeadings = [
      "Wild garlic",
      "Look-alikes",
      "Take care",
      "How to identify",
      "Part used",
      "Harvest",
      "Foraging notes",
    ];

    expect(listHeadings().filter((heading) => expectedHeadings.includes(heading))).toEqual(expectedHeadings);
  });

  test("the banner, the header and the season bar come before the look-alikes", () => {
    expect(listLabels(/^Has deadly|^View full screen|^Harvest season|with Meadow saffron/)).toEqual([
      expect.stringMatching(/^Has deadly/),
      "View full screen",
      expect.stringMatching(/^Harvest season/),
      "Compare side by side with Meadow saffron",
    ]);
  });

  test("a look-alike's full-screen illustration keeps its name and badge", async () => {
    await pressButton("Compare side by side with Foxglove");

    await pressButton("View Foxglove full screen");

    expect(screen.getByText("Digitalis purpurea")).toBeVisible();
    expect(screen.getByText("Deadly")).toBeVisible();
  });

  test("every caution and unreliable test is shown in full", () => {
    for (const warning of [...WILD_GARLIC.cautions, ...WILD_GARLIC.unreliableTests]) {
      expect(screen.getByText(warning)).not.toHaveProp("numberOfLines");
    }
  });

  test("the season bar reads as a sentence", () => {
    expect(screen.getByLabelText("Harvest season: March to June. In season now.")).toBeVisible();
  });

  test("the season bar shades the harvest months and outlines the current one", () => {
    const markers = screen
      .getByLabelText(/^Harvest season/)
      .findAll((node) => node.type === "View" && node.props.testID);

    expect(markers.map((marker) => marker.props.testID)).toEqual([
      "shaded-month-3",
      "shaded-month-4",
      "shaded-month-5",
      "outlined-month-5",
      "shaded-month-6",
    ]);
  });

  test("each part has its own months", () => {
    expect(listLabels(/^(Leaves|Flowers|Seeds):/)).toEqual([
      "Leaves: March to May. In season now.",
      "Flowers: April to June. In season now.",
      "Seeds: May to June. In season now.",
    ]);
  });

  test("the full-screen illustration keeps every look-alike with its badge", async () => {
    await pressButton("View full screen");

    expect(screen.getByText("Deadly")).toBeVisible();
    expect(screen.getByText("Meadow saffron, Lily-of-the-valley, Dog’s mercury, Foxglove")).toBeVisible();
    expect(screen.getByText("Harmful")).toBeVisible();
    expect(screen.getByText("Lords-and-ladies, Bluebell")).toBeVisible();
  });

  test("a comparison leads to the other look-alikes", async () => {
    await pressButton("Compare side by side with Bluebell");

    await pressButton("Meadow saffron, deadly");

    expect(screen.getByText("Meadow saffron: what it does to you")).toBeVisible();
  });

  test("a comparison shows no illustration if the look-alike has none", async () => {
    await pressButton("Compare side by side with Bluebell");

    expect(listLabels(/full screen/)).toEqual([]);
  });
});

test("an entry whose roots are dug links to the law", async () => {
  await launchApp();
  await openSpecies("Dandelion");

  await pressButton(/^Law and good practice/);

  expect(listHeadings()).toEqual(expect.arrayContaining(["England and Wales", "Scotland"]));
});

test("a locked species opens the Paywall and shows none of its text", async () => {
  await launchApp();

  await openSpecies("Sloe");

  expect(screen.getByText("Trug Premium")).toBeVisible();
  expect(screen.queryByText(/Prunus/, { includeHiddenElements: true })).toBeNull();
});

test.each([
  ["Species Detail", []],
  ["Compare", ["Compare side by side with Wild privet"]],
  ["the full-screen illustration", ["View full screen"]],
])("%s locks as a whole when Premium ends", async (_screenName, buttonNames) => {
  await launchApp({ isPremium: true });
  await openSpecies("Sloe");
  for (const buttonName of buttonNames) await pressButton(buttonName);

  await resumeApp("2026-05-23T12:00:00");

  expect(listHeadings()).toEqual(["Sloe"]);
  expect(getButton("Unlock with Premium")).toBeVisible();
});
