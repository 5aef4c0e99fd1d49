import { screen } from "@testing-library/react-native";

import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import { launchApp } from "@/tests/support/appLifecycle";
import { listHeadings, listLabels, listSpeciesNames } from "@/tests/support/screenQueries";
import { fillField, openTab, pressButton, pressControl } from "@/tests/support/userActions";

function searchCatalogue(query) {
  return fillField("Search by any name", query);
}

beforeEach(async () => {
  await launchApp();
  await openTab("Catalogue");
});

test("all species are listed from A to Z", () => {
  expect(listSpeciesNames()).toEqual(SPECIES_CATALOGUE.map((species) => species.commonName).sort());
});

test("search matches a scientific name, ignoring case and accents", async () => {
  await searchCatalogue("ÚRTICA");

  expect(listSpeciesNames()).toEqual(["Stinging nettle"]);
});

test("an unlocked row says which other name matched", async () => {
  await searchCatalogue("ramsons");

  expect(screen.getByText("Also called ramsons")).toBeVisible();
});

test("a locked row does not reveal the name that matched", async () => {
  await searchCatalogue("blaeberry");

  expect(listSpeciesNames()).toEqual(["Bilberry"]);
  expect(screen.queryByText(/Also called/)).toBeNull();
});

test("a poisonous plant's name gives poisonous results only", async () => {
  await searchCatalogue("cuckoo pint");

  expect(listLabels(/poisonous/)).toEqual([expect.stringMatching(/^Lords-and-ladies, poisonous, harmful/)]);
  expect(listSpeciesNames()).toEqual([]);
});

test("a query that matches both kinds lists them apart, poisonous first", async () => {
  await searchCatalogue("dog");

  expect(listHeadings()).toEqual(["Catalogue", "Poisonous: don’t eat", "Other plants that match"]);
});

test("chips never hide a poisonous result", async () => {
  await pressControl("checkbox", "Nuts");

  await searchCatalogue("foxglove");

  expect(listLabels(/^Foxglove, poisonous/)).toHaveLength(1);
});

test("a row shows the habitat that was filtered for", async () => {
  await pressControl("checkbox", "Grassland");

  expect(listLabels(/^Chickweed/)).toEqual([expect.stringContaining("Grassland")]);
});

test("chips in one group combine with OR", async () => {
  await pressControl("checkbox", "Nuts");
  await pressControl("checkbox", "Roots");

  expect(listSpeciesNames()).toEqual(["Burdock", "Dandelion", "Hazel", "Sweet chestnut"]);
});

test("chip groups and search combine with AND", async () => {
  await pressControl("checkbox", "Coast");
  await pressControl("checkbox", "Leaves");
  await searchCatalogue("mal");

  expect(listSpeciesNames()).toEqual(["Mallow"]);
});

test("Clear filters resets both the chips and the search", async () => {
  await pressControl("checkbox", "Coast");
  await searchCatalogue("hazel");
  expect(screen.getByText("No species match")).toBeVisible();

  await pressButton("Clear filters");

  expect(listSpeciesNames()).toHaveLength(25);
});
