import { defineSpecies } from "@/catalogue/defineSpecies";
import { PETTY_SPURGE, SCARLET_PIMPERNEL, YELLOW_PIMPERNEL } from "@/catalogue/harmfulPlants";

export const CHICKWEED = defineSpecies({
  id: "chickweed",
  commonName: "Chickweed",
  scientificName: "Stellaria media",
  synonyms: ["Alsine media"],
  otherNames: ["common chickweed", "chickenwort", "starweed", "winterweed", "craches"],
  habitats: ["hedgerow", "grassland"],
  freeTier: true,
  partSeasons: [
    { part: "leaves", months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
    { part: "shoots", months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
  ],
  identification: [
    "Soft, sprawling mats on disturbed soil, at their best in spring and autumn.",
    "The round stem has a single line of hairs, which switches side at each joint.",
    "Pointed oval leaves grow in opposite pairs. The lower ones have stalks.",
    "The five white petals are split so deeply that they look like ten.",
    "The sap is clear, and a gently pulled stem shows a stretchy inner thread. Find the line of hairs before you break a stem, as spurge sap burns.",
  ],
  unreliableTests: [
    "Don’t trust clear sap alone: it rules out spurge, but the pimpernels have clear sap too.",
    "Don’t trust leaf shape or flower colour alone: pimpernel leaves are much the same, and their flowers vary in colour and shut in dull weather.",
  ],
  harmlessConfusions: [],
  cautions: [
    "It contains soap-like chemicals (saponins), so large amounts can upset the stomach.",
    "In pregnancy, keep to small amounts in food.",
    "The mats tangle with other weeds, so sort your pickings stem by stem.",
    "It is usually eaten raw, so avoid sprayed, manured or dog-fouled ground, and wash it well.",
  ],
  harvestDescription:
    "Snip the top few centimetres of lush shoots with scissors, leaves and all. Hold each stem to the light and look for the single line of hairs.",
  foragingNotes: [
    "Look on cool, damp, freshly turned soil: vegetable beds, field edges and the foot of hedges. It grows right through a mild winter, and turns stringy in summer heat.",
    "Sort and wash it, then use it the same day in salads, sandwiches or pesto. If you cook it, a few seconds in the pan is enough.",
    "It is mild, crisp and juicy, somewhere between lettuce and pea shoots.",
    "Cut rather than pull, since the shallow roots lift easily. A trimmed patch grows back in a few weeks, and finches will take the seed that you leave.",
  ],
  lookAlikes: [
    {
      ...SCARLET_PIMPERNEL,
      distinguishingFeatures:
        "Scarlet pimpernel has a square, hairless stem and dark dots under its leaves. Chickweed has a round stem with a single line of hairs.",
      differences: [
        { feature: "Stem", edibleTrait: "Round, with one line of hairs", lookAlikeTrait: "Square, hairless" },
        {
          feature: "Leaves",
          edibleTrait: "No dots; lower ones stalked",
          lookAlikeTrait: "Dark dots beneath; all stalkless",
        },
        {
          feature: "Flowers",
          edibleTrait: "White, with split petals",
          lookAlikeTrait: "Usually orange-red, sometimes blue, pink or white; petals not split",
        },
      ],
    },
    {
      ...YELLOW_PIMPERNEL,
      distinguishingFeatures:
        "Yellow pimpernel trails through damp woods, with hairless stems and yellow flowers. Chickweed has a line of hairs on its stem, and split white petals.",
      differences: [
        { feature: "Stem", edibleTrait: "One line of hairs", lookAlikeTrait: "Hairless" },
        {
          feature: "Flowers",
          edibleTrait: "White, with split petals",
          lookAlikeTrait: "Yellow, with five unsplit petals",
        },
      ],
    },
    {
      ...PETTY_SPURGE,
      distinguishingFeatures:
        "Petty spurge is upright and hairless, and leaks a burning, milky sap when broken. It comes up in the same patches. Chickweed sprawls, with clear sap and a line of hairs on its stem.",
      differences: [
        { feature: "Sap", edibleTrait: "Clear", lookAlikeTrait: "Milky white; keep it off skin and eyes" },
        { feature: "Stem", edibleTrait: "Sprawling, with one line of hairs", lookAlikeTrait: "Upright, hairless" },
        {
          feature: "Leaves",
          edibleTrait: "Pointed, in opposite pairs",
          lookAlikeTrait: "Blunt, set singly up the main stem",
        },
        { feature: "Flowers", edibleTrait: "White stars", lookAlikeTrait: "Yellow-green, with no petals" },
      ],
    },
  ],
});
