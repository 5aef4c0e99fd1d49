import { defineSpecies } from "@/catalogue/defineSpecies";
import { DEADLY_NIGHTSHADE } from "@/catalogue/poisonous/deadly-nightshade";
import { WOODY_NIGHTSHADE } from "@/catalogue/poisonous/woody-nightshade";

export const BLACKBERRY = defineSpecies({
  id: "blackberry",
  commonName: "Blackberry",
  scientificName: "Rubus fruticosus agg.",
  synonyms: ["Rubus fruticosus"],
  otherNames: ["bramble", "brambleberry", "bumblekite", "brummel", "blackbutter", "blegs"],
  habitats: ["hedgerow", "woodland"],
  freeTier: true,
  partSeasons: [
    { part: "fruit", months: [8, 9, 10] },
    { part: "shoots", months: [4, 5, 6] },
    { part: "leaves", months: [4, 5] },
  ],
  identification: [
    "Arching, prickly, often angled canes root at their tips and form thickets.",
    "Each leaf has 3–5 toothed leaflets, spread like a hand.",
    "Prickles run along the leaf stalks and under the central veins.",
    "The flowers have five white or pink petals round a tuft of pollen stalks.",
    "The fruit is built of many beads, and turns from green to red to glossy black.",
    "The pale core stays inside the picked fruit. A raspberry comes away hollow.",
    "Britain has over 300 near-identical kinds, so bushes vary.",
  ],
  unreliableTests: [],
  harmlessConfusions: [
    "Dewberry trails low and has weak prickles, and its fruit has a few large beads with a blue-grey, dusty coat. Blackberry is tall, with stout prickles and many glossy beads.",
  ],
  cautions: [
    "Pick only many-beaded fruit from a prickly cane. Smooth, poisonous berries grow through brambles.",
    "Watch children as they pick.",
    "The prickles tear skin, so mind your hands and eyes.",
    "Wash the fruit. Leave any that is mouldy, beside a road, sprayed or low enough for a dog to foul.",
    "The leaves are rich in tannin: use them only for an occasional tea, and avoid them in pregnancy.",
  ],
  harvestDescription:
    "Pick berries that are black all over and come away with a gentle tug. In spring, snip the soft shoot tips and the youngest leaves before their prickles harden.",
  foragingNotes: [
    "Look along sunny hedges, wood edges and old tracks. The berry at the tip of each spray ripens first and is often the best.",
    "Wash the fruit and use it within a day, or freeze it, for crumbles, jam and jelly. Peel and steam the young shoots, and dry the leaves for an occasional tea.",
    "No two bushes are quite alike: some are sweet and winey, others sharp and seedy. The shoots are green and a little drying.",
    "Keep to the edge of the thicket, where birds may be nesting in spring, and leave plenty of fruit for blackbirds, mice and late butterflies.",
  ],
  lookAlikes: [
    {
      ...WOODY_NIGHTSHADE,
      distinguishingFeatures:
        "Woody nightshade is not much alike, but it scrambles through brambles and is picked by accident. Nightshade berries are smooth and egg-shaped, on stems with no prickles. A blackberry is made of many beads, even while it is red.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "Many beads, even when red and unripe",
          lookAlikeTrait: "Smooth, egg-shaped, green to scarlet, in hanging bunches",
        },
        { feature: "Stem", edibleTrait: "Prickly cane", lookAlikeTrait: "No prickles; scrambles through the bramble" },
        {
          feature: "Leaves",
          edibleTrait: "3–5 toothed leaflets",
          lookAlikeTrait: "Untoothed, often with two small lobes at the base",
        },
        { feature: "Flowers", edibleTrait: "Open, white or pink", lookAlikeTrait: "Purple stars with a yellow cone" },
      ],
    },
    {
      ...DEADLY_NIGHTSHADE,
      distinguishingFeatures:
        "A deadly nightshade berry is one smooth black ball on a green star, and the plant has no prickles. A blackberry is made of many beads and grows on a prickly cane.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "Many small beads",
          lookAlikeTrait: "One smooth, glossy black ball on a five-pointed green star",
        },
        { feature: "Stem", edibleTrait: "Prickly, arching", lookAlikeTrait: "Soft, upright, with no prickles" },
        { feature: "Leaves", edibleTrait: "3–5 toothed leaflets", lookAlikeTrait: "Undivided, oval, untoothed" },
      ],
    },
  ],
});
