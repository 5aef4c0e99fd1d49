import { defineSpecies } from "@/catalogue/defineSpecies";
import { BEDSTRAWS } from "@/catalogue/inediblePlants";

export const CLEAVERS = defineSpecies({
  id: "cleavers",
  commonName: "Cleavers",
  scientificName: "Galium aparine",
  synonyms: ["Aparine vulgaris"],
  otherNames: [
    "goosegrass",
    "sticky willy",
    "stickyweed",
    "sticky bob",
    "stickybud",
    "clivers",
    "robin-run-the-hedge",
    "catchweed",
  ],
  habitats: ["hedgerow", "woodland"],
  freeTier: false,
  partSeasons: [
    { part: "shoots", months: [2, 3, 4, 5] },
    { part: "seeds", months: [7, 8, 9] },
  ],
  identification: [
    "The whole plant clings, by tiny hooks rather than glue.",
    "Weak, square stems scramble over other plants.",
    "Narrow, bristle-tipped leaves grow in rings of 6–8.",
    "The flowers are minute and white, with four petals.",
    "Round, hooked fruits follow in pairs.",
  ],
  unreliableTests: [
    "Don’t trust rings of leaves or clinging fruits alone: all bedstraws have the rings, and woodruff fruits cling too. The stem itself must cling.",
  ],
  harmlessConfusions: [
    "Woodruff stands upright to about 30 cm on a smooth stem, with a bright white cluster of flowers on top, and smells of sweet hay as it wilts. Leave it, as large amounts can cause headaches and may harm the liver. Cleavers is long and clinging, with minute flowers along the stem and only a faint, grassy smell.",
  ],
  cautions: [
    "Cook the young tips, or infuse and strain them. Leave older growth, as its hooks scratch the throat.",
    "It climbs through deadly plants such as hemlock and white bryony, and drags their leaves with it. Snip the tips, and never pull armfuls.",
    "Touching it gives some people a rash. If that happens to you, don’t eat it.",
    "Use the seeds only when roasted, for a drink.",
    "It may make you pass more urine, and little is known about using it in pregnancy or with water tablets. Ask a pharmacist first.",
  ],
  harvestDescription:
    "Snip the top few centimetres of soft young shoots, one at a time, well before they flower. In late summer, gather the little burs once they have turned brown.",
  foragingNotes: [
    "Look along hedge bottoms and wood edges from February, when it is one of the first green things to appear.",
    "Wilt the tips in butter or add them to soup. Or wash a handful, steep it overnight in a jug of water in the fridge, and strain. Roast and grind the seeds for a hot drink.",
    "The shoots are fresh and grassy, with a hint of cucumber and pea pod. The roasted seeds are faintly like coffee, which is a distant relative.",
    "It is plentiful, but the plants that it leans on may not be. Use scissors, and take care not to carry the burs to new ground on your clothes.",
  ],
  lookAlikes: [
    {
      ...BEDSTRAWS,
      distinguishingFeatures:
        "Hedge and marsh bedstraws have the same rings of leaves, but their stems don’t cling and their flowers come in frothy sprays. Cleavers clings firmly, and has only a few minute flowers.",
      differences: [
        { feature: "Stem", edibleTrait: "Clings firmly", lookAlikeTrait: "Smooth or slightly rough; doesn’t cling" },
        { feature: "Flowers", edibleTrait: "Few, minute", lookAlikeTrait: "Many, in frothy white sprays" },
        { feature: "Fruit", edibleTrait: "Covered in hooked bristles", lookAlikeTrait: "Hairless" },
      ],
    },
  ],
});
