import { defineSpecies } from "@/catalogue/defineSpecies";
import { HERB_PARIS, WILD_PRIVET } from "@/catalogue/harmfulPlants";
import { DEADLY_NIGHTSHADE } from "@/catalogue/poisonous/deadly-nightshade";

export const BILBERRY = defineSpecies({
  id: "bilberry",
  commonName: "Bilberry",
  scientificName: "Vaccinium myrtillus",
  synonyms: [],
  otherNames: [
    "blaeberry",
    "whortleberry",
    "whinberry",
    "wild blueberry",
    "winberry",
    "wimberry",
    "whimberry",
    "whorts",
    "hurts",
    "fraughan",
    "llus",
  ],
  habitats: ["woodland", "grassland"],
  freeTier: false,
  partSeasons: [{ part: "fruit", months: [7, 8, 9] }],
  identification: [
    "A wiry shrub, usually under 50 cm, that grows in carpets.",
    "It keeps to acid soil, on moors and heaths and in open woods.",
    "The young twigs are green and sharply angled.",
    "The small oval leaves are thin and finely toothed, and fall in winter.",
    "The berries are blue-black, usually with a dusty coat, and grow one to a stalk.",
    "Each berry has a flat, ringed scar at its tip, and no green star at its stalk.",
    "The flesh is purple-red right through.",
  ],
  unreliableTests: [
    "Don’t trust the size and colour of a berry: poisonous black nightshade matches both. Its berries hang in small bunches on a soft-stemmed weed, and have no ring at the tip. Never test by tasting.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Wash the berries before eating. They grow low down, often on grazed ground.",
    "Ticks live among the bushes, so cover up and check your skin afterwards.",
    "Use only the fruit. Tea made from the leaves may do harm if it is drunk over a long period.",
    "Large amounts, or extracts, may affect blood thinners and diabetes medicine.",
    "Many moors are protected Sites of Special Scientific Interest, or are open-access land, which gives you no right to pick.",
  ],
  harvestDescription:
    "Lift the twigs to find the berries hiding under the leaves, and pick them one at a time when they are fully blue-black. Use a shallow tub, as they crush easily.",
  foragingNotes: [
    "Look on moors and heaths, and under birch, oak and pine, mostly in the north and west. Sunny, sheltered slopes that sheep can’t reach fruit best.",
    "Pick out the leaves and rinse the berries. Have them with cream, or bake them in a tart or pie. They freeze well, and stain everything that they touch.",
    "They are sharper and far deeper in flavour than a shop blueberry.",
    "Pick by hand, since berry combs strip the leaves and unripe fruit. Watch your step for birds on the ground, and leave plenty for grouse and ring ouzels.",
  ],
  lookAlikes: [
    {
      ...DEADLY_NIGHTSHADE,
      distinguishingFeatures:
        "Deadly nightshade is a tall, soft-stemmed plant with glossy, cherry-sized berries, each on a green star. Bilberry is wiry and knee-high, and its small berries have a ring at the tip.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "6–10 mm, usually with a dusty coat; ring at the tip",
          lookAlikeTrait: "Cherry-sized, glossy, on a five-pointed green star; also sweet, so never taste to check",
        },
        { feature: "Plant", edibleTrait: "Wiry, knee-high", lookAlikeTrait: "Stout, soft stems, usually 1–1.5 m" },
        { feature: "Leaves", edibleTrait: "1–3 cm, finely toothed", lookAlikeTrait: "Up to 20 cm, untoothed" },
        { feature: "Soil", edibleTrait: "Acid", lookAlikeTrait: "Mostly chalk and limestone; also waste ground" },
      ],
    },
    {
      ...WILD_PRIVET,
      distinguishingFeatures:
        "Privet is a tall shrub with upright clusters of glossy berries and paired, untoothed leaves. Bilberry is knee-high, with single berries and finely toothed leaves.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "Single, with a ring at the tip",
          lookAlikeTrait: "Glossy, in upright clusters",
        },
        {
          feature: "Leaves",
          edibleTrait: "Set singly; thin, toothed",
          lookAlikeTrait: "In opposite pairs; leathery, untoothed",
        },
        {
          feature: "Plant",
          edibleTrait: "Knee-high, with angled green twigs",
          lookAlikeTrait: "Up to 3–5 m, with round twigs",
        },
      ],
    },
    {
      ...HERB_PARIS,
      distinguishingFeatures:
        "Herb-paris holds one dark berry above a single ring of broad leaves. Bilberry is a twiggy bush with many small leaves, and berries tucked beneath them.",
      differences: [
        {
          feature: "Fruit",
          edibleTrait: "Many to a bush, under the leaves",
          lookAlikeTrait: "One to a plant, on top, in a narrow-pointed green star",
        },
        {
          feature: "Leaves",
          edibleTrait: "Many, small, toothed",
          lookAlikeTrait: "One ring of broad leaves, usually four",
        },
      ],
    },
  ],
});
