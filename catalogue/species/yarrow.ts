import { defineSpecies } from "@/catalogue/defineSpecies";
import { TANSY } from "@/catalogue/harmfulPlants";
import { HEMLOCK } from "@/catalogue/poisonous/hemlock";

export const YARROW = defineSpecies({
  id: "yarrow",
  commonName: "Yarrow",
  scientificName: "Achillea millefolium",
  synonyms: [],
  otherNames: ["milfoil", "thousand-leaf", "nosebleed", "soldier’s woundwort", "old man’s pepper", "staunchweed"],
  habitats: ["grassland", "hedgerow"],
  freeTier: false,
  partSeasons: [
    { part: "leaves", months: [3, 4, 5, 6, 7, 8, 9, 10] },
    { part: "flowers", months: [6, 7, 8, 9, 10] },
  ],
  identification: [
    "The leaf is long and narrow, like a feather, and cut into hundreds of tiny segments.",
    "The stem is tough, furrowed and woolly, and usually knee-high or less.",
    "The flower head is a flat cluster of miniature white or pink daisies.",
    "The flower stalks branch at different heights, never from one point.",
    "It has a sweet, strongly herbal scent.",
    "Reject anything with triangular leaves or umbrella spokes. That is the carrot family, and several of its members are deadly.",
  ],
  unreliableTests: [
    "Don’t trust a flat white head with ferny leaves: that also describes deadly hemlock.",
    "Don’t trust low height or a lack of purple blotches: young hemlock is low, and may be barely marked.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Avoid it if you are pregnant or breastfeeding.",
    "It can affect people who are allergic to the daisy family, and can cause a rash and make skin sensitive to sunlight.",
    "It contains thujone, which is poisonous in quantity. Use it only as a seasoning or an occasional tea.",
    "Ask a pharmacist first if you take blood thinners, or have a bleeding disorder or epilepsy.",
  ],
  harvestDescription:
    "Pick soft young leaves one at a time, checking that each is a narrow feather. In summer, snip newly opened flower heads from woolly stems.",
  foragingNotes: [
    "Look in dry, sunny grass: meadows, banks and unsprayed lawns. Learn it in flower first, when you can check the leaves, stem and flower stalks together.",
    "Treat it as a strong herb. Chop a few young leaves into a salad, butter or stuffing, or dry the flowers for an occasional cup of tea.",
    "It is bittersweet and aromatic, with something of sage and aniseed. Long cooking makes it harsh.",
    "Use scissors, since the tough stems pull the roots up with them. Leave most of the flowers for hoverflies and beetles.",
  ],
  lookAlikes: [
    {
      ...HEMLOCK,
      distinguishingFeatures:
        "Hemlock has broad, triangular leaves, a hairless stem that is usually purple-blotched, and flowers on umbrella spokes. Yarrow has narrow, feather-like leaves and a woolly stem.",
      differences: [
        {
          feature: "Leaf outline",
          edibleTrait: "A narrow feather",
          lookAlikeTrait: "A broad, flat, much-branched triangle",
        },
        {
          feature: "Stem",
          edibleTrait: "Woolly, pithy, unspotted",
          lookAlikeTrait: "Hairless, hollow, usually purple-blotched",
        },
        {
          feature: "Flowers",
          edibleTrait: "Tiny daisies, on stalks from different levels",
          lookAlikeTrait: "Five-petalled, on umbrella spokes from one point",
        },
        { feature: "Full height", edibleTrait: "Usually under 70 cm", lookAlikeTrait: "Up to 2 m or more" },
        {
          feature: "Smell",
          edibleTrait: "Sweet, herbal",
          lookAlikeTrait: "Musty, mousy; don’t crush it with bare hands",
        },
      ],
    },
    {
      ...TANSY,
      distinguishingFeatures:
        "Tansy has broad, flat leaves with saw-toothed leaflets, and flowers like yellow buttons. Yarrow has narrow leaves with thread-fine segments, and white or pink flowers.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Narrow, with thread-fine segments",
          lookAlikeTrait: "Broad and flat, with saw-toothed leaflets",
        },
        {
          feature: "Flowers",
          edibleTrait: "White or pink, with petals",
          lookAlikeTrait: "Yellow buttons, with no petals",
        },
        { feature: "Stem", edibleTrait: "Woolly", lookAlikeTrait: "Nearly hairless, often reddish" },
      ],
    },
  ],
});
