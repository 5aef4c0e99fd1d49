import { defineSpecies } from "@/catalogue/defineSpecies";
import { DOVES_FOOT_CRANES_BILL } from "@/catalogue/inediblePlants";

export const MALLOW = defineSpecies({
  id: "mallow",
  commonName: "Mallow",
  scientificName: "Malva sylvestris",
  synonyms: ["Malva mauritiana", "Malva erecta"],
  otherNames: [
    "common mallow",
    "cheeses",
    "pick-cheese",
    "high mallow",
    "blue mallow",
    "round dock",
    "rags and tatters",
  ],
  habitats: ["hedgerow", "grassland", "coast"],
  freeTier: false,
  partSeasons: [
    { part: "leaves", months: [3, 4, 5, 6, 7, 8, 9, 10] },
    { part: "flowers", months: [6, 7, 8, 9, 10] },
    { part: "seeds", months: [7, 8, 9, 10] },
  ],
  identification: [
    "It grows upright or sprawling, to about 1 m, on verges and waste ground.",
    "The crinkled, long-stalked leaves have 5–7 shallow lobes, often with a purple spot where the stalk joins.",
    "A crushed leaf is slimy and almost scentless.",
    "The flowers have five notched mauve petals with darker stripes.",
    "The pollen stalks are joined into one central column.",
    "The fruit is a flat disc in segments, like a tiny round cheese.",
  ],
  unreliableTests: ["Don’t trust a round leaf with five notched pink petals: crane’s-bills have both."],
  harmlessConfusions: [
    "Ground-ivy has square stems that creep and root, small scalloped leaves in opposite pairs, and a strong minty smell. Mallow has round stems, lobed leaves set singly, and almost no smell.",
  ],
  cautions: [
    "It stores nitrate when it grows on manured or fertilised soil. Pick elsewhere, and don’t give it to babies.",
    "Its slippery juice may slow the uptake of medicines, so leave 1–2 hours between the two.",
    "It is mildly laxative in quantity.",
    "Pass over leaves with orange spots of rust fungus, and avoid busy or sprayed verges.",
  ],
  harvestDescription:
    "Pick young, bright, unblemished leaves, and flowers on the day that they open. Gather the round seed discs while they are still green and soft.",
  foragingNotes: [
    "Look on sunny banks, beside footpaths and on rough ground near the sea. It is commonest in the south.",
    "Wash the leaves well and shred them into soups and stews, which they thicken as okra does. Scatter the flowers and the green seed discs over a salad.",
    "The leaves are mild and silky. The flowers bring colour more than flavour, and the little discs are crisp and faintly nutty.",
    "Take a few leaves from each plant without tugging the stem. Bees work the flowers until autumn, so leave most of them.",
  ],
  lookAlikes: [
    {
      ...DOVES_FOOT_CRANES_BILL,
      distinguishingFeatures:
        "Dove’s-foot and other crane’s-bills have more deeply cut leaves that are not slimy, and beaked fruit. Mallow has shallowly lobed leaves that are slimy when crushed, and its fruit is a flat disc.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "5–10 cm, shallowly lobed; slimy when crushed",
          lookAlikeTrait: "Under 5 cm, cut halfway or more; not slimy",
        },
        {
          feature: "Flowers",
          edibleTrait: "2.5–4 cm, with a central column of pollen stalks",
          lookAlikeTrait: "About 1 cm, with no column of pollen stalks",
        },
        { feature: "Fruit", edibleTrait: "A flat disc", lookAlikeTrait: "A pointed beak" },
      ],
    },
  ],
});
