import { defineSpecies } from "@/catalogue/defineSpecies";
import { BLACK_BRYONY } from "@/catalogue/poisonous/black-bryony";
import { WHITE_BRYONY } from "@/catalogue/poisonous/white-bryony";
import { WOODY_NIGHTSHADE } from "@/catalogue/poisonous/woody-nightshade";

export const ROSEHIP = defineSpecies({
  id: "rosehip",
  commonName: "Rosehip",
  scientificName: "Rosa canina agg.",
  synonyms: ["Rosa canina"],
  otherNames: ["dog rose", "wild rose", "briar", "dog briar", "hips", "heps", "itchy-coos"],
  habitats: ["hedgerow", "woodland"],
  freeTier: true,
  partSeasons: [
    { part: "fruit", months: [9, 10, 11, 12] },
    { part: "flowers", months: [6, 7] },
  ],
  identification: [
    "Arching, woody stems reach about 3 m, armed with hooked, broad-based prickles.",
    "Each leaf has 5–7 toothed leaflets.",
    "The flowers are 4–5 cm across, with five pale pink or white petals.",
    "The hips are firm, oval and scarlet, 1.5–2 cm long, with a dark disc at the tip.",
    "Inside are hard, pale seeds packed in hairs.",
    "The hips of other wild roses, including the round ones of Japanese rose, are prepared in the same way.",
  ],
  unreliableTests: [
    "Don’t trust shape or colour: the berries of woody nightshade are oval and scarlet too, and can kill. Check that each hip has a dark tip and joins the prickly stem itself.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Never eat hips whole. The hairs round the seeds irritate the mouth, gut and skin.",
    "Scrape out the seeds and hairs, or strain twice through doubled muslin.",
    "Throw the seeds away, and don’t grind them.",
    "Trace each hip to a prickly rose stem. Poisonous climbers with red berries twine through the bushes.",
    "The prickles are hooked, so wear gloves.",
    "Avoid roses in gardens and parks, which may be sprayed.",
  ],
  harvestDescription:
    "Pick hips one at a time when they are fully scarlet and just beginning to give. In summer, take only the loose petals, and leave the centre of the flower to become a hip.",
  foragingNotes: [
    "Look along sunny hedges, scrub and wood edges. Note where the roses flower in June, and come back once the leaves begin to turn.",
    "A frost, or a night in the freezer, softens the hips. Simmer and mash them, then strain twice through doubled muslin to catch every hair. Use the juice for syrup or jelly.",
    "The syrup is tangy and almost tropical, with something of apricot and orange. The petals lend a light perfume to sugar and jam.",
    "Hips feed fieldfares, redwings and voles deep into winter. Take a few from each bush, and leave the high ones.",
  ],
  lookAlikes: [
    {
      ...WOODY_NIGHTSHADE,
      distinguishingFeatures:
        "Woody nightshade scrambles through hedges, with bunches of soft, smooth-tipped berries and no prickles. A rosehip has a dark disc at its tip and grows on a prickly stem.",
      differences: [
        { feature: "Stem", edibleTrait: "Hooked prickles", lookAlikeTrait: "No prickles" },
        {
          feature: "Fruit",
          edibleTrait: "Firm until frosted, 1.5–2 cm; dark disc at the tip; hairy seeds",
          lookAlikeTrait: "Soft, juicy, about 1 cm; smooth tip; in hanging bunches",
        },
        {
          feature: "Leaves",
          edibleTrait: "5–7 toothed leaflets",
          lookAlikeTrait: "Untoothed, often with two lobes at the base",
        },
      ],
    },
    {
      ...WHITE_BRYONY,
      distinguishingFeatures:
        "White bryony climbs through hedges by coiled tendrils, and has round, dull red, pea-sized berries. A rosehip is oval, with a dark disc at its tip, on a woody, prickly stem.",
      differences: [
        { feature: "Stem", edibleTrait: "Woody, prickly", lookAlikeTrait: "Soft, bristly, with coiled tendrils" },
        {
          feature: "Fruit",
          edibleTrait: "Oval, with a dark disc at the tip",
          lookAlikeTrait: "Round, pea-sized, dull red, juicy",
        },
        { feature: "Leaves", edibleTrait: "Separate leaflets", lookAlikeTrait: "One rough, five-lobed blade" },
      ],
    },
    {
      ...BLACK_BRYONY,
      distinguishingFeatures:
        "Black bryony twines round rose stems and drapes them with strings of round, glossy, juicy berries. A rosehip is oval and full of hairy seeds, and joins the prickly stem itself.",
      differences: [
        {
          feature: "Stem",
          edibleTrait: "Woody, prickly",
          lookAlikeTrait: "Thin, twining, with no prickles; withered by late autumn",
        },
        {
          feature: "Fruit",
          edibleTrait: "Oval, with hairy seeds inside",
          lookAlikeTrait: "Round, very glossy, juicy; strung like a necklace",
        },
        {
          feature: "Leaves",
          edibleTrait: "Toothed leaflets",
          lookAlikeTrait: "Glossy, untoothed hearts; often gone by fruiting time",
        },
      ],
    },
  ],
});
