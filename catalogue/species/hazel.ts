import { defineSpecies } from "@/catalogue/defineSpecies";
import { ALDER } from "@/catalogue/inediblePlants";

export const HAZEL = defineSpecies({
  id: "hazel",
  commonName: "Hazel",
  scientificName: "Corylus avellana",
  synonyms: [],
  otherNames: ["hazelnut", "cobnut", "filbert", "wood nut", "lamb’s tails"],
  habitats: ["woodland", "hedgerow"],
  freeTier: false,
  partSeasons: [{ part: "nuts", months: [8, 9, 10] }],
  identification: [
    "A many-stemmed shrub, usually 2–8 m tall, with smooth bronze-grey bark.",
    "The leaves are nearly round and softly hairy, with large and small teeth and a sudden point.",
    "Yellow catkins hang from the bare twigs in late winter.",
    "The nuts grow in groups of 1–5, each in a ragged, leafy husk.",
    "They are pale green in August, then turn brown and fall in September and October.",
  ],
  unreliableTests: [],
  harmlessConfusions: [
    "Lime, or linden, is a tall tree, often with shoots round its base. It has lopsided, finely toothed, heart-shaped leaves, and pea-sized dry fruits that hang from a papery strap.",
    "Wych elm has longer, sandpapery leaves with a clearly lopsided base. It bears papery, winged discs in spring, and no nuts.",
  ],
  cautions: [
    "Avoid hazelnuts if you have a tree-nut allergy. They can cause anaphylaxis, a life-threatening reaction, even when roasted.",
    "If you are allergic to birch pollen, raw nuts may make your mouth itch or swell.",
    "Never give whole nuts to children under five, who can choke on them.",
    "Discard mouldy, bitter or rancid kernels, and dry the nuts well before storing them.",
    "Take only nuts that you can trace to a hazel, and leave plenty for dormice.",
  ],
  harvestDescription:
    "Pick green nuts in late August to eat fresh. For keeping, wait until the shells are brown and slip easily from their husks. Leave any with a hole.",
  foragingNotes: [
    "Look along sunny wood edges and tall, uncut hedges, since hazel in deep shade rarely fruits. Stand beneath a branch and look up to see the clusters.",
    "Dry ripe nuts in their shells for a few weeks, somewhere airy. Then crack and roast them, and rub off the skins in a cloth.",
    "Green nuts are crisp and milky, like a fresh pea. Ripe ones are sweet and rich, and richer still from the oven.",
    "Dormice, wood mice and jays depend on the crop to see them through winter. Take a pocketful, and don’t drag the branches down.",
  ],
  lookAlikes: [
    {
      ...ALDER,
      distinguishingFeatures:
        "Alder has similar round leaves and catkins, but its leaves are smooth and blunt-tipped, and it bears small cones. Hazel leaves are softly hairy and end in a point.",
      differences: [
        { feature: "Leaf tip", edibleTrait: "A sudden point", lookAlikeTrait: "Blunt or notched" },
        { feature: "Leaf surface", edibleTrait: "Softly hairy", lookAlikeTrait: "Smooth, leathery; sticky when young" },
        {
          feature: "Fruit",
          edibleTrait: "A nut in a ragged, leafy husk",
          lookAlikeTrait: "A small cone, green and then woody",
        },
      ],
    },
  ],
});
