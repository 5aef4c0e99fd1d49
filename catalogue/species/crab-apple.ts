import { defineSpecies } from "@/catalogue/defineSpecies";
import { JAPANESE_QUINCE, WILD_PEAR } from "@/catalogue/inediblePlants";

export const CRAB_APPLE = defineSpecies({
  id: "crab-apple",
  commonName: "Crab apple",
  scientificName: "Malus sylvestris",
  synonyms: ["Malus sylvestris subsp. sylvestris", "Malus acerba"],
  otherNames: ["wild apple", "crab", "wild crab", "scrab", "scrog", "gribble"],
  habitats: ["hedgerow", "woodland"],
  freeTier: false,
  partSeasons: [{ part: "fruit", months: [9, 10, 11] }],
  identification: [
    "A small, gnarled tree up to 10 m tall, often standing alone. The twigs may be spiny.",
    "The leaves are oval and finely toothed, and hairless beneath when mature.",
    "White blossom, flushed pink and with yellow pollen tips, opens in April and May.",
    "The apples are hard, yellow-green and 2–4 cm across, each on a stalk.",
    "The dry remains of the flower sit at the end opposite the stalk.",
    "Cut across, the core is a star of five chambers, with one or two pips in each.",
  ],
  unreliableTests: [],
  harmlessConfusions: [
    "Self-sown orchard apples have leaves that stay downy beneath. Their fruit is usually larger than a crab apple, though it can be just as small.",
  ],
  cautions: [
    "The pips can release cyanide. Don’t crush or blend them, or eat them in quantity, and strain them out after cooking.",
    "The fruit is very sour when raw, and eating much of it causes stomach ache.",
    "Discard mouldy or badly bruised windfalls, which can hold patulin, a mould poison. Wash fruit from grazed ground.",
    "Raw apple can make your mouth itch if you are allergic to birch pollen.",
  ],
  harvestDescription:
    "Pick the apples once they turn yellowish and the first ones begin to drop. Ripe fruit has brown pips. Take windfalls only if they are firm and unmarked.",
  foragingNotes: [
    "Look in old hedges and at the edges of oak woods. The trees are easiest to spot in blossom, or by the ring of yellow fruit beneath them in October.",
    "Wash the apples and simmer them whole until soft, then let the juice drip through a jelly bag, leaving the pips behind. They set so well that a few will firm up any hedgerow jam.",
    "Cooked with sugar, their fierce sourness turns into a clear, fragrant apple flavour that suits roast pork and cheese.",
    "True wild trees are scarce and slow to grow, so don’t shake or climb them. Leave plenty on the ground for thrushes, voles and badgers.",
  ],
  lookAlikes: [
    {
      ...JAPANESE_QUINCE,
      distinguishingFeatures:
        "Japanese, or flowering, quince is a low, tangled garden shrub with almost stalkless fruit packed with pips. Crab apple is a tree, and its fruit has a stalk and few pips.",
      differences: [
        { feature: "Growth", edibleTrait: "A tree", lookAlikeTrait: "A low, tangled, thorny shrub, near gardens" },
        {
          feature: "Fruit",
          edibleTrait: "Stalked, with few pips",
          lookAlikeTrait: "Almost stalkless; core packed with pips",
        },
        { feature: "Use", edibleTrait: "Cooked for jelly", lookAlikeTrait: "Very hard and sour; leave it" },
      ],
    },
    {
      ...WILD_PEAR,
      distinguishingFeatures:
        "A wild pear can be just as round, but has no dimple at the stalk, and its flesh is gritty under a knife. A crab apple has smooth flesh, and its stalk sits in a dimple.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "Flesh smooth when cut; stalk set in a dimple",
          lookAlikeTrait: "Flesh gritty when cut; no dimple at the stalk",
        },
        { feature: "Pollen tips", edibleTrait: "Yellow", lookAlikeTrait: "Red-purple" },
        { feature: "Use", edibleTrait: "Cooked for jelly", lookAlikeTrait: "Hard and harsh; leave it" },
      ],
    },
  ],
});
