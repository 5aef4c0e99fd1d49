import { defineSpecies } from "@/catalogue/defineSpecies";
import { IVY, TANSY } from "@/catalogue/harmfulPlants";
import { ALDER } from "@/catalogue/inediblePlants";
import { HEMLOCK } from "@/catalogue/poisonous/hemlock";
import { HAZEL } from "@/catalogue/species/hazel";

function createSpecies(overrides) {
  return defineSpecies({ ...HAZEL, foragingNotes: [], ...overrides });
}

function createLookAlike(plant) {
  return { ...plant, distinguishingFeatures: "", differences: [] };
}

const partSeasons = [
  { part: "roots", months: [3, 10, 11] },
  { part: "leaves", months: [2, 3] },
];

test("derives partsUsed in the order of partSeasons", () => {
  expect(createSpecies({ partSeasons }).partsUsed).toEqual(["roots", "leaves"]);
});

test("derives unique seasonMonths in numeric order", () => {
  expect(createSpecies({ partSeasons }).seasonMonths).toEqual([2, 3, 10, 11]);
});

test("uses the id as imageAsset", () => {
  expect(createSpecies({ id: "pignut" }).imageAsset).toBe("pignut");
});

test("joins foragingNotes with blank lines", () => {
  expect(createSpecies({ foragingNotes: ["First.", "Second."] }).foragingNotes).toBe("First.\n\nSecond.");
});

test("sorts lookAlikes stably by descending severity", () => {
  const lookAlikes = [ALDER, TANSY, HEMLOCK, IVY].map(createLookAlike);

  expect(createSpecies({ lookAlikes }).lookAlikes.map(({ id }) => id)).toEqual(["hemlock", "tansy", "ivy", "alder"]);
});
