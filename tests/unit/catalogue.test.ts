import { FIRST_AID_SECTIONS, WHILE_WAITING_STEPS } from "@/catalogue/firstAid";
import { FORAGING_LAW_SECTIONS } from "@/catalogue/foragingLaw";
import * as harmfulPlants from "@/catalogue/harmfulPlants";
import * as inediblePlants from "@/catalogue/inediblePlants";
import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import { SEVERITIES, type Species } from "@/lib/catalogueTypes";

/** Keyed by permanent species id. Fails a change that drops or reassigns a warning. */
const EXPECTED_WARNINGS: Record<string, { cautionCount: number; lookAlikeIds: string[] }> = {
  bilberry: { cautionCount: 5, lookAlikeIds: ["deadly-nightshade", "wild-privet", "herb-paris"] },
  blackberry: { cautionCount: 5, lookAlikeIds: ["woody-nightshade", "deadly-nightshade"] },
  burdock: { cautionCount: 7, lookAlikeIds: ["foxglove", "deadly-nightshade", "rhubarb", "butterbur"] },
  chickweed: { cautionCount: 4, lookAlikeIds: ["scarlet-pimpernel", "yellow-pimpernel", "petty-spurge"] },
  cleavers: { cautionCount: 5, lookAlikeIds: ["bedstraws"] },
  "common-sorrel": { cautionCount: 6, lookAlikeIds: ["lords-and-ladies", "field-bindweed"] },
  "crab-apple": { cautionCount: 4, lookAlikeIds: ["japanese-quince", "wild-pear"] },
  dandelion: { cautionCount: 8, lookAlikeIds: ["common-ragwort", "groundsel", "colts-foot"] },
  elderberry: {
    cautionCount: 5,
    lookAlikeIds: ["deadly-nightshade", "wild-privet", "dwarf-elder", "dogwood", "ivy", "buckthorn", "tutsan"],
  },
  elderflower: {
    cautionCount: 6,
    lookAlikeIds: [
      "hemlock",
      "hemlock-water-dropwort",
      "cowbane",
      "giant-hogweed",
      "hogweed",
      "dwarf-elder",
      "rowan",
      "dogwood",
    ],
  },
  "garlic-mustard": { cautionCount: 5, lookAlikeIds: ["dogs-mercury", "lesser-celandine"] },
  hawthorn: {
    cautionCount: 5,
    lookAlikeIds: [
      "yew",
      "woody-nightshade",
      "white-bryony",
      "black-bryony",
      "cotoneasters",
      "holly",
      "rowan",
      "blackthorn",
    ],
  },
  hazel: { cautionCount: 5, lookAlikeIds: ["alder"] },
  mallow: { cautionCount: 4, lookAlikeIds: ["doves-foot-cranes-bill"] },
  "marsh-samphire": { cautionCount: 7, lookAlikeIds: ["sea-arrowgrass"] },
  rosehip: { cautionCount: 6, lookAlikeIds: ["woody-nightshade", "white-bryony", "black-bryony"] },
  "sea-beet": { cautionCount: 6, lookAlikeIds: ["lords-and-ladies", "docks"] },
  "sea-purslane": { cautionCount: 6, lookAlikeIds: ["sea-spurge"] },
  sloe: { cautionCount: 5, lookAlikeIds: ["deadly-nightshade", "wild-privet", "buckthorn", "cherry-laurel"] },
  "stinging-nettle": { cautionCount: 8, lookAlikeIds: ["dogs-mercury", "hedge-woundwort"] },
  "sweet-chestnut": { cautionCount: 6, lookAlikeIds: ["horse-chestnut"] },
  watercress: {
    cautionCount: 7,
    lookAlikeIds: ["hemlock-water-dropwort", "lesser-water-parsnip", "fools-water-cress"],
  },
  "wild-garlic": {
    cautionCount: 6,
    lookAlikeIds: ["meadow-saffron", "lily-of-the-valley", "dogs-mercury", "foxglove", "lords-and-ladies", "bluebell"],
  },
  "wood-sorrel": { cautionCount: 4, lookAlikeIds: ["wood-anemone", "birds-foot-trefoil"] },
  yarrow: { cautionCount: 4, lookAlikeIds: ["hemlock", "tansy"] },
};

const ALL_LOOK_ALIKES = SPECIES_CATALOGUE.flatMap((species) => species.lookAlikes);
const HAZARDOUS_PLANTS = [...POISONOUS_PLANTS, ...Object.values(harmfulPlants), ...Object.values(inediblePlants)];
const ALL_CONTENT = [
  SPECIES_CATALOGUE,
  POISONOUS_PLANTS,
  WHILE_WAITING_STEPS,
  FIRST_AID_SECTIONS,
  FORAGING_LAW_SECTIONS,
];

function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function getSpecies(id: string): Species {
  return SPECIES_CATALOGUE.find((species) => species.id === id)!;
}

function collectStrings(value: unknown): string[] {
  if (typeof value === "string") return [value];
  return typeof value === "object" && value !== null ? Object.values(value).flatMap(collectStrings) : [];
}

function findMatchingStrings(value: unknown, pattern: RegExp): string[] {
  return collectStrings(value).filter((text) => pattern.test(text));
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function normalizeNames(names: (string | string[])[]): string[] {
  return names.flat().map((name) => name.toLowerCase().replace(/[^a-z]|s$/g, ""));
}

function sortNames(names: string[]): string[] {
  return [...names].sort((first, second) => first.localeCompare(second, "en-GB"));
}

describe("species catalogue", () => {
  test("has 25 entries with their permanent ids", () => {
    expect(SPECIES_CATALOGUE).toHaveLength(25);
    expect(getIds(SPECIES_CATALOGUE).sort()).toEqual(Object.keys(EXPECTED_WARNINGS).sort());
  });

  test("is sorted by commonName", () => {
    const names = SPECIES_CATALOGUE.map((species) => species.commonName);

    expect(names).toEqual(sortNames(names));
  });

  test("has 8 free entries", () => {
    expect(getIds(SPECIES_CATALOGUE.filter((species) => species.freeTier))).toEqual([
      "blackberry",
      "chickweed",
      "dandelion",
      "elderberry",
      "elderflower",
      "rosehip",
      "stinging-nettle",
      "wild-garlic",
    ]);
  });

  test("has 74 look-alike pairs", () => {
    expect(ALL_LOOK_ALIKES).toHaveLength(74);
  });

  test.each(["burdock", "elderberry", "stinging-nettle", "sweet-chestnut", "watercress"])(
    "puts the cooking caution of %s first",
    (id) => {
      expect(getSpecies(id).cautions[0]).toMatch(/must be (well )?cooked/);
    },
  );

  test("requires the landowner's permission wherever roots are used", () => {
    for (const species of SPECIES_CATALOGUE.filter(({ partsUsed }) => partsUsed.includes("roots"))) {
      expect(species.cautions).toContainEqual(expect.stringContaining("landowner’s permission"));
    }
  });
});

describe.each(SPECIES_CATALOGUE)("species $id", (species) => {
  test("keeps every look-alike", () => {
    expect(getIds(species.lookAlikes)).toEqual(EXPECTED_WARNINGS[species.id].lookAlikeIds);
  });

  test("keeps every caution", () => {
    expect(species.cautions).toHaveLength(EXPECTED_WARNINGS[species.id].cautionCount);
  });

  test("lists look-alikes by descending severity", () => {
    const severityIndexes = species.lookAlikes.map(({ severity }) => SEVERITIES.indexOf(severity));

    expect(severityIndexes).toEqual([...severityIndexes].sort());
  });

  test("compares at least two distinct features for each look-alike", () => {
    for (const { differences } of species.lookAlikes) {
      expect(differences.length).toBeGreaterThanOrEqual(2);
      expect(findDuplicates(differences.map(({ feature }) => feature))).toEqual([]);
    }
  });

  test("lists each part once", () => {
    expect(findDuplicates(species.partsUsed)).toEqual([]);
  });

  test("gives each part unique, ascending months from 1 to 12", () => {
    const validMonths = Array.from({ length: 12 }, (_, index) => index + 1);

    for (const { months } of species.partSeasons) {
      expect(months).not.toHaveLength(0);
      expect(months).toEqual(validMonths.filter((month) => months.includes(month)));
    }
  });

  test("has three or four paragraphs of foraging notes", () => {
    expect([3, 4]).toContain(species.foragingNotes.split("\n\n").length);
  });
});

describe("hazardous plants", () => {
  test.each(["id", "name", "scientificName"] as const)("have one record for each %s", (field) => {
    expect(findDuplicates(HAZARDOUS_PLANTS.map((plant) => plant[field]))).toEqual([]);
  });

  test("keep their name, severity and effects in every pair", () => {
    for (const lookAlike of ALL_LOOK_ALIKES) {
      expect(lookAlike).toMatchObject(HAZARDOUS_PLANTS.find(({ id }) => id === lookAlike.id)!);
    }
  });

  test.each([
    { severity: "harmful", plants: Object.values(harmfulPlants) },
    { severity: "inedible", plants: Object.values(inediblePlants) },
  ])("are all $severity in the $severity module", ({ severity, plants }) => {
    expect(plants.filter((plant) => plant.severity !== severity)).toEqual([]);
  });

  test("keep their deadly ratings", () => {
    expect(getIds(HAZARDOUS_PLANTS.filter(({ severity }) => severity === "deadly"))).toEqual([
      "cowbane",
      "deadly-nightshade",
      "dogs-mercury",
      "foxglove",
      "hemlock",
      "hemlock-water-dropwort",
      "lily-of-the-valley",
      "meadow-saffron",
      "monkshood",
      "white-bryony",
      "woody-nightshade",
      "yew",
    ]);
  });

  test("have kebab-case ids", () => {
    expect(getIds(HAZARDOUS_PLANTS).filter((id) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  test("have no brackets in their names", () => {
    expect(HAZARDOUS_PLANTS.filter(({ name }) => name.includes("("))).toEqual([]);
  });
});

describe("poison reference", () => {
  test("has 15 plants", () => {
    expect(POISONOUS_PLANTS).toHaveLength(15);
  });

  test("is sorted by name", () => {
    const names = POISONOUS_PLANTS.map((plant) => plant.name);

    expect(names).toEqual(sortNames(names));
  });

  test("shares no name with an edible entry", () => {
    const edibleNames = SPECIES_CATALOGUE.flatMap((species) =>
      normalizeNames([species.commonName, species.scientificName, species.synonyms, species.otherNames]),
    );
    const poisonousNames = POISONOUS_PLANTS.flatMap((plant) =>
      normalizeNames([plant.name, plant.scientificName, plant.synonyms, plant.otherNames]),
    );

    expect(edibleNames.filter((name) => poisonousNames.includes(name))).toEqual([]);
  });

  test("contains no identification or harvest text of an edible entry", () => {
    const referenceText = collectStrings(POISONOUS_PLANTS).join("\n");
    const speciesTexts = SPECIES_CATALOGUE.flatMap((species) => [
      ...species.identification,
      species.harvestDescription,
    ]);

    expect(speciesTexts.filter((text) => referenceText.includes(text))).toEqual([]);
  });
});

describe("wording", () => {
  test.each([
    { description: 'form of the word "safe"', pattern: /safe/i },
    { description: "medicinal claim", pattern: /\b(cures?|heals?|healing|medicinal|detox|tonic)\b/i },
    { description: "straight quote or apostrophe", pattern: /['"]/ },
    { description: "hyphen in a numeric range", pattern: /\d-\d/ },
    { description: "empty or untrimmed string", pattern: /^$|^\s|\s$/ },
  ])("contains no $description", ({ pattern }) => {
    expect(findMatchingStrings(ALL_CONTENT, pattern)).toEqual([]);
  });

  test("never calls a look-alike or a harmless confusion edible", () => {
    const harmlessConfusions = SPECIES_CATALOGUE.map((species) => species.harmlessConfusions);

    expect(findMatchingStrings([ALL_LOOK_ALIKES, harmlessConfusions], /\bedib/i)).toEqual([]);
  });
});
