import { defineSpecies } from "@/catalogue/defineSpecies";
import { HEDGE_WOUNDWORT } from "@/catalogue/inediblePlants";
import { DOGS_MERCURY } from "@/catalogue/poisonous/dogs-mercury";

export const STINGING_NETTLE = defineSpecies({
  id: "stinging-nettle",
  commonName: "Stinging nettle",
  scientificName: "Urtica dioica",
  synonyms: [],
  otherNames: ["nettle", "common nettle", "stinger", "jaggy nettle", "devil’s leaf", "jenny-nettle"],
  habitats: ["hedgerow", "woodland", "grassland"],
  freeTier: true,
  partSeasons: [
    { part: "shoots", months: [2, 3, 4, 5] },
    { part: "leaves", months: [2, 3, 4, 5, 9, 10] },
    { part: "seeds", months: [8, 9] },
  ],
  identification: [
    "Dense, upright patches grow to 1.5 m or more.",
    "The leaves are pointed and coarsely saw-toothed, in opposite pairs.",
    "Stiff, glassy stinging hairs stand on the stems and leaves.",
    "Tiny green flowers hang in tassels. There are never coloured petals.",
  ],
  unreliableTests: [
    "Don’t trust a square stem with paired, toothed leaves: dead-nettles and woundworts have both.",
    "Don’t trust the sting: gloves hide it, and nettles in shade may barely sting. Look for the hairs instead.",
  ],
  harmlessConfusions: [
    "White dead-nettle has soft hairs that don’t sting, a hollow, sharply square stem and rings of white, hooded flowers. Stinging nettle has a fibrous, bristly stem and green tassels.",
  ],
  cautions: [
    "Nettles must be cooked or fully dried. Never put them raw in a salad.",
    "Pick tip by tip. Dog’s mercury (fine, blunt teeth and no stinging hairs) and hemlock, both deadly, can grow in the same patch.",
    "They sting, so wear gloves and long sleeves, and keep them away from your eyes.",
    "Take only young tops, before the plant flowers. In autumn, that means fresh regrowth.",
    "Nettles are commonly advised against in pregnancy, especially as a strong tea.",
    "Ask a pharmacist first if you have kidney disease, or take warfarin, water tablets, lithium, or medicine for blood pressure or diabetes.",
    "Eat the seeds only in small amounts.",
    "Avoid sprayed, heavily manured or industrial ground.",
  ],
  harvestDescription:
    "Wearing gloves, pinch out the top four to six leaves of plants that have not yet flowered. In late summer, snip the heavy, drooping strings of green seed.",
  foragingNotes: [
    "Look along hedge bottoms, wood edges and riverbanks in early spring. A patch that was cut in summer often gives a second, tender flush in autumn.",
    "Keep your gloves on to wash them, then boil or steam for a few minutes to take away the sting. Use them like spinach, in soup, risotto or a pie. Toast or fully dry the seeds, and use just a pinch.",
    "The flavour is deep, green and mineral, richer than spinach. The seeds are mildly nutty.",
    "Peacock and small tortoiseshell butterflies lay their eggs on nettles. Pass over any tops with eggs, webs or caterpillars, and leave most of the patch standing.",
  ],
  lookAlikes: [
    {
      ...DOGS_MERCURY,
      distinguishingFeatures:
        "Dog’s mercury grows among nettles in shade, and also has paired leaves and green flowers. Dog’s mercury leaves have small, blunt teeth and no stinging hairs. Nettle leaves have large, sharp teeth and stiff, glassy hairs.",
      differences: [
        {
          feature: "Hairs",
          edibleTrait: "Stiff stinging hairs on stem and leaves",
          lookAlikeTrait: "Soft down only; no stinging hairs",
        },
        { feature: "Leaf edge", edibleTrait: "Large, sharp teeth", lookAlikeTrait: "Small, blunt teeth" },
        { feature: "Leaf base", edibleTrait: "Heart-shaped", lookAlikeTrait: "Tapering or rounded" },
        {
          feature: "Stem",
          edibleTrait: "Square, leafy to the ground",
          lookAlikeTrait: "Rounded, with the leaves crowded at the top",
        },
      ],
    },
    {
      ...HEDGE_WOUNDWORT,
      distinguishingFeatures:
        "Hedge woundwort is softly furry, smells foul when bruised and has spikes of claret flowers. Nettle has stiff stinging hairs and green tassels.",
      differences: [
        { feature: "Hairs", edibleTrait: "Stiff, stinging", lookAlikeTrait: "Soft, furry" },
        { feature: "Bruised leaf", edibleTrait: "Mild, green smell", lookAlikeTrait: "Strong, foul smell" },
        {
          feature: "Flowers",
          edibleTrait: "Green tassels",
          lookAlikeTrait: "A spike of lipped claret flowers, marked with white",
        },
      ],
    },
  ],
});
