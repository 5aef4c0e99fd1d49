import { existsSync, readdirSync, statSync } from "node:fs";

import { getIllustration } from "@/catalogue/illustrations";
import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";

const ASSET_DIRECTORIES = ["assets/illustrations", "assets/thumbnails"];

const deadlyLookAlikes = SPECIES_CATALOGUE.flatMap((species) => species.lookAlikes).filter(
  ({ severity }) => severity === "deadly",
);
const requiredIds = new Set([
  ...SPECIES_CATALOGUE.map((species) => species.imageAsset),
  ...[...deadlyLookAlikes, ...POISONOUS_PLANTS].map((plant) => plant.id),
]);

describe.each([...requiredIds])("%s", (illustrationId) => {
  test("has an image file and a thumbnail file", () => {
    for (const directory of ASSET_DIRECTORIES) expect(existsSync(`${directory}/${illustrationId}.webp`)).toBe(true);
  });

  test("is bundled with a caption", () => {
    expect(getIllustration(illustrationId).caption).toMatch(/\w/);
  });
});

test("the images total at most 10 MB", () => {
  const fileSizes = ASSET_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory).map((fileName) => statSync(`${directory}/${fileName}`).size),
  );

  expect(fileSizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(10_000_000);
});
