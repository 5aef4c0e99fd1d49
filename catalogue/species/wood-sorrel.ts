import { defineSpecies } from "@/catalogue/defineSpecies";
import { BIRDS_FOOT_TREFOIL, WOOD_ANEMONE } from "@/catalogue/harmfulPlants";

export const WOOD_SORREL = defineSpecies({
  id: "wood-sorrel",
  commonName: "Wood sorrel",
  scientificName: "Oxalis acetosella",
  synonyms: [],
  otherNames: ["alleluia", "cuckoo bread", "cuckoo’s meat", "wood sour", "wild shamrock", "sleeping beauty"],
  habitats: ["woodland", "hedgerow"],
  freeTier: false,
  partSeasons: [
    { part: "leaves", months: [3, 4, 5, 6, 7, 8, 9, 10] },
    { part: "flowers", months: [4, 5] },
  ],
  identification: [
    "Low patches, about 10 cm tall, grow in mossy shade.",
    "Each leaf is three heart-shaped leaflets, joined at their points.",
    "The leaflets are untoothed and creased down the middle, and fold down at night.",
    "There is one leaf to each thin, often reddish stalk.",
    "The flowers grow singly, with five white petals veined in lilac.",
  ],
  unreliableTests: [
    "Don’t trust three leaflets that fold: clovers and trefoils have them too.",
    "Don’t trust sourness: never taste a plant to identify it.",
  ],
  harmlessConfusions: [
    "White clover is the commonest mix-up, along with red clover. Clovers grow in open turf, with oval, finely toothed leaflets that usually carry a pale V, and balls of tiny pea flowers.",
  ],
  cautions: [
    "It contains oxalic acid, so use it only as a garnish, and not every day.",
    "Avoid it if you have kidney disease, kidney stones, gout or rheumatoid arthritis.",
    "Children and anyone who is pregnant should have only a tiny amount.",
    "It is a shallow-rooted plant of ancient woods, so snip and don’t tug. You need the landowner’s permission to uproot it (Wildlife and Countryside Act 1981, section 13).",
  ],
  harvestDescription:
    "Snip single bright green leaves, and a few flowers in spring, with scissors. A small pinch is enough for a plate.",
  foragingNotes: [
    "Look in old, damp woods and on shady hedge banks, where it creeps over moss, stumps and fallen trunks.",
    "Carry it home in a tub, as it soon wilts. Rinse it gently, and lay a few leaves on fish, a salad or a pudding just before serving.",
    "It is clean and sharp, like lemon and the skin of a green apple.",
    "It spreads very slowly, and a good patch may be centuries old. Take a leaf here and there, and keep your boots off the moss.",
  ],
  lookAlikes: [
    {
      ...WOOD_ANEMONE,
      distinguishingFeatures:
        "Wood anemone flowers in the same woods in the same weeks, but its leaves are deeply cut and toothed. Wood sorrel has three smooth-edged hearts.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Three smooth-edged hearts",
          lookAlikeTrait: "Deeply cut into toothed, pointed lobes",
        },
        {
          feature: "Flowers",
          edibleTrait: "Five petals, veined in lilac",
          lookAlikeTrait: "Usually 6–7 white petals, round many yellow pollen stalks",
        },
        { feature: "Flower stalk", edibleTrait: "Leafless", lookAlikeTrait: "Carries a ring of three leaves" },
      ],
    },
    {
      ...BIRDS_FOOT_TREFOIL,
      distinguishingFeatures:
        "Bird’s-foot-trefoil grows in open grass, with unnotched oval leaflets and yellow pea flowers. Wood sorrel grows in shade, with notched hearts and single white flowers.",
      differences: [
        {
          feature: "Leaflets",
          edibleTrait: "Three notched hearts",
          lookAlikeTrait: "Unnotched ovals: three, plus two more by the stem",
        },
        { feature: "Flowers", edibleTrait: "Single, white", lookAlikeTrait: "Clusters of yellow pea flowers" },
      ],
    },
  ],
});
