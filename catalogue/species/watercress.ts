import { defineSpecies } from "@/catalogue/defineSpecies";
import { LESSER_WATER_PARSNIP } from "@/catalogue/harmfulPlants";
import { FOOLS_WATER_CRESS } from "@/catalogue/inediblePlants";
import { HEMLOCK_WATER_DROPWORT } from "@/catalogue/poisonous/hemlock-water-dropwort";

export const WATERCRESS = defineSpecies({
  id: "watercress",
  commonName: "Watercress",
  scientificName: "Nasturtium officinale",
  synonyms: ["Rorippa nasturtium-aquaticum", "Sisymbrium nasturtium-aquaticum"],
  otherNames: ["wild watercress", "brown cress", "well cress"],
  habitats: ["wetland"],
  freeTier: false,
  partSeasons: [
    { part: "leaves", months: [3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
    { part: "shoots", months: [3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
  ],
  identification: [
    "Glossy, hairless mats grow in shallow, moving water.",
    "Each leaf is divided once into rounded leaflets, with the largest at the end.",
    "The leaflet edges are smooth or wavy, never saw-toothed.",
    "The flowers have four white petals, and are never in umbrella-shaped heads.",
    "Slim pods form below the open flowers.",
    "It smells of mustard when crushed, but check the leaflets before you crush one. Reject anything that smells of carrot, parsnip, parsley or celery.",
  ],
  unreliableTests: [
    "Don’t trust clear or fast water: it can still carry liver fluke.",
    "Don’t trust a hollow stem or a pleasant smell: deadly hemlock water-dropwort has both. Never test by tasting.",
  ],
  harmlessConfusions: [],
  cautions: [
    "Wild watercress must be cooked. Liver fluke, a parasite, sticks to the plant, so boil it thoroughly. Never eat it raw, juice it or nibble it.",
    "Washing it, or soaking it in salt or vinegar, does not get rid of the fluke.",
    "Cut only the tops, and check every stem. Deadly hemlock water-dropwort grows through the beds, and stays poisonous when cooked.",
    "Fluke is likeliest where there are sheep or cattle upstream, and they may be out of sight.",
    "The water may carry sewage, farm run-off or Weil’s disease, an infection spread by rats, so cover any cuts. Cooking does not remove chemicals.",
    "If you get a fever or pain in the upper belly, even weeks later, tell a doctor about the watercress.",
    "It is rich in vitamin K, which works against warfarin. Avoid it if you are allergic to the mustard family.",
  ],
  harvestDescription:
    "Snip leafy tops from above the waterline, one stem at a time, and check the leaflets on each. Bag them apart from anything that you will eat raw.",
  foragingNotes: [
    "Look in shallow streams and springs, especially on chalk and limestone. Choose water well away from livestock, drains and farmyards.",
    "Sort it again at home, stem by stem. Wash it, then boil it thoroughly: wilting is not enough. It makes a classic soup with potato and onion.",
    "Cooking softens its peppery heat to a deep, green savouriness.",
    "Cut rather than pull, so that the bed stays rooted and grows again. Work from the bank, as wading stirs silt over the gravel where fish spawn.",
  ],
  lookAlikes: [
    {
      ...HEMLOCK_WATER_DROPWORT,
      distinguishingFeatures:
        "Hemlock water-dropwort has leaves divided again and again, like flat parsley. It grows through the same beds, and stays low when young. Watercress leaves are divided once, into rounded, untoothed leaflets.",
      differences: [
        {
          feature: "Leaves",
          edibleTrait: "Divided once; rounded, untoothed leaflets",
          lookAlikeTrait: "Divided 2–4 times; lobed and toothed, like flat parsley",
        },
        {
          feature: "Flowers",
          edibleTrait: "Four petals; in a small cluster",
          lookAlikeTrait: "Five petals; in an umbrella of white pompoms",
        },
        {
          feature: "Growth",
          edibleTrait: "A low, sprawling mat",
          lookAlikeTrait: "An upright clump to 1.5 m, with grooved stems; low when young",
        },
        { feature: "Smell", edibleTrait: "Mustard", lookAlikeTrait: "Celery or parsley; keep the sap off your skin" },
        {
          feature: "Roots, if exposed",
          edibleTrait: "Fine white threads",
          lookAlikeTrait: "A bunch of pale, finger-like tubers",
        },
      ],
    },
    {
      ...LESSER_WATER_PARSNIP,
      distinguishingFeatures:
        "Lesser water-parsnip has many pairs of sharply toothed leaflets, and a ring mark low on the leaf stalk. Watercress has a few rounded, untoothed leaflets and no ring.",
      differences: [
        {
          feature: "Leaflets",
          edibleTrait: "Few, rounded, untoothed",
          lookAlikeTrait: "5–10 pairs, sharply toothed, blue-green",
        },
        { feature: "Leaf stalk", edibleTrait: "No ring mark", lookAlikeTrait: "A ring mark low down" },
        {
          feature: "Flowers",
          edibleTrait: "Four petals",
          lookAlikeTrait: "Five petals; in umbrellas with small leaves beneath",
        },
      ],
    },
    {
      ...FOOLS_WATER_CRESS,
      distinguishingFeatures:
        "Fool’s-water-cress, the commonest mix-up, shares the same beds, but has pointed, evenly toothed leaflets and smells of carrot. True watercress has rounded, untoothed leaflets and smells of mustard.",
      differences: [
        {
          feature: "Leaflets",
          edibleTrait: "Rounded, untoothed; the end one largest",
          lookAlikeTrait: "Pointed ovals with even, blunt teeth",
        },
        {
          feature: "Flowers",
          edibleTrait: "Four petals; at the shoot tips",
          lookAlikeTrait: "Five petals; in umbrellas at the leaf joints",
        },
        { feature: "Smell", edibleTrait: "Mustard", lookAlikeTrait: "Carrot" },
      ],
    },
  ],
});
