import { fillField } from "@/scripts/preview/previewPage";
import {
  PREMIUM_STATE,
  revealText,
  type ScreenshotCase,
  type ScreenshotStep,
} from "@/scripts/screenshots/screenshotCase";

const WILD_GARLIC_ROW = /^Wild garlic,/;

function searchCatalogue(query: string): ScreenshotStep {
  return (page) => fillField(page, "Search by any name", query);
}

export const GUIDE_CASES: ScreenshotCase[] = [
  { name: "first-run", storedState: { safetyAcknowledgedAt: null } },
  {
    name: "first-run-checked",
    storedState: { safetyAcknowledgedAt: null },
    steps: [(page) => page.getByRole("checkbox").click()],
  },
  { name: "recovery", query: { catalogue: "invalid" } },

  { name: "in-season" },
  { name: "in-season-locked", steps: [revealText("Bilberry")] },
  { name: "in-season-past-finds", query: { entries: "60" }, steps: [revealText("This time last year", "start")] },
  { name: "in-season-other-month", storedState: PREMIUM_STATE, steps: ["Next month", "Next month"] },
  { name: "in-season-empty", query: { catalogue: "empty" } },

  { name: "catalogue", tab: "Catalogue" },
  {
    name: "catalogue-filtered",
    tab: "Catalogue",
    storedState: PREMIUM_STATE,
    steps: [(page) => page.getByRole("checkbox", { name: "Coast" }).click()],
  },
  {
    name: "catalogue-other-name",
    tab: "Catalogue",
    steps: [searchCatalogue("ramsons"), revealText(/^Also called/, "nearest")],
  },
  { name: "catalogue-poisonous", tab: "Catalogue", steps: [searchCatalogue("hemlock")] },
  { name: "catalogue-mixed", tab: "Catalogue", steps: [searchCatalogue("dog")] },
  { name: "catalogue-empty", tab: "Catalogue", steps: [searchCatalogue("banana")] },

  { name: "species", tab: "Catalogue", steps: [WILD_GARLIC_ROW] },
  { name: "species-no-banner", tab: "Catalogue", steps: [/^Dandelion,/] },
  { name: "species-look-alikes", tab: "Catalogue", steps: [WILD_GARLIC_ROW, /^Has deadly/] },
  { name: "species-cautions", tab: "Catalogue", steps: [WILD_GARLIC_ROW, revealText("Take care")] },
  { name: "species-identification", tab: "Catalogue", steps: [WILD_GARLIC_ROW, revealText("Tests that mislead")] },
  { name: "species-parts", tab: "Catalogue", steps: [/^Dandelion,/, revealText("Part used", "start")] },
  {
    name: "species-your-finds",
    tab: "Catalogue",
    query: { entries: "60" },
    steps: [/^Blackberry,/, revealText("Your finds")],
  },
  {
    name: "species-lapsed",
    tab: "Catalogue",
    storedState: PREMIUM_STATE,
    query: { billing: "unreachable" },
    steps: [/^Sloe,/, (page) => page.clock.fastForward(8 * 24 * 60 * 60 * 1000), revealText("Unlock with Premium")],
  },
  { name: "species-illustration", tab: "Catalogue", steps: [/^Elderflower,/, "View full screen"] },

  { name: "compare", tab: "Catalogue", steps: [WILD_GARLIC_ROW, /with Lords-and-ladies/] },
  {
    name: "compare-effects",
    tab: "Catalogue",
    steps: [/^Elderflower,/, /with Hemlock water/, revealText(/what it does to you/, "start")],
  },
  { name: "compare-no-illustration", tab: "Catalogue", steps: [WILD_GARLIC_ROW, /with Bluebell/] },

  { name: "poison-help", steps: ["Poison help"] },
  { name: "poison-help-first-aid", steps: ["Poison help", revealText(/CPR$/, "start")] },
  { name: "poison-help-plants", steps: ["Poison help", revealText("Poisonous plants", "start")] },
  { name: "poisonous-plant", steps: ["Poison help", /^Hemlock water/] },
  { name: "poisonous-plant-symptoms", steps: ["Poison help", /^Foxglove/, revealText("Symptoms")] },
  { name: "poisonous-plant-illustration", steps: ["Poison help", /^Hemlock,/, "View full screen"] },
];
