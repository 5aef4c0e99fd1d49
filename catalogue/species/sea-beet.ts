import { defineSpecies } from "@/catalogue/defineSpecies";
import { DOCKS } from "@/catalogue/inediblePlants";
import { LORDS_AND_LADIES } from "@/catalogue/poisonous/lords-and-ladies";

export const SEA_BEET = defineSpecies({
  id: "sea-beet",
  commonName: "Sea beet",
  scientificName: "Beta vulgaris subsp. maritima",
  synonyms: ["Beta maritima"],
  otherNames: ["sea spinach", "wild spinach", "wild beet"],
  habitats: ["coast"],
  freeTier: false,
  partSeasons: [{ part: "leaves", months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] }],
  identification: [
    "Clumps grow on shingle, sea walls, cliffs and the high-tide line, and are at their best in April and May.",
    "The leaves are thick, leathery, glossy and hairless.",
    "The blade is oval, diamond-shaped or triangular, with a wavy, untoothed edge.",
    "It runs down into a long stalk, with no arrow-like lobes.",
    "The stems are ridged, and often striped with red.",
    "Small green flowers grow in long, leafy spikes.",
    "Reject anything that is hairy, sticky or foul-smelling, or that bears berries. Poisonous henbane and nightshades grow on shingle too.",
  ],
  unreliableTests: ["Don’t trust a glossy, spinach-like look: poisonous lords-and-ladies has it too."],
  harmlessConfusions: [],
  cautions: [
    "Leave all roots alone, including loose ones. The deadly tubers of hemlock water-dropwort wash up on beaches.",
    "Like spinach, it contains oxalates and nitrate. Limit it if you have kidney stones or kidney disease, and don’t give it to babies.",
    "Avoid sewage outfalls and dog-fouled sea walls, and wash the leaves well.",
    "Mind the tides and cliff edges.",
    "Take only a few leaves from each plant. Many shores are protected Sites of Special Scientific Interest, where you should get permission first.",
    "You need the landowner’s permission to uproot it (Wildlife and Countryside Act 1981, section 13).",
  ],
  harvestDescription:
    "Cut young, glossy leaves one at a time from near the heart of the clump. They are best in spring, before the flower spikes rise.",
  foragingNotes: [
    "Look along the top of shingle beaches, on sea walls and at the edges of saltmarsh. In mild places it stays in leaf all winter.",
    "Wash the leaves well and strip out any thick stalks. Steam or wilt them for a few minutes, and use them wherever you would use spinach: in tarts, curries or beside fish.",
    "This is the wild parent of chard and beetroot. It is like a fuller, slightly salty spinach, and keeps its body in the pan.",
    "Its roots help to hold the shingle together. Spread your picking over many clumps, and watch for birds nesting among the stones in spring.",
  ],
  lookAlikes: [
    {
      ...LORDS_AND_LADIES,
      distinguishingFeatures:
        "Lords-and-ladies grows on coastal banks, and is glossy too. It has a border vein just inside the leaf edge, and usually two backward lobes. Sea beet’s thick leaf runs down into its stalk, and has no border vein.",
      differences: [
        {
          feature: "Leaf base",
          edibleTrait: "Runs down into the stalk",
          lookAlikeTrait: "Two backward lobes, which young leaves may lack",
        },
        {
          feature: "Veins",
          edibleTrait: "A thick central rib, with no border vein",
          lookAlikeTrait: "Netted, with a border vein inside the edge",
        },
        {
          feature: "Leaf texture",
          edibleTrait: "Thick, leathery",
          lookAlikeTrait: "Thinner and soft; sometimes dark-spotted",
        },
        {
          feature: "Flowers",
          edibleTrait: "Green spikes",
          lookAlikeTrait: "A pale hood round a club; red berries later",
        },
      ],
    },
    {
      ...DOCKS,
      distinguishingFeatures:
        "Docks share the shingle, and have long, dull leaves and a papery sheath at each stem joint. Sea beet has glossy leaves and no sheaths.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Glossy; oval to diamond-shaped",
          lookAlikeTrait: "Dull and long, often crinkled at the edge",
        },
        { feature: "Stem joints", edibleTrait: "No sheath", lookAlikeTrait: "A papery sheath" },
        { feature: "Fruit", edibleTrait: "Corky knobs", lookAlikeTrait: "Three-winged, turning rust-brown" },
      ],
    },
  ],
});
