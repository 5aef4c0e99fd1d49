import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import { searchPoisonousPlants, searchSpecies } from "@/lib/speciesSearch";

function searchIds(query) {
  return searchSpecies(SPECIES_CATALOGUE, query).map((species) => species.id);
}

test.each([
  ["a folk name", "ramsons", "wild-garlic"],
  ["a synonym", "Halimione", "sea-purslane"],
  ["added spacing", "rose hip", "rosehip"],
  ["removed spacing", "crabapple", "crab-apple"],
  ["a hyphen", "sea-beet", "sea-beet"],
  ["a plural in -ies", "Blackberries", "blackberry"],
  ["a plural in -s", "sloes", "sloe"],
  ["a missing apostrophe", "bears garlic", "wild-garlic"],
  ["a straight apostrophe", "bear's garlic", "wild-garlic"],
  ["accents", "Állïum ursinum", "wild-garlic"],
  ["surrounding spaces", "  yarrow ", "yarrow"],
])("a query with %s finds its species", (_variation, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test("a blank query returns the whole catalogue", () => {
  expect(searchIds(" ")).toHaveLength(25);
});

test("a near miss finds nothing", () => {
  expect(searchIds("yarow")).toEqual([]);
});

test("a query never matches across the end of one word and the start of the next", () => {
  expect(searchIds("ldgar")).toEqual([]);
});

test.each([
  ["lilies of the valley", "lily-of-the-valley"],
  ["yew tree", "yew"],
])("%s finds its poisonous plant", (query, expectedId) => {
  expect(searchPoisonousPlants(POISONOUS_PLANTS, query)).toMatchObject([{ id: expectedId }]);
});

test("a poisonous plant's own name ranks above another's folk name", () => {
  expect(searchPoisonousPlants(POISONOUS_PLANTS, "hemlock").map((plant) => plant.id)).toEqual([
    "hemlock",
    "hemlock-water-dropwort",
    "cowbane",
  ]);
});

describe.each(POISONOUS_PLANTS)("$name", (plant) => {
  const names = [plant.name, plant.scientificName, ...plant.synonyms, ...plant.otherNames];

  test("is found by each of its names", () => {
    for (const name of names) expect(searchPoisonousPlants(POISONOUS_PLANTS, name)).toContain(plant);
  });

  test("has no name that finds an edible entry", () => {
    expect(names.flatMap(searchIds)).toEqual([]);
  });
});
